import type { LatLon } from './geometry';

export const TILE_SIZE_PX = 256;

export interface PixelPoint {
    x: number;
    y: number;
}

/** Returns Web Mercator pixels from the north-west corner of the world. `zoom` may be fractional. */
export function projectToPixels({ lat, lon }: LatLon, zoom: number): PixelPoint {
    const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
    const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
    return {
        x: (lon / 360 + 0.5) * worldSizePx,
        y: (0.5 - mercatorY / (2 * Math.PI)) * worldSizePx,
    };
}

export function unprojectFromPixels({ x, y }: PixelPoint, zoom: number): LatLon {
    const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
    const mercatorY = (0.5 - y / worldSizePx) * 2 * Math.PI;
    return {
        lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
        lon: (x / worldSizePx - 0.5) * 360,
    };
}
