import { createNetwork, createSection } from '../../../test/fixtures/network';
import { computeTestRoute, JULY_OPTIONS } from '../../../test/fixtures/routing';
import { findGoalAlternative } from './goalAlternative';

const NETWORK = createNetwork([
    createSection('a', 'b', { id: 'road', distanceM: 6000, timeForwardMin: 90 }),
    createSection('a', 'b', { id: 'ridge', distanceM: 3000, timeForwardMin: 120, difficulty: 4 }),
]);

function findAlternative(overrides) {
    const options = { ...JULY_OPTIONS, ...overrides };
    return findGoalAlternative(NETWORK, computeTestRoute(NETWORK, ['a', 'b'], options), options);
}

it.each([
    ['quickest', { goal: 'shortest', totals: { distanceM: 3000, timeMin: 120 } }],
    ['shortest', { goal: 'quickest', totals: { distanceM: 6000, timeMin: 90 } }],
])('returns the totals of the other goal for the %s route', (goal, expected) => {
    expect(findAlternative({ goal })).toMatchObject(expected);
});

it('returns null when the options leave both goals the same path', () => {
    expect(findAlternative({ maxDifficulty: 3 })).toBeNull();
});
