import { sum } from 'd3-array';

import { TILE_SIZE_PX } from '../geo/webMercator';
import { MAX_DEVICE_PIXELS_PER_TILE_PIXEL, placeTiles } from './tilePlacement';
import { formatTilePath, type TileCoordinates } from './tiles';

const SIZE = { width: 350, height: 200 };

function placeTilesAtZoom(
    zoom: number,
    { pixelRatio = 3, isAvailable = (_tile: TileCoordinates): boolean => true } = {},
) {
    const viewport = { camera: { center: { lat: 49.2, lon: 20 }, zoom }, size: SIZE };
    const getTileUri = (tile: TileCoordinates) => (isAvailable(tile) ? formatTilePath(tile) : null);
    return placeTiles(viewport, { pixelRatio, getTileUri });
}

function listZoomLevels(tiles: { uri: string }[]) {
    return [...new Set(tiles.map(({ uri }) => parseInt(uri, 10)))];
}

describe('placeTiles', () => {
    it('covers the viewport without gaps or overlaps', () => {
        const visibleArea = sum(
            placeTilesAtZoom(11.37),
            ({ frame: { left, top, width, height } }) => {
                const visibleWidth = Math.min(left + width, SIZE.width) - Math.max(left, 0);
                const visibleHeight = Math.min(top + height, SIZE.height) - Math.max(top, 0);
                return visibleWidth * visibleHeight;
            },
        );

        expect(visibleArea).toBeCloseTo(SIZE.width * SIZE.height);
    });

    it('aligns tile edges with device pixels', () => {
        const pixels = placeTilesAtZoom(11.37).flatMap(({ frame }) =>
            Object.values(frame).map((points) => points * 3),
        );

        expect(pixels).toEqual(pixels.map((value) => expect.closeTo(Math.round(value))));
    });

    it.each([1, 2, 3])('limits the enlargement on a %dx screen', (pixelRatio) => {
        const [{ frame }] = placeTilesAtZoom(11.9, { pixelRatio });

        const enlargement = (frame.width * pixelRatio) / TILE_SIZE_PX;
        expect(enlargement).toBeLessThanOrEqual(MAX_DEVICE_PIXELS_PER_TILE_PIXEL);
        expect(enlargement).toBeGreaterThan(MAX_DEVICE_PIXELS_PER_TILE_PIXEL / 2);
    });

    it('uses zoom 15 where all of its tiles exist', () => {
        expect(listZoomLevels(placeTilesAtZoom(14))).toEqual([15]);
    });

    it('uses zoom 14 where a tile of zoom 15 is missing', () => {
        const tiles = placeTilesAtZoom(14, { isAvailable: ({ z, x }) => z < 15 || x % 2 === 0 });

        expect(listZoomLevels(tiles)).toEqual([14]);
    });

    it('uses the lowest zoom level for a wider view', () => {
        expect(listZoomLevels(placeTilesAtZoom(7))).toEqual([9]);
    });

    it('omits missing tiles', () => {
        expect(placeTilesAtZoom(12, { isAvailable: () => false })).toEqual([]);
    });
});
