import { computeDistanceM, type LatLon, METERS_PER_DEGREE_LAT } from '../geo/geometry';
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

const listTrailPoints = memoizeByObject((network: TrailNetwork) =>
    network.points.filter((point) => isTrailPoint(network, point.id)),
);

const listLandmarks = memoizeByObject((network: TrailNetwork) =>
    network.points.filter(
        (point) => point.type === 'peak' && point.importanceScore >= MIN_LANDMARK_IMPORTANCE_SCORE,
    ),
);

/** A linear scan: building a spatial index would cost more than many lookups do. */
function findNearestCandidate(
    candidates: readonly Point[],
    position: LatLon,
): NearestPoint | undefined {
    let point: Point | undefined;
    let distanceM = Infinity;
    for (const candidate of candidates) {
        // The north-south distance is a cheap lower bound that rules out most candidates.
        if (Math.abs(candidate.lat - position.lat) * METERS_PER_DEGREE_LAT >= distanceM) {
            continue;
        }
        const candidateDistanceM = computeDistanceM(position, candidate);
        if (candidateDistanceM < distanceM) {
            point = candidate;
            distanceM = candidateDistanceM;
        }
    }
    return point && { point, distanceM };
}

export function findNearestPoint(
    network: TrailNetwork,
    position: LatLon,
    isCandidate: (point: Point) => boolean,
): NearestPoint | undefined {
    return findNearestCandidate(network.points.filter(isCandidate), position);
}

export function findNearestTrailPoint(
    network: TrailNetwork,
    position: LatLon,
): NearestPoint | undefined {
    return findNearestCandidate(listTrailPoints(network), position);
}

/** Returns the nearest well-known peak other than `origin`. */
export function findNearestLandmark(
    network: TrailNetwork,
    origin: Point,
): NearestPoint | undefined {
    const candidates = listLandmarks(network).filter((point) => point.id !== origin.id);
    return findNearestCandidate(candidates, origin);
}
