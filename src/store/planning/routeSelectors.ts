import { createSelector } from '@reduxjs/toolkit';

import { resolveTripDate } from '../../domain/calendar/tripDate';
import { computeRoute } from '../../domain/routing/computeRoute';
import type { ComputedRoute } from '../../domain/routing/types';
import { selectToday } from '../environment/environmentSlice';
import { selectNetwork } from '../selectNetwork';
import { selectGoal, selectPacePercent } from '../settings/settingsSlice';
import type { RootState } from '../types';
import { selectPlanOptions, selectWaypointIds } from './planningSlice';

export function selectTripDate(state: RootState): string {
    return resolveTripDate(selectPlanOptions(state).tripDate, selectToday(state));
}

export const selectRoutingOptions = createSelector(
    [selectGoal, selectTripDate, selectPacePercent, selectPlanOptions],
    (goal, tripDate, pacePercent, { maxDifficulty, avoidedSectionIds }) => ({
        goal,
        tripDate,
        pacePercent,
        maxDifficulty,
        avoidedSectionIds,
    }),
);

/** Null until the plan has two waypoints. */
export const selectRouteResult = createSelector(
    [selectNetwork, selectWaypointIds, selectRoutingOptions],
    (network, pointIds, options) =>
        pointIds.length < 2 ? null : computeRoute(network, pointIds, options),
);

export function selectPlannedRoute(state: RootState): ComputedRoute | null {
    const result = selectRouteResult(state);
    return result?.status === 'found' ? result.route : null;
}
