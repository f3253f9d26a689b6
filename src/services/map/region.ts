import type { EdgePadding, LatLng, MapViewProps, Region } from 'react-native-maps';

import type { LatLon } from '../../domain/geo/geometry';
import { TILE_SIZE_PX } from '../../domain/geo/webMercator';
import {
    getMetersPerPoint,
    MAX_ZOOM,
    MIN_ZOOM,
    type Camera,
    type MapInsets,
    type Size,
} from '../../domain/map/camera';

/** So small that the width alone decides the zoom, whatever the vertical padding. */
const LATITUDE_DELTA_RATIO = 0.01;
/** Rounding keeps the zoom equal across pans, whose regions differ in the last digits. */
const ZOOM_STEPS_PER_LEVEL = 100;
const MAX_PADDING_RATIO = 0.42;
/** The distance of Apple's camera, whose field of view is 30°, for each metre of visible height. */
const APPLE_CAMERA_DISTANCE_RATIO = 1.866;

export function convertToLatLng({ lat, lon }: LatLon): LatLng {
    return { latitude: lat, longitude: lon };
}

export function convertToLatLon({ latitude, longitude }: LatLng): LatLon {
    return { lat: latitude, lon: longitude };
}

/** A region means the same to both providers; a camera has a zoom on one and an altitude on the other. */
export function convertToRegion({ center, zoom }: Camera, { width }: Size): Region {
    const longitudeDelta = (360 * width) / (TILE_SIZE_PX * 2 ** zoom);
    const latitudeDelta = longitudeDelta * LATITUDE_DELTA_RATIO;
    return { ...convertToLatLng(center), latitudeDelta, longitudeDelta };
}

export function convertToCamera(region: Region, { width }: Size): Camera {
    const zoom = Math.log2((360 * width) / (TILE_SIZE_PX * region.longitudeDelta));
    return {
        center: convertToLatLon(region),
        zoom: Math.round(zoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL,
    };
}

/**
 * Padding lifts the provider's logo. It also moves the camera's centre, so the same padding is
 * applied at the top, and the map does not jump when a panel changes its height.
 */
export function getMapPadding(
    logoInset: number,
    { height }: Size,
    systemPadding: MapInsets = { top: 0, bottom: 0 },
): EdgePadding {
    const padding = Math.round(Math.min(logoInset, height * MAX_PADDING_RATIO));
    return {
        top: padding - systemPadding.top,
        right: 0,
        bottom: padding - systemPadding.bottom,
        left: 0,
    };
}

export const GOOGLE_ZOOM_LIMITS: MapViewProps = { minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM };

/** With zoom levels, Apple Maps would pass the limit and then spring back. */
export function getAppleZoomLimits({ lat }: LatLon, { height }: Size): MapViewProps {
    const getDistanceM = (zoom: number): number =>
        Math.round(height * getMetersPerPoint(lat, zoom) * APPLE_CAMERA_DISTANCE_RATIO);
    return {
        cameraZoomRange: {
            minCenterCoordinateDistance: getDistanceM(MAX_ZOOM),
            maxCenterCoordinateDistance: getDistanceM(MIN_ZOOM),
        },
    };
}
