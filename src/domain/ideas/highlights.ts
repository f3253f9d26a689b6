import { sort } from 'd3-array';

import { memoizeByObject } from '../memoizeByObject';
import { MIN_LANDMARK_IMPORTANCE_SCORE } from '../network/nearestPoint';
import { isTrailPoint, type Traversal } from '../network/traversal';
import type { Point, PointType, TrailNetwork } from '../network/types';

/** A trail point that can be the destination of a hike. */
export interface Highlight {
    point: Point;
    /** From 0 to 1. */
    score: number;
}

const WEIGHTS_BY_TYPE: Record<PointType, number> = {
    peak: 1,
    lake: 1,
    hut: 0.8,
    pass: 0.7,
    sight: 0.6,
    junction: 0,
    trailhead: 0,
};

/** A peak below `MIN_LANDMARK_IMPORTANCE_SCORE` is usually a shoulder of a higher one. */
const MINOR_PEAK_WEIGHT = 0.4;

/** Makes one point with an `importanceScore` of 100 worth eight with 50. */
const IMPORTANCE_EXPONENT = 3;

const MAX_VIA_POINT_COUNT = 3;

function scorePoint({ type, importanceScore }: Point): number {
    const isMinorPeak = type === 'peak' && importanceScore < MIN_LANDMARK_IMPORTANCE_SCORE;
    const weight = isMinorPeak ? MINOR_PEAK_WEIGHT : WEIGHTS_BY_TYPE[type];
    return weight * (importanceScore / 100) ** IMPORTANCE_EXPONENT;
}

/** Iterates in order of descending score. */
export const getHighlightsByPointId = memoizeByObject((network: TrailNetwork) => {
    const highlights = network.points
        .filter((point) => WEIGHTS_BY_TYPE[point.type] > 0 && isTrailPoint(network, point.id))
        .map((point): Highlight => ({ point, score: scorePoint(point) }));
    const sortedHighlights = sort(highlights, ({ score }) => -score);
    return new Map(sortedHighlights.map((highlight) => [highlight.point.id, highlight]));
});

/** Returns each highlight on `path` once, in walking order, apart from the start of the path. */
export function listHighlights(network: TrailNetwork, path: readonly Traversal[]): Highlight[] {
    const highlightsByPointId = getHighlightsByPointId(network);
    const highlights = new Set<Highlight>();
    for (const { toPointId } of path) {
        const highlight = highlightsByPointId.get(toPointId);
        if (highlight && toPointId !== path[0].fromPointId) {
            highlights.add(highlight);
        }
    }
    return [...highlights];
}

/** Returns the best-known highlights on `path` other than `destination`, in walking order. */
export function listViaPoints(
    network: TrailNetwork,
    path: readonly Traversal[],
    destination: Point,
): Point[] {
    const highlights = listHighlights(network, path).filter(
        ({ point }) =>
            point !== destination && point.importanceScore >= MIN_LANDMARK_IMPORTANCE_SCORE,
    );
    const bestHighlights = sort(highlights, ({ score }) => -score).slice(0, MAX_VIA_POINT_COUNT);
    return highlights
        .filter((highlight) => bestHighlights.includes(highlight))
        .map(({ point }) => point);
}
