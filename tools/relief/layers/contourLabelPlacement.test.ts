import { pairs, range, sort } from 'd3-array';

import { createMetatile, getTileOffset } from '../metatile';
import { createRaster } from '../raster/raster';
import { LABEL_WIDTH_PX, placeContourLabels } from './contourLabelPlacement';

const metatile = createMetatile(range(4).map((x) => ({ z: 14, x, y: 0 })));
const tileOffset = getTileOffset(metatile.tiles[0], metatile);
const unblocked = createRaster(metatile, () => 0);

function createLine(getY: (x: number) => number, elevationM = 1500) {
    return { elevationM, path: range(0, metatile.width, 2).map((x) => ({ x, y: getY(x) })) };
}

describe('placeContourLabels', () => {
    it('centres a label with the elevation on its line', () => {
        const [label] = placeContourLabels([createLine(() => 200)], metatile, unblocked);

        expect(label).toMatchObject({ elevationM: 1500, center: { y: 200 } });
    });

    it('keeps a label upright on a line that runs from right to left', () => {
        const line = createLine((x) => 100 + x / 10);
        line.path.reverse();

        const [label] = placeContourLabels([line], metatile, unblocked);

        expect(label.angleRad).toBeCloseTo(Math.atan(0.1));
    });

    it('repeats an elevation at least 300 px apart', () => {
        const labels = placeContourLabels([createLine(() => 200)], metatile, unblocked);

        const gapsPx = pairs(
            sort(labels.map((label) => label.center.x)),
            (left, right) => right - left,
        );
        expect(labels.length).toBeGreaterThan(1);
        expect(Math.min(...gapsPx)).toBeGreaterThanOrEqual(300);
    });

    it('places no label across a tile edge', () => {
        const line = createLine(() => tileOffset.y + 2);

        expect(placeContourLabels([line], metatile, unblocked)).toEqual([]);
    });

    it('places no label on a winding line', () => {
        const line = createLine((x) => 200 + 6 * Math.sin(x / 3));

        expect(placeContourLabels([line], metatile, unblocked)).toEqual([]);
    });

    it('avoids blocked pixels', () => {
        const blocked = createRaster(metatile, (index) => (index % metatile.width < 900 ? 1 : 0));

        const [label] = placeContourLabels([createLine(() => 200)], metatile, blocked);

        expect(label.center.x).toBeGreaterThanOrEqual(900 + LABEL_WIDTH_PX / 2);
    });
});
