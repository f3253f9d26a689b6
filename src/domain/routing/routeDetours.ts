import { groups, sum } from 'd3-array';

import { isSectionClosed } from '../network/closure';
import { sumDistanceM, type Traversal } from '../network/traversal';
import type { Section, TrailNetwork } from '../network/types';
import { applyPace } from './applyPace';
import { findPath, type PathOptions } from './findPath';
import { createTraversalFilter, type Restrictions } from './restrictions';
import type { ComputedRoute, RouteConstraint, RouteLeg, RoutingOptions } from './types';

export type DetourCause = 'oneWay' | 'closure' | RouteConstraint;

export interface RouteDetour {
    cause: DetourCause;
    /** The excluded sections that the route would otherwise use, each once, in walking order. */
    sections: Section[];
    /**
     * Includes the pace. It can be zero or negative: a longer path can be quicker, and an option
     * can exclude a long open path and leave a short closed one.
     */
    addedTimeMin: number;
    addedDistanceM: number;
}

const NO_RESTRICTIONS: Restrictions = { isOneWayIgnored: true };

/** The parks' rules come first, so an option is named only for what it adds to them. */
function listRestrictionsByCause(options: RoutingOptions): [DetourCause, Restrictions][] {
    return [
        ['oneWay', { isOneWayIgnored: false }],
        ['closure', { tripDate: options.tripDate }],
        ['maxDifficulty', { maxDifficulty: options.maxDifficulty }],
        ['avoidedSections', { avoidedSectionIds: options.avoidedSectionIds }],
    ];
}

function sumTimeMin(path: readonly Traversal[], { pacePercent }: RoutingOptions): number {
    return sum(path, (traversal) => applyPace(traversal.timeMin, pacePercent));
}

/** Starts from the unrestricted path, adds one restriction at a time and records each change. */
function findLegDetours(
    network: TrailNetwork,
    { fromPointId, toPointId }: RouteLeg,
    options: RoutingOptions,
): RouteDetour[] {
    const detours: RouteDetour[] = [];
    let pathOptions: PathOptions = { goal: options.goal, ...NO_RESTRICTIONS };
    let path = findPath(network, fromPointId, toPointId, pathOptions) ?? [];

    for (const [cause, restriction] of listRestrictionsByCause(options)) {
        pathOptions = { ...pathOptions, ...restriction };
        const isAllowed = createTraversalFilter({ ...NO_RESTRICTIONS, ...restriction });
        const excludedTraversals = path.filter((traversal) => !isAllowed(traversal));
        if (excludedTraversals.length === 0) {
            continue;
        }
        const detourPath = findPath(network, fromPointId, toPointId, pathOptions);
        // An unavoidable closure leaves the path as it is: that is a warning, not a detour.
        if (detourPath?.every(isAllowed)) {
            detours.push({
                cause,
                sections: excludedTraversals.map((traversal) => traversal.section),
                addedTimeMin: sumTimeMin(detourPath, options) - sumTimeMin(path, options),
                addedDistanceM: sumDistanceM(detourPath) - sumDistanceM(path),
            });
            path = detourPath;
        }
    }
    // An option can exclude the detour around a closure, which returns the leg to closed sections.
    const isClosed = path.some(({ section }) => isSectionClosed(section, options.tripDate));
    return isClosed ? detours.filter((detour) => detour.cause !== 'closure') : detours;
}

/** Returns one detour for each cause that changed `route`, which was computed with `options`. */
export function findRouteDetours(
    network: TrailNetwork,
    route: Pick<ComputedRoute, 'legs'>,
    options: RoutingOptions,
): RouteDetour[] {
    const legDetours = route.legs.flatMap((leg) => findLegDetours(network, leg, options));
    return groups(legDetours, (detour) => detour.cause).map(([cause, detours]) => ({
        cause,
        sections: [...new Set(detours.flatMap((detour) => detour.sections))],
        addedTimeMin: sum(detours, (detour) => detour.addedTimeMin),
        addedDistanceM: sum(detours, (detour) => detour.addedDistanceM),
    }));
}
