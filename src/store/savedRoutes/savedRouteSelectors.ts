import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { resolveTripDate } from '../../domain/calendar/tripDate';
import { computeRoute } from '../../domain/routing/computeRoute';
import { createDefaultRouteName } from '../../domain/savedRoutes/defaultName';
import { sortRoutes } from '../../domain/savedRoutes/routeList';
import { getRoutePlan, type SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { selectToday } from '../environment/environmentSlice';
import { selectPlanSavedRouteId, selectWaypointIds } from '../planning/planningSlice';
import { selectNetwork } from '../selectNetwork';
import { selectLanguage } from '../settings/language';
import { selectPacePercent } from '../settings/settingsSlice';
import type { RootState } from '../types';
import { selectSavedRouteById, selectSavedRoutes } from './savedRoutesSlice';

/** More than the number of cards that the list mounts at once. */
const RESULT_CACHE_SIZE = 32;

export const selectSortedSavedRoutes = createSelector([selectSavedRoutes, selectToday], sortRoutes);

/**
 * The result that planning mode shows once `route` is opened: null for fewer than two distinct
 * waypoints.
 */
export const selectSavedRouteResult = createSelector(
    [
        (_state: RootState, route: SavedRoute) => route,
        selectNetwork,
        selectToday,
        selectPacePercent,
    ],
    (route, network, today, pacePercent) => {
        const { pointIds, goal, options } = getRoutePlan(route);
        const tripDate = resolveTripDate(options.tripDate, today);
        return pointIds.length < 2
            ? null
            : computeRoute(network, pointIds, { ...options, goal, tripDate, pacePercent });
    },
    {
        memoize: lruMemoize,
        memoizeOptions: { maxSize: RESULT_CACHE_SIZE },
        argsMemoize: lruMemoize,
    },
);

/** The saved route that the current plan was opened from or last saved as. */
export function selectOpenedRoute(state: RootState): SavedRoute | undefined {
    return selectSavedRouteById(state, selectPlanSavedRouteId(state));
}

/** Keeps a name that the user typed. A default name follows the current waypoints. */
export const selectSuggestedRouteName = createSelector(
    [selectNetwork, selectLanguage, selectWaypointIds, selectOpenedRoute],
    (network, language, pointIds, route) =>
        route && route.name !== createDefaultRouteName(network, route.pointIds, language)
            ? route.name
            : createDefaultRouteName(network, pointIds, language),
);
