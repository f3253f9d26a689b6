import { greatest, groups, sum } from 'd3-array';

import { MARK_COLORS, type SeasonalClosure, type Section } from '../../../src/domain/network/types';
import type { GraphEdge } from '../graph/trailGraph';
import type { WayAttributes } from '../sources/trailWays';

/** A shorter closed piece on an otherwise open section is a tag that overshoots a junction. */
const MIN_CLOSED_LENGTH_M = 100;

export function sumLengthM(
    edges: readonly GraphEdge[],
    isCounted: (way: WayAttributes) => boolean = () => true,
): number {
    return sum(edges, (edge) => (isCounted(edge.way) ? edge.lengthM : 0));
}

/** Returns the markings that cover at least half of `edges`, in the order of `MARK_COLORS`. */
export function findMarkColors(
    edges: readonly GraphEdge[],
): Pick<Section, 'markColor' | 'extraMarkColors'> {
    const halfLengthM = sumLengthM(edges) / 2;
    const [markColor, ...extraMarkColors] = MARK_COLORS.filter(
        (color) => sumLengthM(edges, (way) => way.colors.includes(color)) >= halfLengthM,
    );
    return {
        markColor: markColor ?? 'none',
        extraMarkColors: extraMarkColors.length > 0 ? extraMarkColors : undefined,
    };
}

/** Returns the period that covers most of the closed part of `edges`. */
export function findMappedClosure(edges: readonly GraphEdge[]): SeasonalClosure | undefined {
    const closedEdges = edges.filter((edge) => edge.way.closure);
    if (sumLengthM(closedEdges) < Math.min(MIN_CLOSED_LENGTH_M, sumLengthM(edges) / 2)) {
        return undefined;
    }
    const periods = groups(closedEdges, (edge) => JSON.stringify(edge.way.closure));
    return greatest(periods, ([, periodEdges]) => sumLengthM(periodEdges))?.[1][0].way.closure;
}

export function findAllowedDirection(edges: readonly GraphEdge[]): 'both' | 'forward' | 'backward' {
    const oneWayEdges = edges.filter((edge) => edge.way.isOneWay);
    if (oneWayEdges.length === 0) {
        return 'both';
    }
    const [{ isAlongWay }] = oneWayEdges;
    const opposedEdge = oneWayEdges.find((edge) => edge.isAlongWay !== isAlongWay);
    if (opposedEdge) {
        const { lat, lon } = opposedEdge.from;
        throw new Error(`One-way ways of one section oppose each other at ${lat},${lon}`);
    }
    return isAlongWay ? 'forward' : 'backward';
}
