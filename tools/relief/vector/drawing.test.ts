import { getPixelValue } from '../raster/raster';
import { rasterizeAreas, rasterizeLines } from './drawing';

const SIZE = { width: 20, height: 20 };

function createRing(left: number, top: number, right: number, bottom: number) {
    return [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
    ];
}

describe('rasterizeAreas', () => {
    it('leaves a hole uncovered', () => {
        const coverage = rasterizeAreas(SIZE, [
            [createRing(0, 0, 20, 20), createRing(8, 8, 12, 12)],
        ]);

        expect([getPixelValue(coverage, 4, 4), getPixelValue(coverage, 10, 10)]).toEqual([1, 0]);
    });

    it('fully covers a pixel on the shared edge of two areas', () => {
        const shapes = [[createRing(0, 0, 10.5, 20)], [createRing(10.5, 0, 20, 20)]];

        expect(getPixelValue(rasterizeAreas(SIZE, shapes), 10, 10)).toBeCloseTo(1, 1);
    });
});

describe('rasterizeLines', () => {
    it('draws nothing at width 0', () => {
        const { data } = rasterizeLines(SIZE, [createRing(4, 4, 16, 16)], 0);

        expect(Math.max(...data)).toBe(0);
    });
});
