import { max, min, sum } from 'd3-array';

import { memoizeByObject } from '../memoizeByObject';
import { sumDistanceM, type Traversal } from '../network/traversal';
import type { Section } from '../network/types';
import type { RouteTotals } from './types';

const getElevationRange = memoizeByObject((section: Section) => {
    const elevationsM = section.geometry.map((vertex) => vertex[2]);
    return { minM: Math.min(...elevationsM), maxM: Math.max(...elevationsM) };
});

/** With no steps, every figure is 0 and the difficulty is 1. */
export function computeRouteTotals(steps: readonly Traversal[]): RouteTotals {
    const elevationRanges = steps.map((step) => getElevationRange(step.section));
    const minElevationM = min(elevationRanges, (range) => range.minM) ?? 0;
    const maxElevationM = max(elevationRanges, (range) => range.maxM) ?? 0;
    return {
        timeMin: sum(steps, (step) => step.timeMin),
        isTimeEstimated: steps.some((step) => step.isTimeEstimated),
        distanceM: sumDistanceM(steps),
        ascentM: sum(steps, (step) => step.ascentM),
        descentM: sum(steps, (step) => step.descentM),
        minElevationM,
        maxElevationM,
        altitudeDifferenceM: maxElevationM - minElevationM,
        difficulty: max(steps, (step) => step.section.difficulty) ?? 1,
    };
}
