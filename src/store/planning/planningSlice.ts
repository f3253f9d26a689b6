import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlanOptions } from '../../domain/plan/routePlan';

export interface PlanningState {
    isActive: boolean;
    pointIds: string[];
    options: PlanOptions;
    /** The saved route that this plan was opened from or last saved as. */
    savedRouteId: string | null;
}

const initialState: PlanningState = {
    isActive: false,
    pointIds: [],
    options: {},
    savedRouteId: null,
};

export const planningSlice = createSlice({
    name: 'planning',
    initialState,
    reducers: {
        planningStarted: (_state, { payload }: PayloadAction<Partial<PlanningState>>) => ({
            ...initialState,
            ...payload,
            isActive: true,
        }),
        planningExited: () => initialState,
        waypointsChanged(state, { payload }: PayloadAction<string[]>) {
            state.pointIds = payload;
        },
        planOptionsChanged(state, { payload }: PayloadAction<PlanOptions>) {
            Object.assign(state.options, payload);
        },
        planSaved(state, { payload: savedRouteId }: PayloadAction<string>) {
            state.savedRouteId = savedRouteId;
        },
    },
    selectors: {
        selectIsPlanning: (state) => state.isActive,
        selectWaypointIds: (state) => state.pointIds,
        selectPlanOptions: (state) => state.options,
        selectPlanSavedRouteId: (state) => state.savedRouteId,
    },
});

export const { planningStarted, planningExited, waypointsChanged, planOptionsChanged, planSaved } =
    planningSlice.actions;
export const { selectIsPlanning, selectWaypointIds, selectPlanOptions, selectPlanSavedRouteId } =
    planningSlice.selectors;
