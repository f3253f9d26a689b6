import { chooseBackground, isBackgroundUnavailable } from './background';

const TATRAS = { lat: 49.2, lon: 20 };
const KRAKOW = { lat: 50.06, lon: 19.94 };

describe('chooseBackground', () => {
    it.each([
        ['terrain', 'relief'],
        ['trail', 'standard'],
        ['satellite', 'satellite'],
    ] as const)('gives the %s mode the %s background', (mode, expected) => {
        expect(chooseBackground(mode, true, TATRAS)).toBe(expected);
    });

    it("falls back to the provider's map outside the bundled area", () => {
        expect(chooseBackground('terrain', true, KRAKOW)).toBe('standard');
    });

    it("falls back to the provider's map until the relief is installed", () => {
        expect(chooseBackground('terrain', false, TATRAS)).toBe('standard');
    });
});

describe('isBackgroundUnavailable', () => {
    it.each([
        ['relief', false, false],
        ['standard', false, true],
        ['satellite', false, true],
        ['satellite', true, false],
    ] as const)('for %s with isOnline %s is %s', (background, isOnline, expected) => {
        expect(isBackgroundUnavailable(background, isOnline)).toBe(expected);
    });
});
