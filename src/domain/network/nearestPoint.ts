import { least } from 'd3-array';

import { computeDistanceM, type LatLon } from '../geo/geometry';
import { isTrailPoint } from './traversal';
import type { Point, TrailNetwork } from './types';

/** Peaks from this score up are the ones that visitors know by name. */
export const MIN_LANDMARK_IMPORTANCE_SCORE = 70;

export interface NearestPoint {
    point: Point;
    /** In a straight line, which is not a walkable way. */
    distanceM: number;
}

export function findNearestPoint(
    network: TrailNetwork,
    position: LatLon,
    isCandidate: (point: Point) => boolean,
): NearestPoint | undefined {
    const point = least(network.points.filter(isCandidate), (candidate) =>
        computeDistanceM(position, candidate),
    );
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
