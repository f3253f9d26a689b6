import { createSavedRoute, createSavedRoutes } from '../../../test/fixtures/savedRoutes';
import { findRouteLimitError } from './routeLimits';

function createPaddedRoutes(padding: string) {
    return [createSavedRoute(1, { avoidedSectionIds: [padding] })];
}

describe('findRouteLimitError', () => {
    it.each([
        [500, null],
        [501, 'tooManyRoutes'],
    ])('for %i routes returns %s', (routeCount, expectedError) => {
        expect(findRouteLimitError(createSavedRoutes(routeCount))).toBe(expectedError);
    });

    it.each([
        [1_000_000, null],
        [1_000_001, 'routesTooLarge'],
    ])('for %i bytes returns %s', (sizeBytes, expectedError) => {
        const padding = 'a'.repeat(sizeBytes - JSON.stringify(createPaddedRoutes('')).length);

        expect(findRouteLimitError(createPaddedRoutes(padding))).toBe(expectedError);
    });

    it('counts UTF-8 bytes, not characters', () => {
        expect(findRouteLimitError(createPaddedRoutes('ł'.repeat(500_000)))).toBe('routesTooLarge');
    });
});
