import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlanOptions } from '../../domain/plan/routePlan';
import type { RouteGoal } from '../../domain/routing/types';
import type { PlanDraft } from '../../storage/planEntry';

/** An absent `goal` or `options` keeps the current value. */
export interface PlanRequest {
    pointIds: string[];
    goal?: RouteGoal;
    options?: PlanOptions;
    savedRouteId?: string;
}

/** An operation that would discard an unsaved route, and awaits the user's confirmation. */
type PendingDiscard = { type: 'exit' } | { type: 'replace'; request: PlanRequest };

interface PlanningState {
    /** Null outside planning mode. */
    draft: PlanDraft | null;
    /** The index at which the next pick is inserted. Null appends it. */
    insertionIndex: number | null;
    pendingDiscard: PendingDiscard | null;
}

const EMPTY_DRAFT: PlanDraft = { pointIds: [], options: {}, savedRouteId: null };

const initialState: PlanningState = { draft: null, insertionIndex: null, pendingDiscard: null };

export const planningSlice = createSlice({
    name: 'planning',
    initialState,
    reducers: {
        planningStarted: (_state, { payload }: PayloadAction<Partial<PlanDraft>>) => ({
            ...initialState,
            draft: { ...EMPTY_DRAFT, ...payload },
        }),
        planningExited: () => initialState,
        draftRestored: (_state, { payload: draft }: PayloadAction<PlanDraft | null>) => ({
            ...initialState,
            draft,
        }),
        waypointsChanged(state, { payload: pointIds }: PayloadAction<string[]>) {
            if (state.draft) {
                state.draft.pointIds = pointIds;
                state.insertionIndex = null;
            }
        },
        planOptionsChanged(state, { payload }: PayloadAction<PlanOptions>) {
            if (state.draft) {
                Object.assign(state.draft.options, payload);
            }
        },
        planSaved(state, { payload: savedRouteId }: PayloadAction<string>) {
            if (state.draft) {
                state.draft.savedRouteId = savedRouteId;
            }
        },
        insertionStarted(state, { payload: index }: PayloadAction<number>) {
            state.insertionIndex = index;
        },
        insertionCancelled(state) {
            state.insertionIndex = null;
        },
        discardRequested(state, { payload }: PayloadAction<PendingDiscard>) {
            state.pendingDiscard = payload;
        },
        discardCancelled(state) {
            state.pendingDiscard = null;
        },
    },
    selectors: {
        selectPlanDraft: (state) => state.draft,
        selectIsPlanning: (state) => state.draft !== null,
        selectWaypointIds: (state) => (state.draft ?? EMPTY_DRAFT).pointIds,
        selectPlanOptions: (state) => (state.draft ?? EMPTY_DRAFT).options,
        selectPlanSavedRouteId: (state) => (state.draft ?? EMPTY_DRAFT).savedRouteId,
        selectInsertionIndex: (state) => state.insertionIndex,
        selectPendingDiscard: (state) => state.pendingDiscard,
    },
});

export const {
    planningStarted,
    planningExited,
    draftRestored,
    waypointsChanged,
    planOptionsChanged,
    planSaved,
    insertionStarted,
    insertionCancelled,
    discardRequested,
    discardCancelled,
} = planningSlice.actions;
export const {
    selectPlanDraft,
    selectIsPlanning,
    selectWaypointIds,
    selectPlanOptions,
    selectPlanSavedRouteId,
    selectInsertionIndex,
    selectPendingDiscard,
} = planningSlice.selectors;
