import { getPoint } from '../network/lookup';
import type { Traversal } from '../network/traversal';
import type { Point, TrailNetwork } from '../network/types';
import type { RouteStep } from '../routing/types';

/** A visit to a point. `distanceM` and `timeMin` are counted from the start of the route. */
export interface RoutePoint {
    point: Point;
    distanceM: number;
    timeMin: number;
    /** Counted from 1. Undefined for a point that the route only passes. */
    waypointNumber?: number;
}

/**
 * Returns the start of each step, followed by the end of the last one. `steps` must not be empty.
 * Steps without a `legIndex` form a single leg.
 */
export function listRoutePoints(
    network: TrailNetwork,
    steps: readonly (Traversal & Partial<Pick<RouteStep, 'legIndex'>>)[],
): RoutePoint[] {
    let distanceM = 0;
    let timeMin = 0;
    let waypointCount = 1;
    const start = getPoint(network, steps[0].fromPointId);
    const routePoints: RoutePoint[] = [{ point: start, distanceM, timeMin, waypointNumber: 1 }];
    steps.forEach((step, index) => {
        const isLegEnd = index === steps.length - 1 || steps[index + 1].legIndex !== step.legIndex;
        distanceM += step.section.distanceM;
        timeMin += step.timeMin;
        routePoints.push({
            point: getPoint(network, step.toPointId),
            distanceM,
            timeMin,
            waypointNumber: isLegEnd ? ++waypointCount : undefined,
        });
    });
    return routePoints;
}
