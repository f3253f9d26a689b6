import type { Ref } from 'react';

import type { LatLon } from '../../domain/geo/geometry';
import type { MapBackground } from '../../domain/map/background';
import type { Camera, Size } from '../../domain/map/camera';
import type { LocationMarker, MapLineLayer, MapMarkers } from '../../domain/map/mapContent';
import type { ReliefTileStore } from '../reliefTiles/reliefTileStore';

export interface MapViewHandle {
    /** The view calls `onCameraChange` when it arrives. */
    moveCamera(camera: Camera): void;
}

/** A map view decides nothing: it draws these props and reports gestures. */
export interface MapViewProps {
    ref?: Ref<MapViewHandle>;
    accessibilityLabel: string;
    size: Size;
    /** The opening camera, then the last reported one. A change does not move the view. */
    camera: Camera;
    background: MapBackground;
    reliefTiles: ReliefTileStore;
    /** Ordered from bottom to top. */
    lineLayers: readonly MapLineLayer[];
    markers: MapMarkers;
    location: LocationMarker | null;
    /** Distance from the bottom edge at which the provider's logo is not covered. */
    logoInset: number;
    /** Called when the camera comes to rest. */
    onCameraChange(camera: Camera): void;
    /** Called once when the user starts to drag or zoom, and never for `moveCamera`. */
    onPan(): void;
    onPress(position: LatLon): void;
    onLongPress(position: LatLon): void;
}
