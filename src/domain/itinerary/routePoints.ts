import { getPoint, getSection } from '../network/lookup';
import { getTraversalGeometry, type Traversal } from '../network/traversal';
import type { Point, TrailNetwork } from '../network/types';
import type { RouteStep } from '../routing/types';

/** A visit to a point. `distanceM` and `timeMin` are counted from the start of the route. */
export interface RoutePoint {
    point: Point;
    distanceM: number;
    timeMin: number;
    /** Counted from 1. Undefined for a point that the route only passes. */
    waypointNumber?: number;
    /** True for a start in mid-section. Its `point` has no name and is not in the network. */
    isMidSection?: boolean;
}

/** A route from the hiker's position starts with a part of a section, which keeps its point ids. */
function createStart(network: TrailNetwork, firstStep: Traversal): RoutePoint {
    const point = getPoint(network, firstStep.fromPointId);
    const start = { point, distanceM: 0, timeMin: 0, waypointNumber: 1 };
    if (firstStep.section.distanceM === getSection(network, firstStep.section.id).distanceM) {
        return start;
    }
    const [[lat, lon, elevationM]] = getTraversalGeometry(firstStep);
    const unnamedPoint: Point = {
        id: '',
        name: '',
        altNames: [],
        type: 'junction',
        lat,
        lon,
        elevationM,
        country: point.country,
        importanceScore: 0,
    };
    return { ...start, point: unnamedPoint, isMidSection: true };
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
    const routePoints = [createStart(network, steps[0])];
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
