import { ascending, minIndex, range } from 'd3-array';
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

/** One box for each segment would make the first fix of a hike several times slower. */
const SEGMENTS_PER_BOX = 12;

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

const getBoxTree = memoizeByObject((steps: readonly Traversal[]) => {
    const vertices = getRouteGeometry(steps);
    const xs = vertices.map(({ lon }) => lon * METERS_PER_DEGREE_LON);
    const ys = vertices.map(({ lat }) => lat * METERS_PER_DEGREE_LAT);
    const startIndexes = range(0, vertices.length - 1, SEGMENTS_PER_BOX);
    const tree = new Flatbush(startIndexes.length);
    for (const startIndex of startIndexes) {
        const boxXs = xs.slice(startIndex, startIndex + SEGMENTS_PER_BOX + 1);
        const boxYs = ys.slice(startIndex, startIndex + SEGMENTS_PER_BOX + 1);
        tree.add(Math.min(...boxXs), Math.min(...boxYs), Math.max(...boxXs), Math.max(...boxYs));
    }
    tree.finish();
    return tree;
});

/** Returns, in ascending order, a superset of the segments within `radiusM` of `position`. */
function findSegmentIndexes(
    steps: readonly Traversal[],
    position: LatLon,
    radiusM: number,
): number[] {
    const segmentCount = getRouteGeometry(steps).length - 1;
    const [x, y] = convertToMeters(position);
    return getBoxTree(steps)
        .search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
        .sort(ascending)
        .flatMap((boxIndex) => {
            const startIndex = boxIndex * SEGMENTS_PER_BOX;
            return range(startIndex, Math.min(startIndex + SEGMENTS_PER_BOX, segmentCount));
        });
}

/** Returns, in walking order, each local minimum of the deviation that is within `radiusM`. */
export function findRouteProjections(
    steps: readonly Traversal[],
    position: LatLon,
    radiusM: number,
): RouteProjection[] {
    const vertices = getRouteGeometry(steps);
    return findSegmentIndexes(steps, position, radiusM).flatMap((index) => {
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
    const [boxIndex] = getBoxTree(steps).neighbors(...convertToMeters(position), 1);
    const vertex = getRouteGeometry(steps)[boxIndex * SEGMENTS_PER_BOX];
    const radiusM = computeDistanceM(position, vertex) + 1;
    const projections = findRouteProjections(steps, position, radiusM);
    return projections[minIndex(projections, (projection) => projection.deviationM)];
}
