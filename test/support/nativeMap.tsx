import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import type { MapViewProps } from '../../src/services/map/mapView';
import { NativeMapView } from '../../src/services/map/NativeMapView';
import { FakeReliefTileStore } from '../fakes/FakeReliefTileStore';
import { PHONE_SIZE } from '../fixtures/map';

type HostViewName = 'MapView' | 'Polyline' | 'Marker' | 'UrlTile' | 'Circle';

/** The host views are named `RNMapsX` or `AIRMapX`, depending on the platform. */
export function getHostViews(name: HostViewName) {
    return screen.container.queryAll((view) =>
        new RegExp(`^(RNMaps|AIRMap)${name}$`).test(view.type),
    );
}

export function emitMapEvent(eventName: string, nativeEvent = {}) {
    return fireEvent(getHostViews('MapView')[0], eventName, { nativeEvent });
}

/** The test file mocks `NativeAirMapsModule`; the library's real JavaScript then renders. */
export async function renderNativeMap(
    overrides: Partial<MapViewProps> = {},
    { isReady = true } = {},
) {
    const props = {
        accessibilityLabel: 'Map',
        size: PHONE_SIZE,
        camera: { center: { lat: 49.2, lon: 20 }, zoom: 12 },
        background: 'relief' as const,
        reliefTiles: new FakeReliefTileStore(),
        lineLayers: [],
        markers: { symbols: [], labels: [], badges: [] },
        location: null,
        logoInset: 96,
        onCameraChange: jest.fn(),
        onPan: jest.fn(),
        onPress: jest.fn(),
        onLongPress: jest.fn(),
        ...overrides,
    };
    const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
    await render(<NativeMapView {...props} />);
    if (isReady) {
        await emitMapEvent('layout');
        await emitMapEvent('mapReady');
    }
    const updateProps = (changes: Partial<MapViewProps>) =>
        screen.rerender(<NativeMapView {...props} {...changes} />);
    return { ...props, animateToRegion, updateProps };
}

export function getMapProps() {
    return getHostViews('MapView')[0].props;
}
