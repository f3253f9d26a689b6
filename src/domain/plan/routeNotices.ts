import { computeDaylight } from '../calendar/daylight';
import { computeDaySchedule, type DaySchedule } from '../calendar/daySchedule';
import { getTatraTime } from '../calendar/tatraTime';
import { findFirstOpenDate, isSectionClosed } from '../network/closure';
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
    /** No start time is set, and the latest start of today has passed. */
    | { kind: 'tooLate'; tomorrow: string }
    | DetourNotice;

export interface DetourNotice {
    kind: 'detour';
    detour: RouteDetour;
    /** The first date on which the detour's sections are all open. */
    firstOpenDate: string | undefined;
    /** The avoided sections other than the detour's. */
    otherAvoidedIds: string[];
}

/** True when the easier limit leaves a path for every leg, and closes none that is open now. */
function hasEasierRoute(
    network: TrailNetwork,
    { legs, steps }: ComputedRoute,
    options: RoutingOptions,
): boolean {
    const easierOptions = { ...options, maxDifficulty: EASIER_ROUTE_DIFFICULTY };
    return legs.every(({ fromPointId, toPointId }, legIndex) => {
        const path = findPath(network, fromPointId, toPointId, easierOptions);
        const isLegClosed = steps.some((step) => step.legIndex === legIndex && step.isClosed);
        return path?.every(
            ({ section }) => isLegClosed || !isSectionClosed(section, options.tripDate),
        );
    });
}

function listWarnings(
    network: TrailNetwork,
    route: ComputedRoute,
    options: RoutingOptions,
): RouteNotice[] {
    return getRouteWarnings(route, options.tripDate).map((warning) => {
        if (warning.kind !== 'difficult') {
            return warning;
        }
        const isAvoidable = hasEasierRoute(network, route, options);
        return { ...warning, difficulty: route.totals.difficulty, isAvoidable };
    });
}

/** Without a `startTime`, assumes a start at sunrise: only a route longer than the day warns. */
function listDaylightWarnings(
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
        firstOpenDate: findFirstOpenDate(detour.sections, options.tripDate),
        otherAvoidedIds: (options.avoidedSectionIds ?? []).filter((sectionId) =>
            detour.sections.every(({ id }) => id !== sectionId),
        ),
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
