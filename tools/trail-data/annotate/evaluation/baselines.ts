import { median, rollup, sum } from 'd3-array';

import { estimateWalkingTimeMin } from '../../../../src/domain/network/walkingTime';
import { type DirectedSegment, getSegmentKey } from '../segmentGraph';
import { computeSegmentProfile } from '../times/effort';
import { computeFallbackTimeMin, type PathTotals } from '../times/fallbackTime';
import type { Observation } from '../times/matchPublishedTimes';

/** Returns minutes. */
export type PathPredictor = (path: readonly DirectedSegment[]) => number;

function computePathTotals(path: readonly DirectedSegment[]): PathTotals {
    const profile = path.flatMap(computeSegmentProfile);
    return {
        distanceM: sum(profile, ({ lengthM }) => lengthM),
        ascentM: sum(profile, ({ lengthM, slope }) => lengthM * Math.max(0, slope)),
        descentM: sum(profile, ({ lengthM, slope }) => lengthM * Math.max(0, -slope)),
    };
}

export function predictFallbackMin(path: readonly DirectedSegment[]): number {
    return computeFallbackTimeMin(computePathTotals(path));
}

/** 4 km/h, 300 m/h up and 500 m/h down: the longer of the two times plus half of the shorter. */
export function predictDin33466Min(path: readonly DirectedSegment[]): number {
    const { distanceM, ascentM, descentM } = computePathTotals(path);
    const timesH = [distanceM / 4000, ascentM / 300 + descentM / 500];
    return 60 * (Math.max(...timesH) + Math.min(...timesH) / 2);
}

export function predictToblerMin(path: readonly DirectedSegment[]): number {
    return sum(path.flatMap(computeSegmentProfile), ({ lengthM, slope }) => {
        const speedMPerH = 6000 * Math.exp(-3.5 * Math.abs(slope + 0.05));
        return (60 * lengthM) / speedMPerH;
    });
}

function computeFormulaMin(path: readonly DirectedSegment[]): number {
    const { distanceM, ascentM, descentM } = computePathTotals(path);
    return estimateWalkingTimeMin(distanceM, ascentM, descentM);
}

/** Divides each time in proportion to the fallback formula, and takes each segment's median. */
export function fitPlainMedian(observations: readonly Observation[]): PathPredictor {
    const samples = observations.flatMap(({ path, timeMin }) => {
        const factor = timeMin / computeFormulaMin(path);
        return path.map((segment) => ({ key: getSegmentKey(segment), factor }));
    });
    const factorsByKey = rollup(
        samples,
        (segmentSamples) => median(segmentSamples, (sample) => sample.factor),
        (sample) => sample.key,
    );
    return (path) =>
        sum(
            path,
            (segment) =>
                computeFormulaMin([segment]) * (factorsByKey.get(getSegmentKey(segment)) ?? 1),
        );
}
