import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import {
    computeTestRoute,
    JANUARY_OPTIONS,
    JULY_OPTIONS,
    WINTER_CLOSURE,
} from '../../../test/fixtures/routing';
import { listRouteNotices } from './routeNotices';

function listNotices(sections, options, startTime) {
    const network = createNetwork(sections, [createPoint('hut', { type: 'hut' })]);
    return listRouteNotices(
        network,
        computeTestRoute(network, ['a', 'b'], options),
        options,
        startTime,
    );
}

it('has no notice for a short, easy route without a start time', () => {
    expect(listNotices([createSection('a', 'b')], JANUARY_OPTIONS)).toEqual([]);
});

it.each([
    [3, true],
    [4, false],
])('with a bypass of difficulty %i, sets isAvoidable to %s', (difficulty, isAvoidable) => {
    const sections = [
        createSection('a', 'b', { difficulty: 5 }),
        createSection('a', 'b', { id: 'bypass', timeForwardMin: 90, difficulty }),
    ];

    expect(listNotices(sections, JULY_OPTIONS)).toMatchObject([{ kind: 'difficult', isAvoidable }]);
});

it.each([
    ['avoided', { ...JULY_OPTIONS, avoidedSectionIds: ['bypass'] }],
    ['closed', JANUARY_OPTIONS],
])('does not offer an easier bypass that is %s', (_state, options) => {
    const sections = [
        createSection('a', 'b', { difficulty: 5 }),
        createSection('a', 'b', {
            id: 'bypass',
            timeForwardMin: 90,
            seasonalClosure: WINTER_CLOSURE,
        }),
    ];

    expect(listNotices(sections, options)).toMatchObject([{ isAvoidable: false }]);
});

it('warns about a route longer than the day even without a start time', () => {
    const sections = [
        createSection('a', 'hut', { timeForwardMin: 480 }),
        createSection('hut', 'b'),
    ];

    const [{ schedule }] = listNotices(sections, JANUARY_OPTIONS);

    expect(schedule.assessment).toMatchObject({ status: 'exceedsDaylight', huts: [{ id: 'hut' }] });
});

it('warns about a late start', () => {
    const [{ schedule }] = listNotices([createSection('a', 'b')], JANUARY_OPTIONS, '15:00');

    expect(schedule.assessment.status).toBe('endsLate');
});

it('gives a closure detour the first open date', () => {
    const sections = [
        createSection('a', 'b', { seasonalClosure: WINTER_CLOSURE }),
        createSection('a', 'b', { id: 'bypass', timeForwardMin: 90 }),
    ];

    expect(listNotices(sections, JANUARY_OPTIONS)).toMatchObject([
        { kind: 'detour', detour: { addedTimeMin: 70 }, firstOpenDate: '2027-06-01' },
    ]);
});
