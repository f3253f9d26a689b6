import { GridLayer, type Coords, type DoneCallback } from 'leaflet';

import { TILE_SIZE_PX } from '../../src/domain/geo/webMercator';
import { RELIEF_MIN_ZOOM } from '../../src/domain/relief/coverage';
import type { ReliefTileStore } from '../../src/services/reliefTiles/reliefTileStore';

/** Like `doubleTileSize` on a phone: tiles of the next zoom level are drawn at half their size. */
const CELL_SIZE = TILE_SIZE_PX / 2;

/** Draws the bundled relief. Like `UrlTile`, it scales up a lower tile where one is missing. */
export class ReliefGridLayer extends GridLayer {
    constructor(private readonly reliefTiles: ReliefTileStore) {
        super({ tileSize: CELL_SIZE });
    }

    protected override createTile({ x, y, z }: Coords, done: DoneCallback): HTMLElement {
        const cell = document.createElement('div');
        for (let tileZoom = z + 1; tileZoom >= RELIEF_MIN_ZOOM; tileZoom--) {
            const scale = 2 ** (z + 1 - tileZoom);
            const tile = { z: tileZoom, x: Math.floor(x / scale), y: Math.floor(y / scale) };
            const uri = this.reliefTiles.getTileUri(tile);
            if (uri) {
                // The extra pixel closes the seams between tiles at a fractional zoom.
                const imageSize = CELL_SIZE * scale + 1;
                const image = cell.appendChild(new Image(imageSize, imageSize));
                image.style.translate = `${-(x % scale) * CELL_SIZE}px ${-(y % scale) * CELL_SIZE}px`;
                image.alt = '';
                image.onload = () => done(undefined, cell);
                image.src = uri;
                return cell;
            }
        }
        queueMicrotask(() => done(undefined, cell));
        return cell;
    }
}
