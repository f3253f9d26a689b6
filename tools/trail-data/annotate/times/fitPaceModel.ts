import { sum } from 'd3-array';

import type { DirectedSegment } from '../segmentGraph';
import type { Observation } from './matchPublishedTimes';
import {
    computeSegmentFeatures,
    createPublisherFeature,
    type PaceFeature,
    type SegmentFeatures,
} from './paceFeatures';
import { evaluateEquation, solveRidgeRegression, type SparseEquation } from './ridgeRegression';

const ITERATION_COUNT = 8;
const RELATIVE_NOISE_BY_KIND = { signpost: 0.05, guide: 0.08, secondary: 0.11 };
/** Most sources round to 5 minutes. */
const ROUNDING_NOISE_MIN = 2.5;
/** Of the Student's t error distribution. A lower value discounts outliers more. */
const DEGREES_OF_FREEDOM = 4;
/** A time that is too short is worse for a hiker than one that is too long. */
const SAFETY_FACTOR = 1.04;

/** Returns unrounded minutes. */
export type PaceModel = (directedSegment: DirectedSegment) => number;

interface ModelParameters {
    columnsByName: Map<string, number>;
    coefficients: Float64Array;
}

interface Sample {
    observation: Observation;
    segments: SegmentFeatures[];
}

function createSample(observation: Observation): Sample {
    const publisherFeature = createPublisherFeature(observation.source.publisher);
    const segments = observation.path.map(computeSegmentFeatures).map((segment) => ({
        ...segment,
        features: [...segment.features, publisherFeature],
    }));
    return { observation, segments };
}

function getEffect(
    [name, value]: PaceFeature,
    { columnsByName, coefficients }: ModelParameters,
): number {
    const column = columnsByName.get(name);
    return column === undefined ? 0 : value * coefficients[column];
}

function predictTimeMin(
    { effortMin, features }: SegmentFeatures,
    parameters: ModelParameters,
): number {
    return effortMin * Math.exp(sum(features, (feature) => getEffect(feature, parameters)));
}

function computeWeight({ source, timeMin }: Observation, logError: number): number {
    const variance = RELATIVE_NOISE_BY_KIND[source.kind] ** 2 + (ROUNDING_NOISE_MIN / timeMin) ** 2;
    return (DEGREES_OF_FREEDOM + 1) / (DEGREES_OF_FREEDOM * variance + logError ** 2);
}

/** Returns the first-order expansion of the logarithm of the sample's time around `parameters`. */
function linearizeSample(
    { observation, segments }: Sample,
    parameters: ModelParameters,
): SparseEquation {
    const timesMin = segments.map((segment) => predictTimeMin(segment, parameters));
    const totalMin = sum(timesMin);
    const gradient = new Map<string, number>();
    segments.forEach(({ features }, index) => {
        for (const [name, value] of features) {
            gradient.set(name, (gradient.get(name) ?? 0) + (value * timesMin[index]) / totalMin);
        }
    });
    const terms = {
        columns: [...gradient.keys()].flatMap((name) => parameters.columnsByName.get(name) ?? []),
        values: [...gradient.values()],
    };
    const logError = Math.log(observation.timeMin / totalMin);
    return {
        ...terms,
        target: evaluateEquation(terms, parameters.coefficients) + logError,
        weight: computeWeight(observation, logError),
    };
}

/**
 * Fits `time = effort * exp(sum of effects)` to all observations at once, by iteratively reweighted
 * Gauss-Newton steps. The returned model omits the publisher effect, which removes source bias.
 */
export function fitPaceModel(observations: readonly Observation[]): PaceModel {
    const samples = observations.map(createSample);
    const names = new Set(
        samples
            .flatMap((sample) => sample.segments)
            .flatMap((segment) => segment.features.map(([name]) => name)),
    );
    const parameters: ModelParameters = {
        columnsByName: new Map([...names].map((name, column) => [name, column])),
        coefficients: new Float64Array(names.size),
    };
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
        const equations = samples.map((sample) => linearizeSample(sample, parameters));
        parameters.coefficients = solveRidgeRegression(equations, names.size);
    }
    return (directedSegment) =>
        SAFETY_FACTOR * predictTimeMin(computeSegmentFeatures(directedSegment), parameters);
}
