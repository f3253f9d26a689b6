import { sum } from 'd3-array';

import { blurRaster, computeSlope, createRaster, getPixelValue } from './raster';

const SIDE = 81;
const CENTER = 40;
const SIZE = { width: SIDE, height: SIDE };

function createImpulse() {
    return createRaster(SIZE, (index) => (index === CENTER * SIDE + CENTER ? 1 : 0));
}

describe('blurRaster', () => {
    it.each([0.3, 0.64, 1.5, 3, 9.6])('has the standard deviation %d px', (sigmaPx) => {
        const { data } = blurRaster(createImpulse(), sigmaPx);

        const variance = sum(data, (weight, index) => weight * ((index % SIDE) - CENTER) ** 2);
        expect(Math.sqrt(variance)).toBeCloseTo(sigmaPx, 2);
    });

    it('does not modify its input', () => {
        const impulse = createImpulse();

        blurRaster(impulse, 2);

        expect(getPixelValue(impulse, CENTER, CENTER)).toBe(1);
    });
});

describe('computeSlope', () => {
    it('returns the rise per metre in the steepest direction', () => {
        const plane = createRaster(
            SIZE,
            (index) => 3 * (index % SIDE) + 4 * Math.floor(index / SIDE),
        );

        expect(getPixelValue(computeSlope(plane, 10), CENTER, CENTER)).toBeCloseTo(0.5);
    });
});
