import { sort } from 'd3-array';

import { memoizeByObject } from '../memoizeByObject';
import { getPoint } from '../network/lookup';
import { isTrailPoint } from '../network/traversal';
import type { Point, TrailNetwork } from '../network/types';
import { isInSearchMode, type SearchMode } from './searchMode';

export const NOTABLE_POINT_COUNT = 6;

export interface PointSuggestions {
    recentPoints: Point[];
    /** The most important trail points that are not in `recentPoints`. */
    notablePoints: Point[];
}

const listTrailPointsByImportance = memoizeByObject((network: TrailNetwork) =>
    sort(
        network.points.filter((point) => isTrailPoint(network, point.id)),
        (point) => -point.importanceScore,
    ),
);

/** Returns the points of `searchMode` to offer while the query is blank. */
export function suggestPoints(
    network: TrailNetwork,
    recentPointIds: readonly string[],
    searchMode: SearchMode,
): PointSuggestions {
    return {
        recentPoints: recentPointIds
            .map((pointId) => getPoint(network, pointId))
            .filter((point) => isInSearchMode(point, searchMode)),
        notablePoints: listTrailPointsByImportance(network)
            .filter((point) => isInSearchMode(point, searchMode))
            .filter((point) => !recentPointIds.includes(point.id))
            .slice(0, NOTABLE_POINT_COUNT),
    };
}
