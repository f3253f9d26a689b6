import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { LatLon } from '../../../domain/geo/geometry';
import { chooseBackground } from '../../../domain/map/background';
import type { MapInsets, Size } from '../../../domain/map/camera';
import { findPressedFeature } from '../../../domain/map/hitTest';
import { createLocationMarker } from '../../../domain/map/locationMarker';
import type { MapFeature } from '../../../domain/map/mapFeature';
import { useServices } from '../../../providers/ServicesContext';
import type { MapViewHandle } from '../../../services/map/mapView';
import { selectMapLocation } from '../../../store/location/selectMapLocation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { longPressMapFeature, pressMapFeature } from '../../../store/map/mapPresses';
import { mapPanned } from '../../../store/map/mapSlice';
import { selectIsReliefInstalled } from '../../../store/relief/reliefSlice';
import { selectNetwork } from '../../../store/selectNetwork';
import { selectMapMode } from '../../../store/settings/settingsSlice';
import { MAP_MARGIN, SQUARE_BUTTON_SIZE } from '../../../theme/tokens';
import { LEGEND_HEIGHT, MapLegend } from './MapLegend';
import { MapNotes } from './MapNotes';
import { useCameraGoals } from './useCameraGoals';
import { useLineLayers } from './useLineLayers';
import { useMapCamera } from './useMapCamera';
import { useMarkers } from './useMarkers';

/** The window's size is used until the first layout, so the map starts loading a frame sooner. */
function useMapSize(): [Size, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size>(() => Dimensions.get('window'));

    function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
        const { width, height } = nativeEvent.layout;
        // A screen that another one covers can report an empty layout.
        if (width > 0 && height > 0 && (width !== size.width || height !== size.height)) {
            setSize({ width, height });
        }
    }

    return [size, handleLayout];
}

/** Fills its parent. `insets` are the heights that panels cover. */
export function TrailMap({ insets }: { insets: MapInsets }): ReactElement {
    const { t } = useTranslation();
    const { MapView, reliefTiles } = useServices();
    const dispatch = useAppDispatch();
    const network = useAppSelector(selectNetwork);
    const mapMode = useAppSelector(selectMapMode);
    const isReliefInstalled = useAppSelector(selectIsReliefInstalled);
    const location = useAppSelector(selectMapLocation);

    const mapRef = useRef<MapViewHandle>(null);
    const [size, handleLayout] = useMapSize();
    const { camera, handleCameraChange, setGoal } = useMapCamera(mapRef, size, {
        top: insets.top,
        bottom: insets.bottom + LEGEND_HEIGHT,
    });
    const recordPress = useCameraGoals(setGoal);

    const background = chooseBackground(mapMode, isReliefInstalled, camera.center);
    const lineLayers = useLineLayers(camera.zoom, background);
    const markers = useMarkers(camera, size, background);
    const locationMarker = useMemo(() => location && createLocationMarker(location), [location]);

    function resolvePress(position: LatLon): MapFeature | null {
        const feature = findPressedFeature(network, markers, position, camera.zoom);
        recordPress({ feature, position });
        return feature;
    }

    function handlePan(): void {
        setGoal(null);
        dispatch(mapPanned());
    }

    return (
        <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
            <MapView
                ref={mapRef}
                accessibilityLabel={t('map.label')}
                size={size}
                camera={camera}
                background={background}
                reliefTiles={reliefTiles}
                lineLayers={lineLayers}
                markers={markers}
                location={locationMarker}
                logoInset={insets.bottom + MAP_MARGIN + SQUARE_BUTTON_SIZE}
                onCameraChange={handleCameraChange}
                onPan={handlePan}
                onPress={(position) => dispatch(pressMapFeature(resolvePress(position)))}
                onLongPress={(position) => dispatch(longPressMapFeature(resolvePress(position)))}
            />
            <MapNotes background={background} topInset={insets.top} />
            <MapLegend camera={camera} bottomInset={insets.bottom} />
        </View>
    );
}
