import { Fragment, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
    UrlTile,
    type MapType,
    type MarkerPressEvent,
    type MapPressEvent,
} from 'react-native-maps';

import { TILE_SIZE_PX } from '../../domain/geo/webMercator';
import type { MapBackground } from '../../domain/map/background';
import { RELIEF_MAX_ZOOM } from '../../domain/relief/coverage';
import { GOOGLE_MAP_STYLE } from './googleMapStyle';
import type { MapViewProps } from './mapView';
import { NativeLines } from './NativeLines';
import { NativeLocation, NativeMarkers } from './NativeMarkers';
import { convertToLatLon } from './region';
import { useNativeCamera } from './useNativeCamera';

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
    const { background, location } = props;
    const mapRef = useRef<MapView>(null);
    const cameraProps = useNativeCamera(mapRef, ref, props);
    const hasRelief = background === 'relief';

    // A marker's own press event bubbles up to the map.
    function handlePress({ nativeEvent }: MapPressEvent): void {
        if (nativeEvent.action !== 'marker-press') {
            props.onPress(convertToLatLon(nativeEvent.coordinate));
        }
    }

    // A Google marker consumes the press. On Apple Maps the map's own `onPress` fires too.
    function handleMarkerPress(event: MarkerPressEvent): void {
        if (Platform.OS === 'android') {
            props.onPress(convertToLatLon(event.nativeEvent.coordinate));
        }
    }

    return (
        <MapView
            ref={mapRef}
            testID="map"
            accessibilityLabel={props.accessibilityLabel}
            style={StyleSheet.absoluteFill}
            {...cameraProps}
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
            onPress={handlePress}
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
