import { isSamePlan } from '../../domain/plan/routePlan';
import { upsertRoute } from '../../domain/savedRoutes/routeList';
import { getRoutePlan, type SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { i18n } from '../../i18n/i18n';
import { requestPlan } from '../planning/planLifecycle';
import { planSaved } from '../planning/planningSlice';
import { selectCurrentPlan } from '../planning/routeSelectors';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';
import { type RouteWriteThunk, updateSavedRoutes } from './updateSavedRoutes';

/** Creates or updates the route with `routeId`, so a repeated call adds no second route. */
export function saveCurrentPlan(routeId: string, name: string): RouteWriteThunk {
    return async (dispatch, getState, { clock }) => {
        const namedPlan = { id: routeId, name, plan: selectCurrentPlan(getState()) };
        const timestamp = new Date(clock.getNowMs()).toISOString();
        const error = await dispatch(
            updateSavedRoutes((routes) => upsertRoute(routes, namedPlan, timestamp)),
        );
        if (error) {
            return error;
        }
        // A plan that was loaded during the write must not be linked to this route.
        if (isSamePlan(namedPlan.plan, selectCurrentPlan(getState()))) {
            dispatch(planSaved(routeId));
        }
        dispatch(snackbarShown({ message: i18n.t('savedRoutes.save.done') }));
        return null;
    };
}

export function renameSavedRoute(routeId: string, name: string): RouteWriteThunk {
    return async (dispatch, _getState, { clock }) => {
        const updatedAt = new Date(clock.getNowMs()).toISOString();
        const error = await dispatch(
            updateSavedRoutes((routes) =>
                routes.map((route) =>
                    route.id === routeId ? { ...route, name, updatedAt } : route,
                ),
            ),
        );
        if (!error) {
            dispatch(snackbarShown({ message: i18n.t('savedRoutes.rename.done') }));
        }
        return error;
    };
}

export function deleteSavedRoute(routeId: string): RouteWriteThunk {
    return async (dispatch) => {
        const error = await dispatch(
            updateSavedRoutes((routes) => routes.filter((route) => route.id !== routeId)),
        );
        if (!error) {
            dispatch(snackbarShown({ message: i18n.t('savedRoutes.delete.done') }));
        }
        return error;
    };
}

export function openSavedRoute(route: SavedRoute): AppThunk {
    return requestPlan({ ...getRoutePlan(route), savedRouteId: route.id });
}
