import { Fragment, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
    UrlTile,
    type MapType,
    type MarkerPressEvent,
    type Region,
} from 'react-native-maps';

import { TILE_SIZE_PX } from '../../domain/geo/webMercator';
import type { MapBackground } from '../../domain/map/background';
import type { Camera } from '../../domain/map/camera';
import { RELIEF_MAX_ZOOM } from '../../domain/relief/coverage';
import { GOOGLE_MAP_STYLE } from './googleMapStyle';
import type { MapViewProps } from './mapView';
import { NativeLines } from './NativeLines';
import { NativeLocation, NativeMarkers } from './NativeMarkers';
import {
    convertToCamera,
    convertToLatLon,
    convertToRegion,
    getAppleZoomLimits,
    getMapPadding,
    GOOGLE_ZOOM_LIMITS,
} from './region';

const CAMERA_ANIMATION_MS = 400;

function getMapType(background: MapBackground): MapType {
    if (background !== 'relief') {
        return background;
    }
    // Apple Maps has no empty map type: `shouldReplaceMapContent` hides its map.
    return Platform.OS === 'android' ? 'none' : 'standard';
}

/** In `offlineMode` the tiles are read from `tileCachePath`, and `urlTemplate` is never requested. */
function ReliefTiles({ directoryPath }: { directoryPath: string }): ReactElement {
    return (
        <UrlTile
            urlTemplate={`file://${directoryPath}/{z}/{x}/{y}`}
            tileCachePath={directoryPath}
            offlineMode
            tileSize={TILE_SIZE_PX}
            doubleTileSize={Platform.OS === 'android'}
            maximumNativeZ={RELIEF_MAX_ZOOM}
            zIndex={-1}
            shouldReplaceMapContent
        />
    );
}

/** Google Maps on Android and Apple Maps on iOS. */
export function NativeMapView({ ref, ...props }: MapViewProps): ReactElement {
    const { size, initialCamera, background, location } = props;
    const mapRef = useRef<MapView>(null);
    const isReadyRef = useRef(false);
    const pendingCameraRef = useRef<Camera | null>(initialCamera);
    const isPanningRef = useRef(false);
    const isAndroid = Platform.OS === 'android';
    const hasRelief = background === 'relief';

    useImperativeHandle(ref, () => ({
        moveCamera(camera) {
            isPanningRef.current = false;
            if (isReadyRef.current) {
                mapRef.current?.animateToRegion(convertToRegion(camera, size), CAMERA_ANIMATION_MS);
            } else {
                pendingCameraRef.current = camera;
            }
        },
    }));

    // Android fires this again each time the map screen is re-attached.
    function handleMapReady(): void {
        const camera = pendingCameraRef.current;
        isReadyRef.current = true;
        pendingCameraRef.current = null;
        if (camera) {
            mapRef.current?.animateToRegion(convertToRegion(camera, size), 0);
            props.onCameraChange(camera);
        }
    }

    function handlePan(): void {
        if (!isPanningRef.current) {
            isPanningRef.current = true;
            props.onPan();
        }
    }

    function handleRegionChangeComplete(region: Region): void {
        isPanningRef.current = false;
        // A map that has no layout yet reports an empty region.
        if (region.longitudeDelta > 0) {
            props.onCameraChange(convertToCamera(region, size));
        }
    }

    // A Google marker consumes the press. On Apple Maps the map's own `onPress` fires too.
    function handleMarkerPress(event: MarkerPressEvent): void {
        if (isAndroid) {
            props.onPress(convertToLatLon(event.nativeEvent.coordinate));
        }
    }

    return (
        <MapView
            ref={mapRef}
            testID="map"
            accessibilityLabel={props.accessibilityLabel}
            style={StyleSheet.absoluteFill}
            initialRegion={convertToRegion(initialCamera, size)}
            {...(isAndroid ? GOOGLE_ZOOM_LIMITS : getAppleZoomLimits(initialCamera.center, size))}
            mapType={getMapType(background)}
            mapPadding={getMapPadding(props.logoInset, size)}
            customMapStyle={GOOGLE_MAP_STYLE}
            userInterfaceStyle="light"
            showsPointsOfInterests={false}
            showsBuildings={false}
            showsIndoors={false}
            showsCompass={false}
            showsMyLocationButton={false}
            toolbarEnabled={false}
            poiClickEnabled={false}
            moveOnMarkerPress={false}
            pitchEnabled={false}
            rotateEnabled={false}
            onMapReady={handleMapReady}
            onPanDrag={handlePan}
            onRegionChangeStart={(_region, { isGesture }) => isGesture && handlePan()}
            onRegionChangeComplete={handleRegionChangeComplete}
            onPress={({ nativeEvent }) =>
                nativeEvent.action !== 'marker-press' &&
                props.onPress(convertToLatLon(nativeEvent.coordinate))
            }
            onMarkerPress={handleMarkerPress}
            onLongPress={({ nativeEvent }) =>
                props.onLongPress(convertToLatLon(nativeEvent.coordinate))
            }
        >
            {/* The key mounts the lines again after the tiles, which would cover them on iOS. */}
            <Fragment key={String(hasRelief)}>
                {hasRelief && <ReliefTiles directoryPath={props.reliefTiles.directoryPath} />}
                <NativeLines layers={props.lineLayers} />
                {location && <NativeLocation {...location} />}
            </Fragment>
            <NativeMarkers {...props.markers} />
        </MapView>
    );
}
