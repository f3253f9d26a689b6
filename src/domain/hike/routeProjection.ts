import { ascending, minIndex, pairs } from 'd3-array';
import Flatbush from 'flatbush';

import {
    computeDistanceM,
    type LatLon,
    METERS_PER_DEGREE_LAT,
    METERS_PER_DEGREE_LON,
} from '../geo/geometry';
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

/** Returns, in walking order, each local minimum of the deviation that is within `radiusM`. */
export function findRouteProjections(
    steps: readonly Traversal[],
    position: LatLon,
    radiusM: number,
): RouteProjection[] {
    const vertices = getRouteGeometry(steps);
    const [x, y] = convertToMeters(position);
    const segmentIndexes = getSegmentTree(steps).search(
        x - radiusM,
        y - radiusM,
        x + radiusM,
        y + radiusM,
    );
    return segmentIndexes.sort(ascending).flatMap((index) => {
        const from = vertices[index];
        const to = vertices[index + 1];
        const next = vertices.at(index + 2);
        const { distanceM: deviationM, fraction } = projectOntoSegment(position, from, to);
        // A minimum at a vertex belongs to the segment that ends there.
        const isMinimumBehind = fraction === 0 && index > 0;
        const isMinimumAhead =
            fraction === 1 &&
            next !== undefined &&
            projectOntoSegment(position, to, next).fraction > 0;
        if (deviationM > radiusM || isMinimumBehind || isMinimumAhead) {
            return [];
        }
        return {
            distanceM: from.distanceM + fraction * (to.distanceM - from.distanceM),
            timeMin: from.timeMin + fraction * (to.timeMin - from.timeMin),
            deviationM,
        };
    });
}

export function findNearestProjection(
    steps: readonly Traversal[],
    position: LatLon,
): RouteProjection {
    // Any vertex gives an upper bound on the deviation. The added metre absorbs rounding errors.
    const [segmentIndex] = getSegmentTree(steps).neighbors(...convertToMeters(position), 1);
    const radiusM = computeDistanceM(position, getRouteGeometry(steps)[segmentIndex]) + 1;
    const projections = findRouteProjections(steps, position, radiusM);
    return projections[minIndex(projections, (projection) => projection.deviationM)];
}
