import { computeDaylight } from '../calendar/daylight';
import { computeDaySchedule, type DaySchedule } from '../calendar/daySchedule';
import { getTatraTime } from '../calendar/tatraTime';
import { findFirstOpenDate } from '../network/closure';
import type { Difficulty, TrailNetwork } from '../network/types';
import { findPath } from '../routing/findPath';
import { findRouteDetours, type RouteDetour } from '../routing/routeDetours';
import { getRouteWarnings, type RouteWarning } from '../routing/routeWarnings';
import type { ComputedRoute, RouteStep, RoutingOptions } from '../routing/types';

/** The highest difficulty that gives no warning. */
export const EASIER_ROUTE_DIFFICULTY: Difficulty = 3;

export type RouteNotice =
    | Exclude<RouteWarning, { kind: 'difficult' }>
    | { kind: 'difficult'; steps: RouteStep[]; difficulty: Difficulty; isAvoidable: boolean }
    | { kind: 'daylight'; schedule: DaySchedule }
    /** `firstOpenDate` is set only when the cause is a closure. */
    | { kind: 'detour'; detour: RouteDetour; firstOpenDate?: string };

function listWarnings(
    network: TrailNetwork,
    route: ComputedRoute,
    options: RoutingOptions,
): RouteNotice[] {
    const easierOptions = { goal: options.goal, maxDifficulty: EASIER_ROUTE_DIFFICULTY };
    return getRouteWarnings(route, options.tripDate).map((warning) => {
        if (warning.kind !== 'difficult') {
            return warning;
        }
        const isAvoidable = route.legs.every((leg) =>
            findPath(network, leg.fromPointId, leg.toPointId, easierOptions),
        );
        return { ...warning, difficulty: route.totals.difficulty, isAvoidable };
    });
}

/** Without a `startTime`, assumes a start at sunrise: only a route longer than the day warns. */
export function listDaylightWarnings(
    network: TrailNetwork,
    route: ComputedRoute,
    tripDate: string,
    startTime = getTatraTime(computeDaylight(tripDate).sunriseMs),
): RouteNotice[] {
    const schedule = computeDaySchedule(network, route.steps, tripDate, startTime);
    return schedule.assessment.status === 'enoughDaylight' ? [] : [{ kind: 'daylight', schedule }];
}

function listDetours(
    network: TrailNetwork,
    route: ComputedRoute,
    options: RoutingOptions,
): RouteNotice[] {
    return findRouteDetours(network, route, options).map((detour) => ({
        kind: 'detour',
        detour,
        firstOpenDate:
            detour.cause === 'closure'
                ? findFirstOpenDate(detour.sections, options.tripDate)
                : undefined,
    }));
}

/** Returns the safety warnings, then the detours, of a `route` computed with `options`. */
export function listRouteNotices(
    network: TrailNetwork,
    route: ComputedRoute,
    options: RoutingOptions,
    startTime?: string,
): RouteNotice[] {
    return [
        ...listWarnings(network, route, options),
        ...listDaylightWarnings(network, route, options.tripDate, startTime),
        ...listDetours(network, route, options),
    ];
}
