import { createNetwork, createSection } from '../../../test/fixtures/network';
import { computeTestRoute, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import type { Section } from '../network/types';
import { getRouteWarnings } from './routeWarnings';

function getWarnings(sections: Section[], tripDate: string, pointIds = ['A', 'B']) {
    return getRouteWarnings(
        computeTestRoute(createNetwork(sections), pointIds, { tripDate }),
        tripDate,
    );
}

function createClimb(summitElevationM: number) {
    return createSection('A', 'B', {
        geometry: [
            [49.2, 20, 1000],
            [49.21, 20, summitElevationM],
        ],
    });
}

describe('getRouteWarnings', () => {
    const seasonalSections = [
        createSection('A', 'hut', { seasonalClosure: { from: '12-01', to: '05-15' } }),
        createSection('hut', 'B', { seasonalClosure: WINTER_CLOSURE }),
    ];

    it('names the steps of difficulty 4 and above', () => {
        const sections = [
            createSection('A', 'hut', { difficulty: 3 }),
            createSection('hut', 'pass', { difficulty: 4 }),
            createSection('pass', 'B', { difficulty: 5 }),
        ];
        expect(getWarnings(sections, '2027-07-15')).toMatchObject([
            { kind: 'difficult', steps: [{ section: sections[1] }, { section: sections[2] }] },
        ]);
    });

    it('names a section once when the route returns over it', () => {
        const sections = [createSection('A', 'B', { difficulty: 4 })];
        expect(getWarnings(sections, '2027-07-15', ['A', 'B', 'A'])).toMatchObject([
            { steps: [{ fromPointId: 'A' }] },
        ]);
    });

    it('names closed steps and the first date on which all are open', () => {
        expect(getWarnings(seasonalSections, '2027-01-08')).toMatchObject([
            {
                kind: 'closed',
                steps: [{ toPointId: 'hut' }, { toPointId: 'B' }],
                firstOpenDate: '2027-06-01',
            },
        ]);
    });

    it('has no closure warning for a trip outside the closure', () => {
        expect(getWarnings(seasonalSections, '2027-07-15')).toEqual([]);
    });

    it('warns of winter conditions above 1500 m', () => {
        expect(getWarnings([createClimb(1501)], '2027-01-08')).toEqual([{ kind: 'winter' }]);
    });

    it.each([
        [1500, '2027-01-08'],
        [2499, '2027-06-01'],
    ])('has no winter warning at %i m on %s', (elevationM, tripDate) => {
        expect(getWarnings([createClimb(elevationM)], tripDate)).toEqual([]);
    });
});
