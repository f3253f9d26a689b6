import { loadBundledNetwork } from '../../../../src/domain/network/bundledNetwork';
import { readAnnotationTables } from '../tables';
import { matchPublishedTimes } from '../times/matchPublishedTimes';
import { computePublishedFraction } from './coverage';
import {
    COVERAGES,
    crossValidate,
    METHODS,
    type Prediction,
    summarizeErrors,
} from './crossValidate';

function formatPercent(fraction: number): string {
    return `${(100 * fraction).toFixed(1)}%`;
}

function printErrors(title: string, predictions: readonly Prediction[]): void {
    console.log(`\n${title}: ${predictions.length} times`);
    const rows = METHODS.map((method) => {
        const summary = summarizeErrors(predictions, method);
        const columns = {
            'median error': formatPercent(summary.medianAbsoluteError),
            'median bias': formatPercent(summary.medianSignedError),
            'over 20% too short': formatPercent(summary.tooShortFraction),
        };
        return [method, columns];
    });
    console.table(Object.fromEntries(rows));
}

const { sections } = loadBundledNetwork();
const { publishedTimes, timeSources } = readAnnotationTables();
const matchedTimes = matchPublishedTimes(sections, publishedTimes, timeSources);

for (const minElevationM of [0, 1500]) {
    const percent = formatPercent(computePublishedFraction(matchedTimes, minElevationM));
    console.log(`Directed length above ${minElevationM} m that a source covers: ${percent}`);
}

const predictions = crossValidate(matchedTimes.observations);
for (const coverage of COVERAGES) {
    printErrors(
        `Coverage by other publishers: ${coverage}`,
        predictions.filter((prediction) => prediction.coverage === coverage),
    );
}
