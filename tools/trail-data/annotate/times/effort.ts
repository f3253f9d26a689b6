import type { DirectedSegment } from '../segmentGraph';
import { computeSlopeProfile, type SlopeInterval } from '../slopeProfile';

const LEVEL_MIN_PER_M = 0.015;
const ASCENT_MIN_PER_M = 0.07;
const STEEP_SLOPE = 0.12;
const STEEP_ASCENT_MIN_PER_M = 0.05;
const STEEP_DESCENT_MIN_PER_M = 0.09;

/** Returns the slopes in the walking direction. */
export function computeSegmentProfile({ segment, isForward }: DirectedSegment): SlopeInterval[] {
    const { section, start, end } = segment;
    return computeSlopeProfile(section.geometry, start.offsetM, end.offsetM).map(
        ({ lengthM, slope }) => ({ lengthM, slope: isForward ? slope : -slope }),
    );
}

/** Returns the walking time from length and slope alone, which the pace model then scales. */
export function computeEffortMin({ lengthM, slope }: SlopeInterval): number {
    return (
        lengthM *
        (LEVEL_MIN_PER_M +
            ASCENT_MIN_PER_M * Math.max(0, slope) +
            STEEP_ASCENT_MIN_PER_M * Math.max(0, slope - STEEP_SLOPE) +
            STEEP_DESCENT_MIN_PER_M * Math.max(0, -slope - STEEP_SLOPE))
    );
}
