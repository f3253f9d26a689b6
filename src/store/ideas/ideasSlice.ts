import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ClassicFilter } from '../../domain/ideas/classicFilter';
import { CLASSIC_CATEGORIES } from '../../domain/ideas/classicHikes';
import type { Difficulty } from '../../domain/network/types';
import { EASIER_ROUTE_DIFFICULTY } from '../../domain/plan/routeNotices';
import type { RoutePlan } from '../../domain/plan/routePlan';
import { planOptionsChanged } from '../planning/planningSlice';

export const IDEA_CATEGORIES = ['classics', 'suggestions', ...CLASSIC_CATEGORIES] as const;
export type IdeaCategory = (typeof IDEA_CATEGORIES)[number];

export const MIN_BUDGET_HOURS = 1;
export const MAX_BUDGET_HOURS = 12;

export interface SuggestionCriteria {
    startPointId?: string;
    budgetHours: number;
    maxDifficulty?: Difficulty;
}

interface IdeasState {
    category: IdeaCategory;
    /** Null follows the trip date of planning mode. */
    tripDate: string | null;
    filter: ClassicFilter;
    criteria: SuggestionCriteria;
    lastOpenedPlan: RoutePlan | null;
}

const initialState: IdeasState = {
    category: 'classics',
    tripDate: null,
    filter: {},
    criteria: { budgetHours: 5, maxDifficulty: EASIER_ROUTE_DIFFICULTY },
    lastOpenedPlan: null,
};

export const ideasSlice = createSlice({
    name: 'ideas',
    initialState,
    reducers: {
        categorySelected(state, { payload }: PayloadAction<IdeaCategory>) {
            state.category = payload;
        },
        ideaDateSelected(state, { payload }: PayloadAction<string>) {
            state.tripDate = payload;
        },
        filterChanged(state, { payload }: PayloadAction<ClassicFilter>) {
            Object.assign(state.filter, payload);
        },
        filterCleared(state) {
            state.filter = {};
        },
        criteriaChanged(state, { payload }: PayloadAction<Partial<SuggestionCriteria>>) {
            Object.assign(state.criteria, payload);
        },
        ideaOpened(state, { payload }: PayloadAction<RoutePlan>) {
            state.lastOpenedPlan = payload;
        },
    },
    extraReducers(builder) {
        builder.addCase(planOptionsChanged, (state, { payload }) => {
            if ('tripDate' in payload) {
                state.tripDate = null;
            }
        });
    },
    selectors: {
        selectIdeaCategory: (state) => state.category,
        selectChosenIdeaDate: (state) => state.tripDate,
        selectClassicFilter: (state) => state.filter,
        selectSuggestionCriteria: (state) => state.criteria,
        selectLastOpenedPlan: (state) => state.lastOpenedPlan,
    },
});

export const {
    categorySelected,
    ideaDateSelected,
    filterChanged,
    filterCleared,
    criteriaChanged,
    ideaOpened,
} = ideasSlice.actions;
export const {
    selectIdeaCategory,
    selectChosenIdeaDate,
    selectClassicFilter,
    selectSuggestionCriteria,
    selectLastOpenedPlan,
} = ideasSlice.selectors;
