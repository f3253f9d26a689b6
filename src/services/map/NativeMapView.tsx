import { Fragment, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { UrlTile, type MapType } from 'react-native-maps';

import { TILE_SIZE_PX } from '../../domain/geo/webMercator';
import type { MapBackground } from '../../domain/map/background';
import { RELIEF_MAX_ZOOM } from '../../domain/relief/coverage';
import { GOOGLE_MAP_STYLE } from './googleMapStyle';
import type { MapViewProps } from './mapView';
import { NativeLines } from './NativeLines';
import { NativeLocation, NativeMarkers } from './NativeMarkers';
import { useNativeCamera } from './useNativeCamera';
import { useNativePresses } from './useNativePresses';

function getMapType(background: MapBackground): MapType {
    if (background !== 'relief') {
        return background;
    }
    // Apple Maps has no empty map type: `shouldReplaceMapContent` hides its map.
    return Platform.OS === 'android' ? 'none' : 'standard';
}

/** In `offlineMode` the tiles are read from `tileCachePath`, and `urlTemplate` is never requested. */
function NativeReliefTiles({ directoryPath }: { directoryPath: string }): ReactElement {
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
    const { background, location } = props;
    const mapRef = useRef<MapView>(null);
    const cameraProps = useNativeCamera(mapRef, ref, props);
    const { handleTouchStart, pressProps } = useNativePresses(props);
    const hasRelief = background === 'relief';

    // To a screen reader the map is one image, not a hundred markers without names.
    return (
        <View
            accessible
            role="img"
            aria-label={props.accessibilityLabel}
            style={StyleSheet.absoluteFill}
            onTouchStart={handleTouchStart}
        >
            <MapView
                ref={mapRef}
                importantForAccessibility="no-hide-descendants"
                style={StyleSheet.absoluteFill}
                {...cameraProps}
                {...pressProps}
                mapType={getMapType(background)}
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
            >
                {/* The key mounts the lines again after the tiles, which would cover them on iOS. */}
                <Fragment key={String(hasRelief)}>
                    {hasRelief && (
                        <NativeReliefTiles directoryPath={props.reliefTiles.directoryPath} />
                    )}
                    <NativeLines layers={props.lineLayers} />
                    {location && <NativeLocation {...location} />}
                </Fragment>
                <NativeMarkers {...props.markers} />
            </MapView>
        </View>
    );
}
