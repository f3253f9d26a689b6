import { createRaster } from '../raster/raster';
import { traceContourLines } from './contourLines';

const SIDE = 120;
const SIZE = { width: SIDE, height: SIDE };

/** A cone on a plain at 1010 m. It drops 5 m per pixel from 1260 m at (60, 60). */
const cone = createRaster(SIZE, (index) => {
    const radiusPx = Math.hypot((index % SIDE) + 0.5 - 60, Math.floor(index / SIDE) + 0.5 - 60);
    return Math.max(1010, 1260 - 5 * radiusPx);
});

describe('traceContourLines', () => {
    it('returns a line for each multiple of the interval', () => {
        const elevationsM = traceContourLines(cone, 100).map((line) => line.elevationM);

        expect(elevationsM).toEqual([1100, 1200]);
    });

    it('places every vertex at the elevation of its line', () => {
        const [{ path }] = traceContourLines(cone, 100);

        const radiiPx = path.map(({ x, y }) => Math.hypot(x - 60, y - 60));
        expect(radiiPx).toEqual(path.map(() => expect.closeTo(32, 1)));
    });

    it('drops the ring around a spike of one sample', () => {
        const spike = createRaster(SIZE, (index) => (index === 60 * SIDE + 60 ? 1110 : 1090));

        expect(traceContourLines(spike, 100)).toEqual([]);
    });
});
