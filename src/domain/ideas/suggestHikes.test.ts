import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import { JANUARY_OPTIONS, JULY_OPTIONS, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { suggestHikes } from './suggestHikes';

const JANUARY = { tripDate: JANUARY_OPTIONS.tripDate };

function createClimb(toPointId, elevationM, overrides = {}) {
    const geometry = [
        [49.2, 20, 1000],
        [49.209, 20, elevationM],
    ];
    return createSection('start', toPointId, { geometry, ...overrides });
}

function createPeak(id, importanceScore = 80) {
    return createPoint(id, { type: 'peak', importanceScore });
}

/** Returns each suggestion as its visited points. A section takes 20 minutes by default. */
function listSuggestedPaths(sections, points, overrides = {}) {
    const request = {
        startPointId: 'start',
        maxTimeMin: 60,
        maxDifficulty: 3,
        tripDate: JULY_OPTIONS.tripDate,
        pacePercent: 100,
        ...overrides,
    };
    return suggestHikes(createNetwork(sections, points), request).map(({ route }) =>
        route.steps.map((step) => step.toPointId).join(' '),
    );
}

describe('suggestHikes', () => {
    const peaks = [createPeak('peak')];
    const triangle = [
        createSection('start', 'peak'),
        createSection('peak', 'pass'),
        createSection('pass', 'start'),
    ];

    it('prefers a loop to retracing when it adds little time', () => {
        const quickTimes = { timeForwardMin: 12, timeBackwardMin: 12 };
        const sections = [
            createSection('start', 'peak'),
            createSection('peak', 'pass', quickTimes),
            createSection('pass', 'start', quickTimes),
        ];
        expect(listSuggestedPaths(sections, peaks)).toEqual(['peak pass start']);
    });

    it('retraces when the loop takes half as long again', () => {
        expect(listSuggestedPaths(triangle, peaks)).toEqual(['peak start']);
    });

    it('returns by a loop when the way up is one-way', () => {
        const sections = [createSection('start', 'peak', { isOneWay: true }), ...triangle.slice(1)];
        expect(listSuggestedPaths(sections, peaks)).toEqual(['peak pass start']);
    });

    it.each([
        [40, ['peak start']],
        [39, []],
    ])('with a budget of %i minutes for a 40-minute hike, gives %j', (maxTimeMin, expected) => {
        expect(listSuggestedPaths(triangle, peaks, { maxTimeMin })).toEqual(expected);
    });

    it('counts the pace against the budget', () => {
        expect(listSuggestedPaths(triangle, peaks, { maxTimeMin: 40, pacePercent: 110 })).toEqual(
            [],
        );
    });

    it('omits a hike above the difficulty limit', () => {
        const sections = [createSection('start', 'peak', { difficulty: 4 })];
        expect(listSuggestedPaths(sections, peaks)).toEqual([]);
    });

    it('omits a hike with no open path', () => {
        const sections = [createSection('start', 'peak', { seasonalClosure: WINTER_CLOSURE })];
        expect(listSuggestedPaths(sections, peaks, JANUARY)).toEqual([]);
    });

    it('does not suggest a hut that a better hike passes', () => {
        const sections = [createSection('start', 'hut'), createSection('hut', 'peak')];
        const points = [...peaks, createPoint('hut', { type: 'hut', importanceScore: 80 })];
        expect(listSuggestedPaths(sections, points, { maxTimeMin: 90 })).toEqual([
            'hut peak hut start',
        ]);
    });

    it('keeps the five most important destinations', () => {
        const points = [71, 72, 73, 74, 75, 76].map((score) => createPeak(`p${score}`, score));
        const sections = points.map(({ id }) => createSection('start', id));
        expect(listSuggestedPaths(sections, points)).toEqual(
            [76, 75, 74, 73, 72].map((score) => `p${score} start`),
        );
    });

    it('omits a walk along unmarked roads when a trail is in reach', () => {
        const sections = [
            createSection('start', 'peak'),
            createSection('start', 'hill', { markColor: 'none' }),
        ];
        const points = [...peaks, createPeak('hill', 100)];
        expect(listSuggestedPaths(sections, points)).toEqual(['peak start']);
    });

    it('ranks a peak lower when another trailhead is much nearer to it', () => {
        const slowTimes = { timeForwardMin: 90, timeBackwardMin: 90 };
        const sections = [
            createSection('start', 'local', slowTimes),
            createSection('start', 'distant', slowTimes),
            createSection('distant', 'village'),
        ];
        const points = [
            createPeak('local', 75),
            createPeak('distant', 85),
            createPoint('village', { type: 'trailhead' }),
        ];
        expect(listSuggestedPaths(sections, points, { maxTimeMin: 180 })).toEqual([
            'local start',
            'distant start',
        ]);
    });

    it.each([
        ['2027-10-31', 'high start'],
        ['2027-11-01', 'low start'],
        ['2027-05-31', 'low start'],
        ['2027-06-01', 'high start'],
    ])('on %s, ranks "%s" first', (tripDate, expected) => {
        const sections = [createSection('start', 'low'), createClimb('high', 1700)];
        const points = [createPeak('low', 60), createPeak('high', 100)];
        expect(listSuggestedPaths(sections, points, { tripDate })[0]).toBe(expected);
    });

    it.each([
        [1700, 2, 3, 1],
        [1700, 3, 3, 0],
        [1900, 2, 3, 0],
        [1900, 3, 4, 1],
        [1400, 3, 3, 1],
    ])(
        'in January, for %i m at difficulty %i with the limit %i, gives %i hikes',
        (elevationM, difficulty, maxDifficulty, expectedCount) => {
            const sections = [createClimb('peak', elevationM, { difficulty })];
            const paths = listSuggestedPaths(sections, peaks, { ...JANUARY, maxDifficulty });
            expect(paths).toHaveLength(expectedCount);
        },
    );

    it.each([
        [JULY_OPTIONS.tripDate, ['peak start']],
        [JANUARY.tripDate, []],
    ])('limits a seven-hour hike by the daylight of %s', (tripDate, expected) => {
        const times = { timeForwardMin: 210, timeBackwardMin: 210 };
        const sections = [createSection('start', 'peak', times)];
        expect(listSuggestedPaths(sections, peaks, { maxTimeMin: 540, tripDate })).toEqual(
            expected,
        );
    });

    it.each([
        [JULY_OPTIONS.tripDate, 'peak pass start'],
        [JANUARY.tripDate, 'peak start'],
    ])('on %s, returns from 1,700 m by "%s"', (tripDate, expected) => {
        const quickTimes = { timeForwardMin: 12, timeBackwardMin: 12 };
        const sections = [
            createClimb('peak', 1700),
            createSection('peak', 'pass', quickTimes),
            createSection('pass', 'start', quickTimes),
        ];
        expect(listSuggestedPaths(sections, peaks, { tripDate })).toEqual([expected]);
    });

    it('suggests nothing from a point that is not on a trail', () => {
        expect(listSuggestedPaths(triangle, peaks, { startPointId: 'unknown' })).toEqual([]);
    });
});
