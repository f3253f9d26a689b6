import { createNetwork, createSection } from '../../../test/fixtures/network';
import { JULY_OPTIONS } from '../../../test/fixtures/routing';
import { computeRoute } from './computeRoute';
import type { RoutingOptions } from './types';

const network = createNetwork([
    createSection('A', 'B', { id: 'demanding', difficulty: 3, timeForwardMin: 90 }),
    createSection('A', 'B', { id: 'exposed', difficulty: 5 }),
    createSection('X', 'Y'),
]);

function getFailure(overrides: Partial<RoutingOptions>, toPointId = 'B') {
    const result = computeRoute(network, ['A', toPointId], { ...JULY_OPTIONS, ...overrides });
    return result.status === 'failed' ? result.failure : undefined;
}

describe('route failure', () => {
    it('names no option when the points are disconnected', () => {
        expect(getFailure({ maxDifficulty: 1 }, 'X')?.blockingConstraints).toEqual([]);
    });

    it('gives the lowest difficulty that has a path', () => {
        expect(getFailure({ maxDifficulty: 2 })).toMatchObject({
            blockingConstraints: ['maxDifficulty'],
            requiredDifficulty: 3,
        });
    });

    it('keeps avoided sections out of the required difficulty', () => {
        expect(getFailure({ maxDifficulty: 2, avoidedSectionIds: ['demanding'] })).toMatchObject({
            blockingConstraints: ['maxDifficulty'],
            requiredDifficulty: 5,
        });
    });

    it('names the avoided sections when lifting either option is sufficient', () => {
        expect(getFailure({ maxDifficulty: 3, avoidedSectionIds: ['demanding'] })).toEqual({
            fromPointId: 'A',
            toPointId: 'B',
            blockingConstraints: ['avoidedSections'],
        });
    });

    it('names both options when lifting one is not enough', () => {
        expect(
            getFailure({ maxDifficulty: 2, avoidedSectionIds: ['demanding', 'exposed'] }),
        ).toMatchObject({
            blockingConstraints: ['maxDifficulty', 'avoidedSections'],
            requiredDifficulty: 3,
        });
    });
});
