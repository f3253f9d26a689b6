import type { GeoBounds, LatLon } from '../geo/geometry';
import { computePathBounds } from '../network/traversal';
import { isProperPrefix } from '../plan/waypoints';
import type { ComputedRoute } from '../routing/types';
import type { Camera, MapInsets, Viewport } from './camera';
import { centerCamera, fitCamera, fitOpeningCamera, panCameraToBounds } from './cameraFit';

const DEFAULT_CENTER_MIN_ZOOM = 13.5;

/** What the free area of the map should show. It still holds when a panel changes its height. */
export type CameraGoal =
    | { type: 'opening' }
    | { type: 'center'; position: LatLon; minZoom?: number }
    | { type: 'fit'; bounds: GeoBounds }
    /** Pans to `bounds`. If they are too large, pans to `fallbackPosition`, or else zooms out. */
    | { type: 'reveal'; bounds: GeoBounds; fallbackPosition?: LatLon };

export function createPositionBounds({ lat, lon }: LatLon): GeoBounds {
    return { south: lat, west: lon, north: lat, east: lon };
}

/** Returns `viewport.camera` itself when a `reveal` goal is already met. */
export function resolveCameraGoal(goal: CameraGoal, viewport: Viewport, insets: MapInsets): Camera {
    switch (goal.type) {
        case 'opening':
            return fitOpeningCamera(viewport.size, insets);
        case 'center': {
            const zoom = Math.max(viewport.camera.zoom, goal.minZoom ?? DEFAULT_CENTER_MIN_ZOOM);
            return centerCamera(goal.position, zoom, insets);
        }
        case 'fit':
            return fitCamera(goal.bounds, viewport.size, insets);
        case 'reveal': {
            const fallbackBounds =
                goal.fallbackPosition && createPositionBounds(goal.fallbackPosition);
            return (
                panCameraToBounds(goal.bounds, viewport, insets) ??
                (fallbackBounds && panCameraToBounds(fallbackBounds, viewport, insets)) ??
                fitCamera(goal.bounds, viewport.size, insets)
            );
        }
    }
}

export interface RouteChange {
    previousRoute: ComputedRoute | null;
    route: ComputedRoute;
    /** Set when the last waypoint has just been picked on the map. */
    pickedPosition?: LatLon;
}

function getPathKey(route: ComputedRoute): string {
    return route.steps.map((step) => step.section.id).join();
}

/**
 * Keeps a changed route in view. Picking points on the map and removing them never changes the
 * zoom, because the user is about to pick the next one. Returns null when the camera must not move.
 */
export function getRouteChangeGoal({
    previousRoute,
    route,
    pickedPosition,
}: RouteChange): CameraGoal | null {
    if (route.steps.length === 0) {
        return null;
    }
    const bounds = computePathBounds(route.steps);
    if (
        previousRoute &&
        (isProperPrefix(route.pointIds, previousRoute.pointIds) ||
            getPathKey(route) === getPathKey(previousRoute))
    ) {
        return null;
    }
    if (route.pointIds.join() === previousRoute?.pointIds.join()) {
        return { type: 'reveal', bounds };
    }
    return pickedPosition
        ? { type: 'reveal', bounds, fallbackPosition: pickedPosition }
        : { type: 'fit', bounds };
}
