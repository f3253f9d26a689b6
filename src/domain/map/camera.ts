import { METERS_PER_DEGREE_LAT, type GeoBounds, type LatLon } from '../geo/geometry';
import {
    projectToPixels,
    TILE_SIZE_PX,
    unprojectFromPixels,
    type PixelPoint,
} from '../geo/webMercator';
import { createBox, type Box } from './box';

export const MIN_ZOOM = 9;
export const MAX_ZOOM = 17;

/** North is up and there is no pitch. At `zoom` the world is 256 * 2^zoom points wide. */
export interface Camera {
    center: LatLon;
    zoom: number;
}

export interface Size {
    width: number;
    height: number;
}

export interface Viewport {
    camera: Camera;
    size: Size;
}

/** The heights that panels cover at the top and the bottom of the map. */
export interface MapInsets {
    top: number;
    bottom: number;
}

/** Returns the visible area in world pixels at the camera's zoom. */
export function getViewportBox({ camera, size }: Viewport): Box {
    return createBox(projectToPixels(camera.center, camera.zoom), size.width, size.height);
}

export function projectBounds({ south, west, north, east }: GeoBounds, zoom: number): Box {
    const northWest = projectToPixels({ lat: north, lon: west }, zoom);
    const southEast = projectToPixels({ lat: south, lon: east }, zoom);
    return { left: northWest.x, top: northWest.y, right: southEast.x, bottom: southEast.y };
}

export function unprojectBox({ left, top, right, bottom }: Box, zoom: number): GeoBounds {
    const northWest = unprojectFromPixels({ x: left, y: top }, zoom);
    const southEast = unprojectFromPixels({ x: right, y: bottom }, zoom);
    return { north: northWest.lat, west: northWest.lon, south: southEast.lat, east: southEast.lon };
}

/** Returns points from the top-left corner of the map view. */
export function projectToScreen(position: LatLon, viewport: Viewport): PixelPoint {
    const { x, y } = projectToPixels(position, viewport.camera.zoom);
    const { left, top } = getViewportBox(viewport);
    return { x: x - left, y: y - top };
}

export function unprojectFromScreen({ x, y }: PixelPoint, viewport: Viewport): LatLon {
    const { left, top } = getViewportBox(viewport);
    return unprojectFromPixels({ x: left + x, y: top + y }, viewport.camera.zoom);
}

export function getMetersPerPoint(lat: number, zoom: number): number {
    const parallelLengthM = 360 * METERS_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
    return parallelLengthM / (TILE_SIZE_PX * 2 ** zoom);
}
