import { minIndex, range } from 'd3-array';

import {
    computeDistanceM,
    type LatLon,
    METERS_PER_DEGREE_LAT,
    METERS_PER_DEGREE_LON,
} from '../geo/geometry';
import { projectOntoSegment } from '../geo/segmentProjection';
import { lerp } from '../interpolation';
import { memoizeByObject } from '../memoizeByObject';
import type { Traversal } from '../network/traversal';
import { getRouteGeometry } from '../profile/routeGeometry';

const SEGMENTS_PER_CHUNK = 16;

export interface RouteProjection {
    /** From the start of the route. */
    distanceM: number;
    /** Walking time from the start of the route. */
    timeMin: number;
    /** From the projected position to the route. */
    deviationM: number;
}

/** Bounding boxes of consecutive segments. A route has too few to justify a spatial index. */
const getRouteChunks = memoizeByObject((steps: readonly Traversal[]) => {
    const vertices = getRouteGeometry(steps);
    const lats = vertices.map((vertex) => vertex.lat);
    const lons = vertices.map((vertex) => vertex.lon);
    return range(0, vertices.length - 1, SEGMENTS_PER_CHUNK).map((startIndex) => {
        const endIndex = Math.min(startIndex + SEGMENTS_PER_CHUNK, vertices.length - 1);
        const chunkLats = lats.slice(startIndex, endIndex + 1);
        const chunkLons = lons.slice(startIndex, endIndex + 1);
        return {
            startIndex,
            endIndex,
            south: Math.min(...chunkLats),
            north: Math.max(...chunkLats),
            west: Math.min(...chunkLons),
            east: Math.max(...chunkLons),
        };
    });
});

/** Returns, in ascending order, a superset of the segments within `radiusM` of the position. */
function findSegmentIndexes(
    steps: readonly Traversal[],
    { lat, lon }: LatLon,
    radiusM: number,
): number[] {
    const latRadius = radiusM / METERS_PER_DEGREE_LAT;
    const lonRadius = radiusM / METERS_PER_DEGREE_LON;
    return getRouteChunks(steps)
        .filter(
            ({ south, north, west, east }) =>
                south <= lat + latRadius &&
                north >= lat - latRadius &&
                west <= lon + lonRadius &&
                east >= lon - lonRadius,
        )
        .flatMap(({ startIndex, endIndex }) => range(startIndex, endIndex));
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
            distanceM: lerp(from.distanceM, to.distanceM, fraction),
            timeMin: lerp(from.timeMin, to.timeMin, fraction),
            deviationM,
        };
    });
}

export function findNearestProjection(
    steps: readonly Traversal[],
    position: LatLon,
): RouteProjection {
    // Any vertex gives an upper bound on the deviation. The added metre absorbs rounding errors.
    const vertices = getRouteGeometry(steps);
    const distancesM = getRouteChunks(steps).map(({ startIndex }) =>
        computeDistanceM(position, vertices[startIndex]),
    );
    const radiusM = Math.min(...distancesM) + 1;
    const projections = findRouteProjections(steps, position, radiusM);
    return projections[minIndex(projections, (projection) => projection.deviationM)];
}
