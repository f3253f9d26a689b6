import { createSelector } from '@reduxjs/toolkit';

import { resolveTripDate } from '../../domain/calendar/tripDate';
import { computeRoute } from '../../domain/routing/computeRoute';
import { sortRoutes } from '../../domain/savedRoutes/routeList';
import { getRoutePlan, type SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { selectToday } from '../environment/environmentSlice';
import { selectNetwork } from '../selectNetwork';
import { selectPacePercent } from '../settings/settingsSlice';
import type { RootState } from '../types';
import { selectSavedRoutes } from './savedRoutesSlice';

export const selectSortedSavedRoutes = createSelector([selectSavedRoutes, selectToday], sortRoutes);

/**
 * The result that planning mode shows once `route` is opened: null for fewer than two distinct
 * waypoints. It is computed on first use and cached for each route object.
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
);
