import { pairs } from 'd3-array';

import type { Traversal } from '../network/traversal';
import type { TrailNetwork } from '../network/types';
import { findPath } from './findPath';
import { diagnoseLegFailure } from './routeFailure';
import { createRouteSteps } from './routeSteps';
import { computeRouteTotals } from './routeTotals';
import type { RouteLeg, RouteResult, RoutingOptions } from './types';

/**
 * Routes each leg between consecutive `pointIds`, and fails at the first leg that has no path.
 * Fewer than two points give a route with no steps.
 */
export function computeRoute(
    network: TrailNetwork,
    pointIds: readonly string[],
    options: RoutingOptions,
): RouteResult {
    const legs: RouteLeg[] = [];
    const legPaths: (readonly Traversal[])[] = [];
    for (const [fromPointId, toPointId] of pairs(pointIds)) {
        const path = findPath(network, fromPointId, toPointId, options);
        if (!path) {
            const failure = diagnoseLegFailure(network, fromPointId, toPointId, options);
            return { status: 'failed', failure };
        }
        legPaths.push(path);
        legs.push({
            fromPointId,
            toPointId,
            sectionIds: path.map((traversal) => traversal.section.id),
            direction: path.map((traversal) => traversal.isForward),
        });
    }
    const steps = createRouteSteps(legPaths, options);
    return { status: 'found', route: { pointIds, legs, steps, totals: computeRouteTotals(steps) } };
}
