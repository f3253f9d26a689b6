import { isWithinBounds, type GeoBounds } from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import type { Point, TrailNetwork } from '../network/types';

/** The least `importanceScore` that is shown from each zoom on, closest first. */
const MIN_SCORE_STEPS = [
    { zoom: 15, minScore: 0 },
    { zoom: 14, minScore: 15 },
    { zoom: 13, minScore: 22 },
    { zoom: 12, minScore: 27 },
    { zoom: 11.25, minScore: 45 },
    { zoom: 10.5, minScore: 70 },
];
const OVERVIEW_MIN_SCORE = 90;

const getPointsByImportance = memoizeByObject((network: TrailNetwork) =>
    [...network.points].sort((first, second) => second.importanceScore - first.importanceScore),
);

/** Returns the points within `bounds` that are important enough for `zoom`, highest score first. */
export function findCandidatePoints(
    network: TrailNetwork,
    bounds: GeoBounds,
    zoom: number,
    maxCount: number,
): Point[] {
    const minScore =
        MIN_SCORE_STEPS.find((step) => zoom >= step.zoom)?.minScore ?? OVERVIEW_MIN_SCORE;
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
