import { bisectRight, rollup, sum } from 'd3-array';

import { type DirectedSegment, getDirectedKey } from '../segmentGraph';
import { computeEffortMin, computeSegmentProfile } from './effort';

const SLOPE_CLASS_LIMITS = [-0.35, -0.22, -0.12, -0.04, 0.04, 0.12, 0.22, 0.35];

/** Prior standard deviation of each effect, as the natural logarithm of a time factor. */
export const PRIOR_DEVIATION = {
    slope: 0.15,
    difficulty: 0.3,
    section: 0.08,
    segment: 0.08,
    direction: 0.05,
    publisher: 0.05,
};

/** Values are scaled by the prior deviation, so every coefficient has a unit normal prior. */
export type Feature = [name: string, value: number];

export interface SegmentFeatures {
    effortMin: number;
    features: Feature[];
}

export function computeSegmentFeatures(directedSegment: DirectedSegment): SegmentFeatures {
    const { segment, isForward } = directedSegment;
    const { section } = segment;
    const profile = computeSegmentProfile(directedSegment);
    const effortMin = sum(profile, computeEffortMin);
    const slopeFeatures = rollup(
        profile,
        (intervals) => (PRIOR_DEVIATION.slope * sum(intervals, computeEffortMin)) / effortMin,
        ({ slope }) => `slope:${bisectRight(SLOPE_CLASS_LIMITS, slope)}`,
    );
    return {
        effortMin,
        features: [
            ...slopeFeatures,
            [`difficulty:${section.difficulty}`, PRIOR_DEVIATION.difficulty],
            [`section:${section.id}`, PRIOR_DEVIATION.section],
            [`segment:${segment.id}`, PRIOR_DEVIATION.segment],
            [`direction:${getDirectedKey(section.id, isForward)}`, PRIOR_DEVIATION.direction],
        ],
    };
}

export function createPublisherFeature(publisher: string): Feature {
    return [`publisher:${publisher}`, PRIOR_DEVIATION.publisher];
}
