import { sum } from 'd3-array';

import { createBothTraversals, isTraversalAllowed, sumDistanceM } from './traversal';
import type { TrailNetwork } from './types';

export interface NetworkStatistics {
    pointCount: number;
    sectionCount: number;
    distanceM: number;
    /** The share of the length of all allowed directions whose time is published. Rounded down. */
    publishedTimePercent: number;
}

export function computeNetworkStatistics(network: TrailNetwork): NetworkStatistics {
    const { points, sections } = network;
    const traversals = sections.flatMap(createBothTraversals).filter(isTraversalAllowed);
    const publishedTraversals = traversals.filter((traversal) => !traversal.isTimeEstimated);
    const publishedRatio = sumDistanceM(publishedTraversals) / sumDistanceM(traversals);
    return {
        pointCount: points.length,
        sectionCount: sections.length,
        distanceM: sum(sections, (section) => section.distanceM),
        publishedTimePercent: Math.floor(100 * publishedRatio),
    };
}
