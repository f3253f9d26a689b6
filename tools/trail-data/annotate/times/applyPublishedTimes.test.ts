import { range, sum } from 'd3-array';

import { createSourceRows, createTimeRow, createTrail } from '../../../../test/fixtures/annotation';
import { applyPublishedTimes } from './applyPublishedTimes';

function applyRows(sections, rows) {
    return applyPublishedTimes(sections, rows, createSourceRows(rows));
}

function createLevelTrail(sectionCount, sectionLengthM) {
    return createTrail(...range(sectionCount + 1).map((index) => [index * sectionLengthM, 1000]));
}

function computeRelativeError(actual, expected) {
    return Math.abs(actual / expected - 1);
}

describe('applyPublishedTimes', () => {
    it('follows the published time of each direction', () => {
        const trail = createTrail([0, 1000], [3000, 1500]);

        const [section] = applyRows(trail, [createTimeRow('guide', [0, 3000], 100, 70)]);

        expect(computeRelativeError(section.timeForwardMin, 100)).toBeLessThan(0.08);
        expect(computeRelativeError(section.timeBackwardMin, 70)).toBeLessThan(0.08);
    });

    it('gives the same result for a row written from the other end', () => {
        const trail = createTrail([0, 1000], [3000, 1500]);

        expect(applyRows(trail, [createTimeRow('guide', [3000, 0], 70, 100)])).toEqual(
            applyRows(trail, [createTimeRow('guide', [0, 3000], 100, 70)]),
        );
    });

    it('divides a time by effort, not by length', () => {
        const trail = createTrail([0, 1000], [1000, 1000], [2000, 1300]);

        const [level, steep] = applyRows(trail, [createTimeRow('guide', [0, 2000], 60)]);

        expect(steep.timeForwardMin).toBeGreaterThan(2 * level.timeForwardMin);
    });

    it('extends a row that ends mid-section to the whole section', () => {
        const trail = createLevelTrail(1, 4000);

        const [section] = applyRows(trail, [createTimeRow('guide', [0, 3000], 60)]);

        expect(computeRelativeError(section.timeForwardMin, 80)).toBeLessThan(0.08);
    });

    it('discounts an outlier', () => {
        const rows = [60, 60, 120].map((timeMin, index) =>
            createTimeRow(`guide-${index}`, [0, 4000], timeMin),
        );

        const [section] = applyRows(createLevelTrail(1, 4000), rows);

        expect(section.timeForwardMin).toBeLessThan(68);
    });

    it('removes the bias of a slow publisher where it is the only source', () => {
        const createRows = (source, sectionCount, timeMin) =>
            range(sectionCount).map((index) =>
                createTimeRow(source, [index * 4000, (index + 1) * 4000], timeMin),
            );
        const rows = [
            ...createRows('slow', 6, 75),
            ...['first', 'second', 'third'].flatMap((source) => createRows(source, 5, 60)),
        ];

        const sections = applyRows(createLevelTrail(6, 4000), rows);

        expect(sections[5].timeForwardMin).toBeLessThan(70);
    });

    it('weights a signpost above a secondary source', () => {
        const trail = createLevelTrail(1, 4000);
        const rows = [createTimeRow('fast', [0, 4000], 60), createTimeRow('slow', [0, 4000], 80)];
        const computeTimeMin = (kinds) => {
            const sources = createSourceRows(rows).map((row, index) => ({
                ...row,
                kind: kinds[index],
            }));
            return applyPublishedTimes(trail, rows, sources)[0].timeForwardMin;
        };

        expect(computeTimeMin(['secondary', 'signpost'])).toBeGreaterThan(
            computeTimeMin(['signpost', 'secondary']),
        );
    });

    it('rounds a published time to the minute, not to 5 minutes', () => {
        const rows = [createTimeRow('guide', [0, 4000], 60)];

        const sections = applyRows(createLevelTrail(20, 200), rows);

        expect(sum(sections, (section) => section.timeForwardMin)).toBe(60);
    });

    it('uses the fallback formula for a section that no row covers', () => {
        const trail = createTrail([0, 1000], [1000, 1000], [3000, 1300]);

        const [, uncovered] = applyRows(trail, [createTimeRow('guide', [0, 1000], 15, 15)]);

        expect(uncovered).toMatchObject({
            timeForwardMin: 55,
            timeBackwardMin: 40,
            timeForwardSource: 'estimated',
            timeBackwardSource: 'estimated',
        });
    });

    it('gives a very short section 1 minute', () => {
        const [section] = applyRows(createLevelTrail(1, 20), []);

        expect(section.timeForwardMin).toBe(1);
    });
});
