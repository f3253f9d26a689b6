import Flatbush from 'flatbush';

import {
    computeDistanceM,
    type LatLon,
    METERS_PER_DEGREE_LAT,
    METERS_PER_DEGREE_LON,
} from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import { isTrailPoint } from './traversal';
import type { Point, TrailNetwork } from './types';

/** Peaks from this score up are the ones that visitors know by name. */
export const MIN_LANDMARK_IMPORTANCE_SCORE = 70;

export interface NearestPoint {
    point: Point;
    /** In a straight line, which is not a walkable way. */
    distanceM: number;
}

/** The index is in metres, so that it measures true distances. */
function convertToMeters({ lat, lon }: LatLon): [x: number, y: number] {
    return [lon * METERS_PER_DEGREE_LON, lat * METERS_PER_DEGREE_LAT];
}

const getSpatialIndex = memoizeByObject((network: TrailNetwork) => {
    const spatialIndex = new Flatbush(network.points.length);
    for (const point of network.points) {
        spatialIndex.add(...convertToMeters(point));
    }
    spatialIndex.finish();
    return spatialIndex;
});

export function findNearestPoint(
    network: TrailNetwork,
    position: LatLon,
    isCandidate: (point: Point) => boolean,
): NearestPoint | undefined {
    const { points } = network;
    const [point] = getSpatialIndex(network)
        .neighbors(...convertToMeters(position), 1, Infinity, (index) => isCandidate(points[index]))
        .map((index) => points[index]);
    return point && { point, distanceM: computeDistanceM(position, point) };
}

export function findNearestTrailPoint(
    network: TrailNetwork,
    position: LatLon,
): NearestPoint | undefined {
    return findNearestPoint(network, position, (point) => isTrailPoint(network, point.id));
}

/** Returns the nearest well-known peak other than `origin`. */
export function findNearestLandmark(
    network: TrailNetwork,
    origin: Point,
): NearestPoint | undefined {
    return findNearestPoint(
        network,
        origin,
        (point) =>
            point.type === 'peak' &&
            point.importanceScore >= MIN_LANDMARK_IMPORTANCE_SCORE &&
            point.id !== origin.id,
    );
}
