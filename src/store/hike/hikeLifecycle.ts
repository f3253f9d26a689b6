import { resolveTripDate } from '../../domain/calendar/tripDate';
import { getRoutePath } from '../../domain/hike/hikePath';
import { INITIAL_PROGRESS } from '../../domain/hike/hikeProgress';
import type { RoutePlan } from '../../domain/plan/routePlan';
import { computeRoute } from '../../domain/routing/computeRoute';
import { i18n } from '../../i18n/i18n';
import type { Hike } from '../../storage/hikeEntry';
import { selectToday } from '../environment/environmentSlice';
import { followLocation } from '../location/followLocation';
import { selectionCleared } from '../map/mapSlice';
import { requestPlan } from '../planning/planLifecycle';
import {
    draftRestored,
    planningExited,
    selectPendingDiscard,
    selectPlanDraft,
} from '../planning/planningSlice';
import { selectNetwork } from '../selectNetwork';
import { snackbarDismissed, snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';
import { hikeChanged, selectHike, selectHikeProgress, selectStoredHike } from './hikeSlice';
import { updateHikeProgress } from './hikeTracking';

/** Enters hike mode. It replaces a hike in progress, which a snackbar offers to restore. */
export function startHikeOnPath(route: Pick<Hike, 'path' | 'options' | 'savedRouteId'>): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const previousHike = selectHike(state);
        const suspendedDraft = previousHike?.suspendedDraft ?? selectPlanDraft(state);
        dispatch(selectionCleared());
        dispatch(hikeChanged({ ...route, suspendedDraft, checkpoint: INITIAL_PROGRESS }));
        dispatch(planningExited());
        dispatch(updateHikeProgress());
        dispatch(followLocation());
        if (previousHike) {
            const action = hikeChanged({ ...previousHike, checkpoint: selectHikeProgress(state) });
            const button = { label: i18n.t('common.action.undo'), action };
            dispatch(snackbarShown({ message: i18n.t('hike.routeReplaced'), button }));
        }
    };
}

/**
 * Starts the route that `plan` shows, even if it was planned for another day: the hike card warns
 * of sections that are closed today. Returns false, after a snackbar, when `plan` has no route.
 */
export function startHike(plan: RoutePlan, savedRouteId: string | null = null): AppThunk<boolean> {
    return (dispatch, getState) => {
        const today = selectToday(getState());
        const { maxDifficulty, avoidedSectionIds, tripDate } = plan.options;
        const options = { goal: plan.goal, maxDifficulty, avoidedSectionIds };
        const result = computeRoute(selectNetwork(getState()), plan.pointIds, {
            ...options,
            tripDate: resolveTripDate(tripDate, today),
        });
        if (result.status === 'failed' || result.route.steps.length === 0) {
            dispatch(snackbarShown({ message: i18n.t('planning.error.noTrail') }));
            return false;
        }
        dispatch(startHikeOnPath({ path: getRoutePath(result.route), options, savedRouteId }));
        return true;
    };
}

/**
 * Ends the current or obsolete hike, and reopens the plan that was open when it started. A plan
 * that was requested during the hike is then requested again.
 */
export function endHike(): AppThunk {
    return (dispatch, getState) => {
        const hike = selectStoredHike(getState());
        const pendingDiscard = selectPendingDiscard(getState());
        if (!hike) {
            return;
        }
        dispatch(snackbarDismissed());
        dispatch(draftRestored(hike.suspendedDraft));
        dispatch(hikeChanged(null));
        if (pendingDiscard?.type === 'replace') {
            dispatch(requestPlan(pendingDiscard.request));
        }
    };
}
