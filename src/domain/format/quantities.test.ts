import {
    formatDistance,
    formatDuration,
    formatElevation,
    formatGradient,
    formatShortDistance,
} from './quantities';

describe('formatDuration', () => {
    it.each([
        [0, '0:00'],
        [5, '0:05'],
        [200, '3:20'],
        [59.6, '1:00'],
        [2040, '34:00'],
    ])('formats %d min as %s h', (timeMin, expected) => {
        expect(formatDuration(timeMin)).toBe(`${expected}\u00a0h`);
    });

    it('prefixes an estimate', () => {
        expect(formatDuration(80, true)).toBe('≈1:20\u00a0h');
    });
});

describe('formatDistance', () => {
    it.each([
        [0, '0.0 km'],
        [49, '<0.1 km'],
        [50, '0.1 km'],
        [1150, '1.2 km'],
        [9960, '10.0 km'],
    ])('formats %i m as %s', (distanceM, expected) => {
        expect(formatDistance(distanceM, 'en')).toBe(expected);
    });

    it.each(['pl', 'sk'] as const)('uses a decimal comma in %s', (language) => {
        expect(formatDistance(12_340, language)).toBe('12,3 km');
        expect(formatDistance(20, language)).toBe('<0,1 km');
    });
});

describe('formatShortDistance', () => {
    it.each([
        [83, '80 m'],
        [994, '990 m'],
        [996, '1.0 km'],
    ])('formats %i m as %s', (distanceM, expected) => {
        expect(formatShortDistance(distanceM, 'en')).toBe(expected);
    });
});

describe('formatElevation', () => {
    it('rounds to whole metres', () => {
        expect(formatElevation(2498.7)).toBe('2499 m');
    });
});

describe('formatGradient', () => {
    it.each([
        [12.4, '+12'],
        [-7.6, '−8'],
        [-0.2, '0'],
    ])('formats %d as %s', (percent, expected) => {
        expect(formatGradient(percent)).toBe(expected);
    });
});
