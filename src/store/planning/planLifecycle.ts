import { computePathBounds } from '../../domain/network/traversal';
import { isSamePlan } from '../../domain/plan/routePlan';
import { getRoutePlan } from '../../domain/savedRoutes/savedRoute';
import { selectIsHiking } from '../hike/hikeSlice';
import { cameraRequested, selectionCleared } from '../map/mapSlice';
import { selectOpenedRoute } from '../savedRoutes/savedRouteSelectors';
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
} from './planningSlice';
import { selectCurrentPlan, selectPlannedRoute } from './routeSelectors';

function selectHasUnsavedRoute(state: RootState): boolean {
    const plan = selectCurrentPlan(state);
    const savedRoute = selectOpenedRoute(state);
    const isSaved = savedRoute !== undefined && isSamePlan(getRoutePlan(savedRoute), plan);
    return plan.pointIds.length >= 2 && !isSaved;
}

export function startPlanning(): AppThunk {
    return (dispatch, getState) => {
        if (!selectIsPlanning(getState())) {
            dispatch(requestPlan({ pointIds: [] }));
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
            const bounds = computePathBounds(steps);
            dispatch(cameraRequested({ type: 'fit', bounds }));
        }
    };
}

/** Loads a plan and fits the camera to it. Over a hike or an unsaved route, the map asks first. */
export function requestPlan(request: PlanRequest): AppThunk {
    return (dispatch, getState) => {
        if (selectIsHiking(getState()) || selectHasUnsavedRoute(getState())) {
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

/** Executes the pending operation if the route has been saved in the meantime. */
export function confirmDiscardIfSaved(): AppThunk {
    return (dispatch, getState) => {
        if (!selectHasUnsavedRoute(getState())) {
            dispatch(confirmDiscard());
        }
    };
}
