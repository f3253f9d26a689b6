import { groups, mean, median, sum } from 'd3-array';

import {
    type DirectedSegment,
    getSegmentKey,
    measurePathLengthM,
    reversePath,
} from '../segmentGraph';
import { fitPaceModel } from '../times/fitPaceModel';
import type { Observation } from '../times/matchPublishedTimes';
import {
    fitPlainMedian,
    predictDin33466Min,
    predictFallbackMin,
    predictToblerMin,
} from './baselines';

const MIN_TEST_TIME_MIN = 30;
const MIN_COVERED_FRACTION = 0.95;
const TOO_SHORT_ERROR = -0.2;

export const METHODS = ['pace model', 'plain median', 'fallback', 'DIN 33466', 'Tobler'] as const;
export type Method = (typeof METHODS)[number];

/** How the remaining publishers cover a held-out route. */
export const COVERAGES = ['same direction', 'opposite direction', 'partial or none'] as const;
type Coverage = (typeof COVERAGES)[number];

export interface Prediction {
    observation: Observation;
    coverage: Coverage;
    timesMin: Record<Method, number>;
}

export interface ErrorSummary {
    medianAbsoluteError: number;
    medianSignedError: number;
    tooShortFraction: number;
}

function classifyCoverage(path: readonly DirectedSegment[], coveredKeys: Set<string>): Coverage {
    const isCovered = (segment: DirectedSegment): boolean =>
        coveredKeys.has(getSegmentKey(segment));
    const toleranceM = (1 - MIN_COVERED_FRACTION) * measurePathLengthM(path);
    const uncovered = path.filter((segment) => !isCovered(segment));
    if (measurePathLengthM(uncovered) <= toleranceM) {
        return 'same direction';
    }
    const remainder = reversePath(uncovered).filter((segment) => !isCovered(segment));
    return measurePathLengthM(remainder) <= toleranceM ? 'opposite direction' : 'partial or none';
}

function predictHeldOut(
    training: readonly Observation[],
    heldOut: readonly Observation[],
): Prediction[] {
    const predictSegmentMin = fitPaceModel(training);
    const predictMedianMin = fitPlainMedian(training);
    const coveredKeys = new Set(training.flatMap(({ path }) => path.map(getSegmentKey)));
    return heldOut.map((observation) => ({
        observation,
        coverage: classifyCoverage(observation.path, coveredKeys),
        timesMin: {
            'pace model': sum(observation.path, predictSegmentMin),
            'plain median': predictMedianMin(observation.path),
            fallback: predictFallbackMin(observation.path),
            'DIN 33466': predictDin33466Min(observation.path),
            Tobler: predictToblerMin(observation.path),
        },
    }));
}

/** Predicts each publisher's times of `MIN_TEST_TIME_MIN` or more from all other publishers. */
export function crossValidate(observations: readonly Observation[]): Prediction[] {
    const testObservations = observations.filter(({ timeMin }) => timeMin >= MIN_TEST_TIME_MIN);
    return groups(testObservations, ({ source }) => source.publisher).flatMap(
        ([publisher, heldOut]) =>
            predictHeldOut(
                observations.filter(({ source }) => source.publisher !== publisher),
                heldOut,
            ),
    );
}

export function summarizeErrors(predictions: readonly Prediction[], method: Method): ErrorSummary {
    const errors = predictions.map(
        ({ observation, timesMin }) => timesMin[method] / observation.timeMin - 1,
    );
    return {
        medianAbsoluteError: median(errors, Math.abs) ?? NaN,
        medianSignedError: median(errors) ?? NaN,
        tooShortFraction: mean(errors, (error) => Number(error < TOO_SHORT_ERROR)) ?? NaN,
    };
}
