import { createNetwork, createSection } from '../../../test/fixtures/network';
import { JULY_OPTIONS } from '../../../test/fixtures/routing';
import { relaxConstraints } from './relaxConstraints';

const NETWORK = createNetwork([
    createSection('a', 'b', { difficulty: 3 }),
    createSection('b', 'c', { difficulty: 4 }),
    createSection('a', 'c', { difficulty: 5 }),
    createSection('c', 'd'),
    createSection('x', 'y'),
]);

function relaxOptions(pointIds, options) {
    return relaxConstraints(NETWORK, pointIds, { ...JULY_OPTIONS, ...options });
}

it('raises the limit to the lowest difficulty that gives a route', () => {
    expect(relaxOptions(['a', 'c'], { maxDifficulty: 2 }).maxDifficulty).toBe(4);
});

it('raises the limit for every blocked leg, not only the first', () => {
    expect(relaxOptions(['a', 'b', 'c'], { maxDifficulty: 2 }).maxDifficulty).toBe(4);
});

it('keeps avoiding the sections that the route does not need', () => {
    const options = relaxOptions(['a', 'd'], { avoidedSectionIds: ['a-c', 'c-d'] });

    expect(options.avoidedSectionIds).toEqual(['a-c']);
});

it('keeps the limit when allowing a section is enough', () => {
    const options = relaxOptions(['a', 'c'], { maxDifficulty: 4, avoidedSectionIds: ['a-b'] });

    expect(options).toMatchObject({ maxDifficulty: 4, avoidedSectionIds: [] });
});

it('relaxes both options when each blocks the route', () => {
    const options = relaxOptions(['a', 'd'], { maxDifficulty: 2, avoidedSectionIds: ['c-d'] });

    expect(options).toMatchObject({ maxDifficulty: 4, avoidedSectionIds: [] });
});

it('returns null when no trail connects a leg', () => {
    expect(relaxOptions(['a', 'c', 'x'], { maxDifficulty: 2 })).toBeNull();
});
