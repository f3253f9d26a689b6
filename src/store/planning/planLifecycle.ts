import { computeBounds } from '../../domain/geo/geometry';
import { cameraRequested, selectionCleared } from '../map/mapSlice';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk, RootState } from '../types';
import {
    discardRequested,
    planningExited,
    planningStarted,
    type PlanRequest,
    selectIsPlanning,
    selectPendingDiscard,
    selectPlanOptions,
    selectWaypointIds,
} from './planningSlice';
import { selectPlannedRoute } from './routeSelectors';

export function selectHasUnsavedRoute(state: RootState): boolean {
    return selectWaypointIds(state).length >= 2;
}

export function startPlanning(): AppThunk {
    return (dispatch, getState) => {
        if (!selectIsPlanning(getState())) {
            dispatch(loadPlan({ pointIds: [] }));
        }
    };
}

function loadPlan({ pointIds, goal, options, savedRouteId }: PlanRequest): AppThunk {
    return (dispatch, getState) => {
        dispatch(selectionCleared());
        if (goal) {
            dispatch(settingsChanged({ goal }));
        }
        dispatch(
            planningStarted({
                pointIds,
                options: options ?? selectPlanOptions(getState()),
                savedRouteId: savedRouteId ?? null,
            }),
        );
        const steps = selectPlannedRoute(getState())?.steps ?? [];
        if (steps.length > 0) {
            const bounds = computeBounds(steps.flatMap((step) => step.section.geometry));
            dispatch(cameraRequested({ type: 'fit', bounds }));
        }
    };
}

/** Loads a plan and fits the camera to it. Over an unsaved route, the map screen asks first. */
export function requestPlan(request: PlanRequest): AppThunk {
    return (dispatch, getState) => {
        if (selectHasUnsavedRoute(getState())) {
            dispatch(discardRequested({ type: 'replace', request }));
        } else {
            dispatch(loadPlan(request));
        }
    };
}

/** Exits planning mode. Over an unsaved route, the map screen asks first. */
export function requestExitPlanning(): AppThunk {
    return (dispatch, getState) => {
        const hasUnsavedRoute = selectHasUnsavedRoute(getState());
        dispatch(hasUnsavedRoute ? discardRequested({ type: 'exit' }) : planningExited());
    };
}

export function confirmDiscard(): AppThunk {
    return (dispatch, getState) => {
        const pendingDiscard = selectPendingDiscard(getState());
        if (pendingDiscard?.type === 'replace') {
            dispatch(loadPlan(pendingDiscard.request));
        } else if (pendingDiscard) {
            dispatch(planningExited());
        }
    };
}
