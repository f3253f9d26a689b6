import { max } from 'd3-array';

import type { LatLon } from '../../src/domain/geo/geometry';
import { projectToPixels } from '../../src/domain/geo/webMercator';
import { RELIEF_BACKGROUND_COLOR, RELIEF_BOUNDS } from '../../src/domain/relief/coverage';
import { findTile, type TileCoordinates } from '../../src/domain/relief/tiles';
import {
    createAreaFeature,
    createLineFeature,
    createReliefSources,
} from '../../test/fixtures/reliefSources';
import { createMetatile, getTileOffset } from './metatile';
import { renderMetatile } from './renderMetatile';

const LAKE_CENTER = { lat: 49.25, lon: 20.1 };
const BORDER_POSITION = { lat: 49.2, lon: 20 };

const sources = createReliefSources(
    [
        createAreaFeature(
            { natural: 'water' },
            { south: 49.24, west: 20.09, north: 49.26, east: 20.11 },
        ),
        createLineFeature({ admin_level: '2' }, [
            { lat: 49.2, lon: 19.9 },
            { lat: 49.2, lon: 20.1 },
        ]),
    ],
    ({ lat, lon }) => 1500 + 150 * Math.sin(lat * 400) * Math.cos(lon * 300),
);

/** Renders only the 64 by 64 pixels around `position`. */
function renderPixel(position: LatLon) {
    const { x, y } = projectToPixels(position, 12);
    const origin = { x: Math.floor(x) - 32, y: Math.floor(y) - 32 };
    const metatile = { ...createMetatile([findTile(position, 12)]), origin, width: 64, height: 64 };
    const context = renderMetatile(sources, metatile).getContext('2d');
    const [red, green, blue] = context.getImageData(32, 32, 1, 1).data;
    return {
        red,
        green,
        blue,
        hex: `#${Buffer.from([red, green, blue]).toString('hex').toUpperCase()}`,
    };
}

/** Returns the last four pixel columns of the first of `tiles`. */
function renderEastEdge(tiles: TileCoordinates[]) {
    const { origin, ...fullMetatile } = createMetatile(tiles);
    // The top and bottom margins have no effect on a vertical seam.
    const metatile = { ...fullMetatile, origin: { x: origin.x, y: tiles[0].y * 256 }, height: 256 };
    const { x, y } = getTileOffset(tiles[0], metatile);
    return renderMetatile(sources, metatile)
        .getContext('2d')
        .getImageData(x + 252, y, 4, 256).data;
}

describe('renderMetatile', () => {
    it.each([11, 15])('leaves no seam between metatiles at zoom %d', (zoom) => {
        const tile = findTile(BORDER_POSITION, zoom);

        const atMetatileEdge = renderEastEdge([tile]);
        const insideMetatile = renderEastEdge([tile, { ...tile, x: tile.x + 1 }]);

        const maxDifference = max(atMetatileEdge, (value, index) =>
            Math.abs(value - insideMetatile[index]),
        );
        expect(maxDifference).toBeLessThanOrEqual(1);
    });

    it('draws a lake without shading', () => {
        expect(renderPixel(LAKE_CENTER).hex).toBe('#AFD3DA');
    });

    it('draws the state border in violet', () => {
        const { red, green, blue } = renderPixel(BORDER_POSITION);

        expect(green).toBeLessThan(Math.min(red, blue));
    });

    it('draws only the background outside the relief bounds', () => {
        const position = { lat: RELIEF_BOUNDS.north + 0.001, lon: 20 };

        expect(renderPixel(position).hex).toBe(RELIEF_BACKGROUND_COLOR);
    });
});
