import { computeRockCoverage } from './terrain';

describe('computeRockCoverage', () => {
    it.each([
        { ground: 'an alpine wall', slopeDeg: 60, elevationM: 2000, expected: 1 },
        { ground: 'an alpine meadow', slopeDeg: 20, elevationM: 2000, expected: 0 },
        { ground: 'a steep bank in the foothills', slopeDeg: 60, elevationM: 900, expected: 0 },
    ])('is $expected on $ground', ({ slopeDeg, elevationM, expected }) => {
        expect(computeRockCoverage(slopeDeg, elevationM)).toBe(expected);
    });

    it('increases with elevation on an equal slope', () => {
        expect(computeRockCoverage(38, 2300)).toBeGreaterThan(computeRockCoverage(38, 1700));
    });
});
