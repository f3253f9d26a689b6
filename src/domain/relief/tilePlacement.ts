import { TILE_SIZE_PX } from '../geo/webMercator';
import { clamp } from '../interpolation';
import { getViewportBox, unprojectBox, type Viewport } from '../map/camera';
import { RELIEF_FULL_COVERAGE_ZOOM, RELIEF_MAX_ZOOM, RELIEF_MIN_ZOOM } from './coverage';
import { listTilesInBounds, type TileCoordinates } from './tiles';

/** Shaded relief still looks sharp at this enlargement; the next level needs 4 times the tiles. */
export const MAX_DEVICE_PIXELS_PER_TILE_PIXEL = 1.6;

export interface PlacedTile {
    uri: string;
    /** Points from the top left corner of the viewport. */
    frame: { left: number; top: number; width: number; height: number };
}

interface TileSource {
    /** Device pixels per point. */
    pixelRatio: number;
    getTileUri: (tile: TileCoordinates) => string | null;
}

function selectTiles(
    viewport: Viewport,
    { pixelRatio, getTileUri }: TileSource,
): TileCoordinates[] {
    const { zoom } = viewport.camera;
    const bounds = unprojectBox(getViewportBox(viewport), zoom);
    const sharpZoom = Math.ceil(zoom + Math.log2(pixelRatio / MAX_DEVICE_PIXELS_PER_TILE_PIXEL));
    if (sharpZoom >= RELIEF_MAX_ZOOM) {
        const tiles = listTilesInBounds(bounds, RELIEF_MAX_ZOOM);
        if (tiles.every((tile) => getTileUri(tile) !== null)) {
            return tiles;
        }
    }
    const tileZoom = clamp(sharpZoom, RELIEF_MIN_ZOOM, RELIEF_FULL_COVERAGE_ZOOM);
    return listTilesInBounds(bounds, tileZoom);
}

/** Returns the available tiles that cover `viewport`, all of one zoom level. */
export function placeTiles(viewport: Viewport, source: TileSource): PlacedTile[] {
    const origin = getViewportBox(viewport);
    // Edges on whole device pixels leave no hairline between adjacent tiles.
    const snapToPixel = (points: number): number =>
        Math.round(points * source.pixelRatio) / source.pixelRatio;

    return selectTiles(viewport, source).flatMap((tile) => {
        const uri = source.getTileUri(tile);
        if (uri === null) {
            return [];
        }
        const tileSize = TILE_SIZE_PX * 2 ** (viewport.camera.zoom - tile.z);
        const left = snapToPixel(tile.x * tileSize - origin.left);
        const top = snapToPixel(tile.y * tileSize - origin.top);
        const width = snapToPixel((tile.x + 1) * tileSize - origin.left) - left;
        const height = snapToPixel((tile.y + 1) * tileSize - origin.top) - top;
        return [{ uri, frame: { left, top, width, height } }];
    });
}
