import { computeBounds, getVertexPosition } from '../geo/geometry';
import { type PixelPoint, unprojectFromPixels } from '../geo/webMercator';
import {
    getMetersPerPoint,
    projectBounds,
    projectToScreen,
    type Size,
    type Viewport,
} from '../map/camera';
import { computeFitZoom } from '../map/cameraFit';
import { simplifyVertices } from '../map/lineGeometry';
import { getTraversalGeometry, type Traversal } from '../network/traversal';
import { RELIEF_FULL_COVERAGE_ZOOM } from './coverage';

/** Keeps the marks at both ends of the route whole and above the attribution. */
export const ROUTE_MARGIN = 24;
/** The margin of a thumbnail is at most this fraction of its shorter side. */
const MAX_MARGIN_FRACTION = 0.18;

const SIMPLIFICATION_TOLERANCE = 0.3;

export interface RoutePictureLayout {
    viewport: Viewport;
    /** The route from start to end, in points from the top left corner. */
    line: PixelPoint[];
}

/** Centres the route in a picture of `size`. Returns null when either of them is empty. */
export function layOutRoutePicture(
    steps: readonly Traversal[],
    size: Size,
): RoutePictureLayout | null {
    const shorterSide = Math.min(size.width, size.height);
    if (steps.length === 0 || shorterSide === 0) {
        return null;
    }
    const vertices = steps.flatMap((step) => getTraversalGeometry(step));
    const bounds = computeBounds(vertices);
    const margin = Math.min(ROUTE_MARGIN, MAX_MARGIN_FRACTION * shorterSide);
    const innerSize = { width: size.width - 2 * margin, height: size.height - 2 * margin };
    const zoom = Math.min(RELIEF_FULL_COVERAGE_ZOOM, computeFitZoom(bounds, innerSize));
    const { left, top, right, bottom } = projectBounds(bounds, 0);
    const center = unprojectFromPixels({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0);
    const viewport = { camera: { center, zoom }, size };

    const toleranceM = SIMPLIFICATION_TOLERANCE * getMetersPerPoint(center.lat, zoom);
    const line = simplifyVertices(vertices, toleranceM).map((vertex) =>
        projectToScreen(getVertexPosition(vertex), viewport),
    );
    return { viewport, line };
}
