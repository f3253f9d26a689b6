import { bisectRight, rollup, sum } from 'd3-array';

import { type DirectedSegment, getDirectedKey } from '../segmentGraph';
import type { SlopeInterval } from '../slopeProfile';
import { computeEffortMin, computeSegmentProfile } from './effort';

const SLOPE_CLASS_LIMITS = [-0.35, -0.22, -0.12, -0.04, 0.04, 0.12, 0.22, 0.35];
const UPHILL_SLOPE_SCALE = 0.1;

/** Prior standard deviation of each effect, as the natural logarithm of a time factor. */
const PRIOR_DEVIATION = {
    slope: 0.15,
    difficulty: 0.3,
    difficultyUphill: 0.1,
    localOnPath: 0.08,
    localOnRock: 0.16,
    direction: 0.05,
    publisher: 0.05,
};

/** Values are scaled by the prior deviation, so every coefficient has a unit normal prior. */
export type PaceFeature = [name: string, value: number];

export interface SegmentFeatures {
    effortMin: number;
    features: PaceFeature[];
}

/** Returns the effort times a factor from -1 for a clear descent to 1 for a clear ascent. */
function computeSignedEffortMin(interval: SlopeInterval): number {
    return computeEffortMin(interval) * Math.tanh(interval.slope / UPHILL_SLOPE_SCALE);
}

export function computeSegmentFeatures(directedSegment: DirectedSegment): SegmentFeatures {
    const { segment, isForward } = directedSegment;
    const { id, difficulty } = segment.section;
    const profile = computeSegmentProfile(directedSegment);
    const effortMin = sum(profile, computeEffortMin);
    const uphillFactor = sum(profile, computeSignedEffortMin) / effortMin;
    const slopeFeatures = rollup(
        profile,
        (intervals) => (PRIOR_DEVIATION.slope * sum(intervals, computeEffortMin)) / effortMin,
        ({ slope }) => `slope:${bisectRight(SLOPE_CLASS_LIMITS, slope)}`,
    );
    // Length and slope explain less of the time on chains and scrambles.
    const localDeviation =
        difficulty >= 4 ? PRIOR_DEVIATION.localOnRock : PRIOR_DEVIATION.localOnPath;
    return {
        effortMin,
        features: [
            ...slopeFeatures,
            [`difficulty:${difficulty}`, PRIOR_DEVIATION.difficulty],
            [`difficultyUphill:${difficulty}`, PRIOR_DEVIATION.difficultyUphill * uphillFactor],
            [`section:${id}`, localDeviation],
            [`segment:${segment.id}`, localDeviation],
            [`direction:${getDirectedKey(id, isForward)}`, PRIOR_DEVIATION.direction],
        ],
    };
}

export function createPublisherFeature(publisher: string): PaceFeature {
    return [`publisher:${publisher}`, PRIOR_DEVIATION.publisher];
}
