import { createRaster, getPixelValue } from '../raster/raster';
import { computeShade } from './hillshade';

function computePlaneShade(riseEast: number, riseSouth: number) {
    const plane = createRaster(
        { width: 3, height: 3 },
        (index) => riseEast * (index % 3) + riseSouth * Math.floor(index / 3),
    );
    return getPixelValue(computeShade(plane, 1), 1, 1);
}

describe('computeShade', () => {
    it('is zero on level ground', () => {
        expect(computePlaneShade(0, 0)).toBe(0);
    });

    it('lights a slope that faces north-west', () => {
        expect(computePlaneShade(0.5, 0.5)).toBeGreaterThan(0.2);
    });

    it('darkens a slope that faces south-east', () => {
        expect(computePlaneShade(-0.5, -0.5)).toBeLessThan(-0.5);
    });
});
