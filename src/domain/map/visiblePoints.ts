import { bisector } from 'd3-array';

import { isWithinBounds, type GeoBounds } from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import type { Point, TrailNetwork } from '../network/types';

/** From `minZoom` on, points with an `importanceScore` of `minScore` or more can be shown. */
interface DetailLevel {
    minZoom: number;
    minScore: number;
}

const OVERVIEW_LEVEL: DetailLevel = { minZoom: 0, minScore: 90 };
const DETAIL_LEVELS: DetailLevel[] = [
    { minZoom: 15, minScore: 0 },
    { minZoom: 14, minScore: 15 },
    { minZoom: 13, minScore: 22 },
    { minZoom: 12, minScore: 27 },
    { minZoom: 11.25, minScore: 55 },
    { minZoom: 10.75, minScore: 80 },
    { minZoom: 10, minScore: 88 },
];

const MIN_MAJOR_POINT_SCORE = 80;

const lonBisector = bisector((point: Point) => point.lon);

const getPointsFromWestToEast = memoizeByObject((network: TrailNetwork) =>
    memoizeByObject((level: DetailLevel) =>
        network.points
            .filter((point) => point.importanceScore >= level.minScore)
            .sort((first, second) => first.lon - second.lon),
    ),
);

/** Returns the points within `bounds` that are important enough for `zoom`, highest score first. */
export function findCandidatePoints(
    network: TrailNetwork,
    bounds: GeoBounds,
    zoom: number,
): Point[] {
    const level = DETAIL_LEVELS.find(({ minZoom }) => zoom >= minZoom) ?? OVERVIEW_LEVEL;
    const points = getPointsFromWestToEast(network)(level);
    return points
        .slice(lonBisector.left(points, bounds.west), lonBisector.right(points, bounds.east))
        .filter((point) => isWithinBounds(point, bounds))
        .sort((first, second) => second.importanceScore - first.importanceScore);
}

export function isMajorPoint(point: Point): boolean {
    return point.importanceScore >= MIN_MAJOR_POINT_SCORE;
}
