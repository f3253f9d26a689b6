import { ascending, least, pairs } from 'd3-array';
import Flatbush from 'flatbush';

import { type LatLon, METERS_PER_DEGREE_LAT, METERS_PER_DEGREE_LON } from '../geo/geometry';
import { projectOntoSegment } from '../geo/segmentProjection';
import { memoizeByObject } from '../memoizeByObject';
import type { Traversal } from '../network/traversal';
import { getRouteGeometry } from '../profile/routeGeometry';

export interface RouteProjection {
    /** From the start of the route. */
    distanceM: number;
    /** Walking time from the start of the route. */
    timeMin: number;
    /** From the projected position to the route. */
    deviationM: number;
}

function convertToMeters({ lat, lon }: LatLon): [x: number, y: number] {
    return [lon * METERS_PER_DEGREE_LON, lat * METERS_PER_DEGREE_LAT];
}

const getSegmentTree = memoizeByObject((steps: readonly Traversal[]) => {
    const segments = pairs(getRouteGeometry(steps).map(convertToMeters));
    const tree = new Flatbush(segments.length);
    for (const [[x1, y1], [x2, y2]] of segments) {
        tree.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
    }
    tree.finish();
    return tree;
});

function projectOntoRouteSegment(
    steps: readonly Traversal[],
    position: LatLon,
    segmentIndex: number,
): RouteProjection {
    const vertices = getRouteGeometry(steps);
    const from = vertices[segmentIndex];
    const to = vertices[segmentIndex + 1];
    const { distanceM: deviationM, fraction } = projectOntoSegment(position, from, to);
    return {
        distanceM: from.distanceM + fraction * (to.distanceM - from.distanceM),
        timeMin: from.timeMin + fraction * (to.timeMin - from.timeMin),
        deviationM,
    };
}

/** Returns, in walking order, each local minimum of the deviation that is within `radiusM`. */
export function findRouteProjections(
    steps: readonly Traversal[],
    position: LatLon,
    radiusM: number,
): RouteProjection[] {
    const [x, y] = convertToMeters(position);
    const segmentIndexes = getSegmentTree(steps)
        .search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
        .sort(ascending);
    const projections = segmentIndexes.map((index) =>
        projectOntoRouteSegment(steps, position, index),
    );

    function getAdjacentDeviationM(index: number, step: -1 | 1): number {
        const isAdjacent = segmentIndexes[index + step] === segmentIndexes[index] + step;
        return isAdjacent ? projections[index + step].deviationM : Infinity;
    }

    return projections.filter(
        ({ deviationM }, index) =>
            deviationM <= radiusM &&
            deviationM < getAdjacentDeviationM(index, -1) &&
            deviationM <= getAdjacentDeviationM(index, 1),
    );
}

export function findNearestProjection(
    steps: readonly Traversal[],
    position: LatLon,
): RouteProjection {
    // The segment with the nearest bounding box gives an upper bound on the deviation.
    const [segmentIndex] = getSegmentTree(steps).neighbors(...convertToMeters(position), 1);
    const upperBound = projectOntoRouteSegment(steps, position, segmentIndex);
    const projections = findRouteProjections(steps, position, upperBound.deviationM);
    return least(projections, (projection) => projection.deviationM) ?? upperBound;
}
