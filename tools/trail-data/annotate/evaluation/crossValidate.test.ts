import { createSourceRows, createTimeRow, createTrail } from '../../../../test/fixtures/annotation';
import { matchPublishedTimes } from '../times/matchPublishedTimes';
import { crossValidate, summarizeErrors } from './crossValidate';

function predictRows(...rows) {
    const trail = createTrail([0, 1000], [4000, 1600], [8000, 1600]);
    return crossValidate(matchPublishedTimes(trail, rows, createSourceRows(rows)).observations);
}

const ascentRow = createTimeRow('first', [0, 4000], 120);

describe('crossValidate', () => {
    it('predicts a time without using it', () => {
        const [plausible] = predictRows(createTimeRow('second', [0, 4000], 125), ascentRow);
        const [implausible] = predictRows(createTimeRow('second', [0, 4000], 500), ascentRow);

        expect(implausible.timesMin).toEqual(plausible.timesMin);
    });

    it.each([
        ['same direction', [0, 4000]],
        ['opposite direction', [4000, 0]],
        ['partial or none', [2000, 8000]],
    ])('classifies the coverage "%s"', (expected, otherRangeM) => {
        const [prediction] = predictRows(ascentRow, createTimeRow('second', otherRangeM, 100));

        expect(prediction.coverage).toBe(expected);
    });

    it('computes each formula for 4 km with 600 m of ascent', () => {
        expect(predictRows(ascentRow)[0].timesMin).toMatchObject({
            fallback: 110,
            'DIN 33466': expect.closeTo(150),
            Tobler: expect.closeTo(40 * Math.exp(0.7)),
        });
    });
});

describe('summarizeErrors', () => {
    it('measures errors relative to the held-out time', () => {
        const predictions = predictRows(ascentRow, createTimeRow('second', [0, 4000], 240));

        expect(summarizeErrors(predictions, 'plain median')).toEqual({
            medianAbsoluteError: expect.closeTo(0.75),
            medianSignedError: expect.closeTo(0.25),
            tooShortFraction: 0.5,
        });
    });
});
