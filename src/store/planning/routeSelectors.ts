import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getDaylightStatus } from '../../domain/calendar/daylightStatus';
import { computeDaySchedule } from '../../domain/calendar/daySchedule';
import { addDays, resolveTripDate } from '../../domain/calendar/tripDate';
import { findGoalAlternative } from '../../domain/plan/goalAlternative';
import { relaxConstraints } from '../../domain/plan/relaxConstraints';
import { listRouteNotices, type RouteNotice } from '../../domain/plan/routeNotices';
import type { RoutePlan } from '../../domain/plan/routePlan';
import { computeRoute } from '../../domain/routing/computeRoute';
import type { ComputedRoute, RouteFailure, RoutingOptions } from '../../domain/routing/types';
import { selectNowMs, selectToday } from '../environment/environmentSlice';
import { selectNetwork } from '../selectNetwork';
import { selectGoal, selectPacePercent } from '../settings/settingsSlice';
import type { RootState } from '../types';
import { selectPlanOptions, selectWaypointIds } from './planningSlice';

export const selectCurrentPlan = createSelector(
    [selectWaypointIds, selectGoal, selectPlanOptions],
    (pointIds, goal, options): RoutePlan => ({ pointIds, goal, options }),
);

export function selectTripDate(state: RootState): string {
    return resolveTripDate(selectPlanOptions(state).tripDate, selectToday(state));
}

export function selectStartTime(state: RootState): string | undefined {
    return selectPlanOptions(state).startTime;
}

export const selectRoutingOptions = createSelector(
    [
        selectGoal,
        selectTripDate,
        selectPacePercent,
        (state: RootState) => selectPlanOptions(state).maxDifficulty,
        (state: RootState) => selectPlanOptions(state).avoidedSectionIds,
    ],
    (goal, tripDate, pacePercent, maxDifficulty, avoidedSectionIds): RoutingOptions => ({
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

export function selectRouteFailure(state: RootState): RouteFailure | null {
    const result = selectRouteResult(state);
    return result?.status === 'failed' ? result.failure : null;
}

/** The options under which a failed route is found. Null when there are none, or no failure. */
export const selectRelaxedOptions = createSelector(
    [selectNetwork, selectWaypointIds, selectRoutingOptions, selectRouteFailure],
    (network, pointIds, options, failure) => {
        // Starting from the known requirement saves diagnosing the first failed leg twice.
        const maxDifficulty = failure?.requiredDifficulty ?? options.maxDifficulty;
        return failure && relaxConstraints(network, pointIds, { ...options, maxDifficulty });
    },
);

/** Null without a route or a start time. */
export const selectPlannedSchedule = createSelector(
    [selectNetwork, selectPlannedRoute, selectTripDate, selectStartTime],
    (network, route, tripDate, startTime) =>
        route && startTime ? computeDaySchedule(network, route.steps, tripDate, startTime) : null,
);

const selectPlanNotices = createSelector(
    [selectNetwork, selectPlannedRoute, selectRoutingOptions, selectStartTime],
    (network, route, options, startTime) =>
        route ? listRouteNotices(network, route, options, startTime) : [],
);

const selectIsTooLateToday = createSelector(
    [selectPlannedRoute, selectStartTime, selectTripDate, selectNowMs],
    (route, startTime, tripDate, nowMs) =>
        route !== null &&
        startTime === undefined &&
        getDaylightStatus(route.totals.timeMin, tripDate, nowMs).kind === 'tooLate',
    // The default cache would keep a result for each value of `nowMs`.
    { memoize: lruMemoize },
);

/** Only `tooLate` depends on the clock, so that a tick does not route the plan again. */
export const selectRouteNotices = createSelector(
    [selectPlanNotices, selectIsTooLateToday, selectToday],
    (notices, isTooLate, today): RouteNotice[] =>
        isTooLate ? [{ kind: 'tooLate', tomorrow: addDays(today, 1) }, ...notices] : notices,
);

export const selectGoalAlternative = createSelector(
    [selectNetwork, selectPlannedRoute, selectRoutingOptions],
    (network, route, options) => route && findGoalAlternative(network, route, options),
);
