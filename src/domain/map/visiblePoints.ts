import { isWithinBounds, type GeoBounds } from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import type { Point, TrailNetwork } from '../network/types';

/** Points with this score or more are shown in the view of the whole range. */
const OVERVIEW_MIN_SCORE = 90;
const OVERVIEW_ZOOM = 10;
const ALL_POINTS_ZOOM = 14;

const getPointsByImportance = memoizeByObject((network: TrailNetwork) =>
    [...network.points].sort((first, second) => second.importanceScore - first.importanceScore),
);

export function getMinImportanceScore(zoom: number): number {
    const fraction = (ALL_POINTS_ZOOM - zoom) / (ALL_POINTS_ZOOM - OVERVIEW_ZOOM);
    return OVERVIEW_MIN_SCORE * Math.min(1, fraction);
}

/** Returns the points within `bounds` that are important enough for `zoom`, highest score first. */
export function findCandidatePoints(
    network: TrailNetwork,
    bounds: GeoBounds,
    zoom: number,
    maxCount: number,
): Point[] {
    const minScore = getMinImportanceScore(zoom);
    const candidates: Point[] = [];
    for (const point of getPointsByImportance(network)) {
        if (point.importanceScore < minScore || candidates.length === maxCount) {
            break;
        }
        if (isWithinBounds(point, bounds)) {
            candidates.push(point);
        }
    }
    return candidates;
}
