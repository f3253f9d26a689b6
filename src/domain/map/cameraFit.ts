import type { GeoBounds, LatLon } from '../geo/geometry';
import { projectToPixels, unprojectFromPixels, type PixelPoint } from '../geo/webMercator';
import { clamp } from '../interpolation';
import type { Box } from './box';
import {
    getViewportBox,
    MIN_ZOOM,
    projectBounds,
    type Camera,
    type MapInsets,
    type Size,
    type Viewport,
} from './camera';

/** With its margins, from Giewont to Gerlach. The whole range is a thin strip on an upright phone. */
const OPENING_BOUNDS: GeoBounds = {
    south: 49.119,
    west: 19.955,
    north: 49.311,
    east: 20.12,
};

const MAX_FIT_ZOOM = 15;
/** Keeps badges and symbols at the edge of a fitted area whole. */
const VERTICAL_MARGIN = 36;
/** Also clears the map's buttons, which end 62 pt from the edge, by half a badge. */
const SIDE_MARGIN = 84;
/** The opening view has no badges. */
const OPENING_SIDE_MARGIN = 64;
const MIN_FREE_HEIGHT = 48;

/** Returns the part of the map view that no panel covers, less a margin. */
function getFreeBox({ width, height }: Size, insets: MapInsets, sideMargin: number): Box {
    const centerY = (insets.top + height - insets.bottom) / 2;
    const freeHeight = Math.max(
        MIN_FREE_HEIGHT,
        height - insets.top - insets.bottom - 2 * VERTICAL_MARGIN,
    );
    return {
        left: sideMargin,
        top: centerY - freeHeight / 2,
        right: width - sideMargin,
        bottom: centerY + freeHeight / 2,
    };
}

function centerPixel({ x, y }: PixelPoint, zoom: number, insets: MapInsets): Camera {
    const center = unprojectFromPixels({ x, y: y + (insets.bottom - insets.top) / 2 }, zoom);
    return { center, zoom };
}

/** Returns the camera that shows `position` in the middle of the free area. */
export function centerCamera(position: LatLon, zoom: number, insets: MapInsets): Camera {
    return centerPixel(projectToPixels(position, zoom), zoom, insets);
}

/** Returns the zoom at which `bounds` just fit into a rectangle. Infinity for a single position. */
export function computeFitZoom(bounds: GeoBounds, { width, height }: Size): number {
    const { left, top, right, bottom } = projectBounds(bounds, 0);
    return Math.log2(Math.min(width / (right - left), height / (bottom - top)));
}

/** Returns the closest camera that shows all of `bounds` in the free area. */
export function fitCamera(
    bounds: GeoBounds,
    size: Size,
    insets: MapInsets,
    sideMargin = SIDE_MARGIN,
): Camera {
    const freeBox = getFreeBox(size, insets, sideMargin);
    const freeSize = { width: freeBox.right - freeBox.left, height: freeBox.bottom - freeBox.top };
    const zoom = clamp(computeFitZoom(bounds, freeSize), MIN_ZOOM, MAX_FIT_ZOOM);
    const { left, top, right, bottom } = projectBounds(bounds, zoom);
    return centerPixel({ x: (left + right) / 2, y: (top + bottom) / 2 }, zoom, insets);
}

export function fitOpeningCamera(size: Size, insets: MapInsets): Camera {
    return fitCamera(OPENING_BOUNDS, size, insets, OPENING_SIDE_MARGIN);
}

/**
 * Pans by the least distance that brings `bounds` into the free area. Returns `viewport.camera`
 * itself when they are there already, and null when they do not fit at its zoom.
 */
export function panCameraToBounds(
    bounds: GeoBounds,
    viewport: Viewport,
    insets: MapInsets,
): Camera | null {
    const { camera, size } = viewport;
    const origin = getViewportBox(viewport);
    const freeBox = getFreeBox(size, insets, SIDE_MARGIN);
    const box = projectBounds(bounds, camera.zoom);
    // Each overflow is positive when the bounds cross that side of the free area.
    const left = Math.round(origin.left + freeBox.left - box.left);
    const top = Math.round(origin.top + freeBox.top - box.top);
    const right = Math.round(box.right - origin.left - freeBox.right);
    const bottom = Math.round(box.bottom - origin.top - freeBox.bottom);
    if (left + right > 0 || top + bottom > 0) {
        return null;
    }
    if (Math.max(left, top, right, bottom) <= 0) {
        return camera;
    }
    const { x, y } = projectToPixels(camera.center, camera.zoom);
    const pixel = {
        x: x + Math.max(0, right) - Math.max(0, left),
        y: y + Math.max(0, bottom) - Math.max(0, top),
    };
    return { center: unprojectFromPixels(pixel, camera.zoom), zoom: camera.zoom };
}
