import { act } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { emitMapEvent, getHostViews, renderNativeMap } from '../../../test/support/nativeMap';
import type { MapViewHandle } from './mapView';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const IS_ANDROID = Platform.OS === 'android';
const coordinate = { latitude: 49.25, longitude: 20.1 };
const position = { lat: 49.25, lon: 20.1 };
/** What a map 390 pt wide shows at zoom 14. */
const region = { ...coordinate, latitudeDelta: 0.04, longitudeDelta: 0.033474 };

const getMapProps = () => getHostViews('MapView')[0].props;

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

describe('background', () => {
    it("is a flat, light map without the provider's places and controls", async () => {
        await renderNativeMap();

        expect(getMapProps()).toMatchObject({
            pitchEnabled: false,
            rotateEnabled: false,
            showsPointsOfInterests: false,
            toolbarEnabled: false,
            moveOnMarkerPress: false,
            userInterfaceStyle: 'light',
            customMapStyleString: expect.stringContaining('"poi"'),
        });
    });

    it("replaces the provider's map with relief tiles read from the device", async () => {
        const { reliefTiles } = await renderNativeMap();

        expect(getMapProps().mapType).toBe(IS_ANDROID ? 'none' : 'standard');
        expect(getHostViews('UrlTile')[0].props).toMatchObject({
            urlTemplate: expect.stringMatching(/^file:/),
            tileCachePath: reliefTiles.directoryPath,
            offlineMode: true,
            tileSize: 256,
            doubleTileSize: IS_ANDROID,
            maximumNativeZ: 15,
            zIndex: -1,
            shouldReplaceMapContent: true,
        });
    });

    it.each(['standard', 'satellite'] as const)(
        'uses the %s map type alone',
        async (background) => {
            await renderNativeMap({ background });

            expect(getMapProps().mapType).toBe(background);
            expect(getHostViews('UrlTile')).toHaveLength(0);
        },
    );

    it("lifts the provider's logo without moving the centre", async () => {
        await renderNativeMap({ logoInset: 250 });

        expect(getMapProps().mapPadding).toEqual({ top: 250, right: 0, bottom: 250, left: 0 });
    });
});

describe('camera', () => {
    it('reports the centre and zoom of a settled region', async () => {
        const { onCameraChange } = await renderNativeMap();

        await emitMapEvent('regionChangeComplete', { region });

        expect(onCameraChange).toHaveBeenLastCalledWith({ center: position, zoom: 14 });
    });

    it('holds a move until the map is ready and laid out', async () => {
        const ref = createRef<MapViewHandle>();
        const { animateToRegion } = await renderNativeMap({ ref }, { isReady: false });

        await act(() => ref.current!.moveCamera({ center: position, zoom: 14 }));
        await emitMapEvent('mapReady');
        expect(animateToRegion).not.toHaveBeenCalled();
        await emitMapEvent('layout');

        expect(animateToRegion.mock.calls).toMatchObject([
            [{ ...coordinate, longitudeDelta: expect.closeTo(region.longitudeDelta, 5) }, 0],
        ]);
    });

    it('keeps a panned camera when the map becomes ready a second time', async () => {
        const { animateToRegion } = await renderNativeMap();
        await emitMapEvent('panDrag');
        animateToRegion.mockClear();

        await emitMapEvent('mapReady');

        expect(animateToRegion).not.toHaveBeenCalled();
    });

    it('changes the padding only after the last move has ended', async () => {
        jest.useFakeTimers();
        const ref = createRef<MapViewHandle>();
        const { updateProps } = await renderNativeMap({ ref, logoInset: 100 });

        await updateProps({ logoInset: 300 });
        await act(() => jest.advanceTimersByTime(300));
        await act(() => ref.current!.moveCamera({ center: position, zoom: 14 }));
        await act(() => jest.advanceTimersByTime(400));
        expect(getMapProps().mapPadding.bottom).toBe(100);

        await act(() => jest.advanceTimersByTime(200));
        expect(getMapProps().mapPadding.bottom).toBe(300);
    });
});

describe('gestures', () => {
    it('reports each drag once', async () => {
        const { onPan } = await renderNativeMap();

        await emitMapEvent('panDrag');
        await emitMapEvent('panDrag');
        await emitMapEvent('regionChangeComplete', { region });
        await emitMapEvent('panDrag');

        expect(onPan).toHaveBeenCalledTimes(2);
    });

    it('counts a camera move as a pan only when a gesture started it', async () => {
        const { onPan } = await renderNativeMap();

        await emitMapEvent('regionChangeStart', { region, isGesture: false });
        expect(onPan).not.toHaveBeenCalled();

        await emitMapEvent('regionChangeStart', { region, isGesture: true });
        expect(onPan).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['press', 'onPress'],
        ['longPress', 'onLongPress'],
    ] as const)('reports the position of a %s', async (eventName, handlerName) => {
        const props = await renderNativeMap();

        await emitMapEvent(eventName, { coordinate });

        expect(props[handlerName]).toHaveBeenCalledWith(position);
    });

    it('reports a press on a marker once', async () => {
        const { onPress } = await renderNativeMap();

        await emitMapEvent('press', { coordinate, action: 'marker-press' });
        await emitMapEvent('markerPress', { coordinate });
        if (!IS_ANDROID) {
            await emitMapEvent('press', { coordinate });
        }

        expect(jest.mocked(onPress).mock.calls).toEqual([[position]]);
    });
});
