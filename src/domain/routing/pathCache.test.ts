import { createNetwork, createSection } from '../../../test/fixtures/network';
import { JANUARY_OPTIONS, JULY_OPTIONS, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { findPath } from './findPath';
import { getGraph } from './graph';
import { getPathCache, MAX_ENTRY_COUNT } from './pathCache';

const network = createNetwork([
    createSection('A', 'B', {
        id: 'ridge',
        timeForwardMin: 10,
        difficulty: 4,
        seasonalClosure: WINTER_CLOSURE,
    }),
    createSection('A', 'B', { id: 'valley', distanceM: 900 }),
    createSection('B', 'A', { id: 'oneWay', timeBackwardMin: 5, isOneWay: true }),
]);

function findPathWith(options = {}) {
    return findPath(network, 'A', 'B', { ...JULY_OPTIONS, ...options });
}

it.each([{ tripDate: '2027-08-01' }, { maxDifficulty: 4 }, { avoidedSectionIds: ['valley'] }])(
    'reuses a path that %j leaves unchanged',
    (options) => {
        const path = findPathWith();

        expect(findPathWith(options)).toBe(path);
    },
);

it.each([
    [JANUARY_OPTIONS, 'valley'],
    [{ goal: 'shortest' }, 'valley'],
    [{ maxDifficulty: 3 }, 'valley'],
    [{ avoidedSectionIds: ['ridge'] }, 'valley'],
    [{ isOneWayIgnored: true }, 'oneWay'],
])('searches again for %j', (options, expectedId) => {
    findPathWith();

    expect(findPathWith(options)[0].section.id).toBe(expectedId);
});

it('holds at most MAX_ENTRY_COUNT entries', () => {
    for (let index = 0; index <= MAX_ENTRY_COUNT; index++) {
        findPathWith({ avoidedSectionIds: ['ridge', String(index)] });
    }

    expect(getPathCache(getGraph(network)).size).toBe(MAX_ENTRY_COUNT);
});
