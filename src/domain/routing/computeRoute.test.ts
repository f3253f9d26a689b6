import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import { computeTestRoute, JULY_OPTIONS } from '../../../test/fixtures/routing';
import { computeRoute } from './computeRoute';

const network = createNetwork(
    [
        createSection('A', 'B', {
            distanceM: 3040,
            timeForwardMin: 120,
            timeBackwardMin: 80,
            ascentM: 700,
            descentM: 100,
            difficulty: 3,
            geometry: [
                [49.2, 20, 1000],
                [49.21, 20, 1700],
                [49.22, 20, 1600],
            ],
        }),
        createSection('C', 'B', {
            distanceM: 540,
            timeBackwardMin: 5,
            timeBackwardSource: 'estimated',
            ascentM: 50,
            geometry: [
                [49.225, 20, 1550],
                [49.22, 20, 1600],
            ],
        }),
        createSection('C', 'D', { timeForwardMin: 5 }),
    ],
    [createPoint('offTrail')],
);

describe('computeRoute', () => {
    it.each([
        [['A', 'B'], 120],
        [['B', 'A'], 80],
        [['A', 'B', 'A'], 200],
    ])('sums the directional times of %j', (pointIds, expectedTimeMin) => {
        expect(computeTestRoute(network, pointIds).totals.timeMin).toBe(expectedTimeMin);
    });

    it('swaps ascent and descent for a backward section', () => {
        expect(computeTestRoute(network, ['B', 'A']).totals).toMatchObject({
            ascentM: 100,
            descentM: 700,
        });
    });

    it('computes the totals over all steps', () => {
        expect(computeTestRoute(network, ['A', 'C']).totals).toEqual({
            timeMin: 125,
            isTimeEstimated: true,
            distanceM: 3580,
            ascentM: 700,
            descentM: 150,
            minElevationM: 1000,
            maxElevationM: 1700,
            altitudeDifferenceM: 700,
            difficulty: 3,
        });
    });

    it('marks the time as estimated only in the direction that is', () => {
        expect(computeTestRoute(network, ['C', 'A']).totals.isTimeEstimated).toBe(false);
    });

    it('lists the sections and directions of each leg', () => {
        expect(computeTestRoute(network, ['A', 'C', 'B']).legs).toEqual([
            {
                fromPointId: 'A',
                toPointId: 'C',
                sectionIds: ['A-B', 'C-B'],
                direction: [true, false],
            },
            { fromPointId: 'C', toPointId: 'B', sectionIds: ['C-B'], direction: [true] },
        ]);
    });

    it('accumulates the start of each step across legs', () => {
        expect(computeTestRoute(network, ['A', 'C', 'B']).steps).toMatchObject([
            { legIndex: 0, startDistanceM: 0, startTimeMin: 0 },
            { legIndex: 0, startDistanceM: 3040, startTimeMin: 120 },
            { legIndex: 1, startDistanceM: 3580, startTimeMin: 125 },
        ]);
    });

    it('totals the step times after each is scaled by the pace and rounded', () => {
        const { steps, totals } = computeTestRoute(network, ['B', 'D'], { pacePercent: 130 });
        expect(steps.map((step) => step.timeMin)).toEqual([7, 7]);
        expect(totals.timeMin).toBe(14);
    });

    it.each([[[]], [['A']], [['A', 'A']]])('returns no steps for %j', (pointIds) => {
        expect(computeTestRoute(network, pointIds)).toMatchObject({
            steps: [],
            totals: { timeMin: 0, distanceM: 0, altitudeDifferenceM: 0, difficulty: 1 },
        });
    });

    it.each(['offTrail', 'unknown'])('fails at the leg to the %s point', (pointId) => {
        expect(computeRoute(network, ['A', 'B', pointId, 'C'], JULY_OPTIONS)).toEqual({
            status: 'failed',
            failure: { fromPointId: 'B', toPointId: pointId, blockingConstraints: [] },
        });
    });
});
