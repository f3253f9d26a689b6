import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { emitMapEvent, getHostViews, renderNativeMap } from '../../../test/support/nativeMap';
import { projectToScreen } from '../../domain/map/camera';
import type { MapViewHandle } from './mapView';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const IS_ANDROID = Platform.OS === 'android';
const coordinate = { latitude: 49.25, longitude: 20.1 };
const position = { lat: 49.25, lon: 20.1 };
/** What a map 390 pt wide shows at zoom 14. */
const region = { ...coordinate, latitudeDelta: 0.04, longitudeDelta: 0.033474 };

const getMapProps = () => getHostViews('MapView')[0].props;

async function startCameraMove() {
    jest.useFakeTimers();
    const ref = createRef<MapViewHandle>();
    const map = await renderNativeMap({ ref });
    await act(() => ref.current!.moveCamera({ center: position, zoom: 14 }));
    return map;
}

function startTouch({ x, y } = { x: 0, y: 0 }) {
    const nativeEvent = { locationX: x, locationY: y };
    return fireEvent(screen.getByLabelText('Map'), 'touchStart', { nativeEvent });
}

async function emitMarkerPress(markerCoordinate = coordinate) {
    await emitMapEvent('press', { coordinate: markerCoordinate, action: 'marker-press' });
    await emitMapEvent('markerPress', { coordinate: markerCoordinate });
}

afterEach(() => {
    jest.mocked(useReducedMotion).mockReset();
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
        jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 60, right: 0, bottom: 30, left: 0 });

        await renderNativeMap({ logoInset: 250 });

        expect(getMapProps().mapPadding).toMatchObject(
            IS_ANDROID ? { top: 250, bottom: 250 } : { top: 190, bottom: 220 },
        );
    });

    it('is one labelled image to a screen reader', async () => {
        await renderNativeMap();

        expect(screen.getByRole('img', { name: 'Map' })).toBeVisible();
        expect(getMapProps().importantForAccessibility).toBe('no-hide-descendants');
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

    it.each([
        [false, 400],
        [true, 0],
    ])('with reduced motion %s moves in %i ms', async (isMotionReduced, expectedDurationMs) => {
        jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

        const { animateToRegion } = await startCameraMove();

        expect(animateToRegion).toHaveBeenLastCalledWith(expect.anything(), expectedDurationMs);
    });

    it('keeps a panned camera when the map becomes ready a second time', async () => {
        const { animateToRegion } = await renderNativeMap();
        await emitMapEvent('panDrag');
        animateToRegion.mockClear();

        await emitMapEvent('mapReady');

        expect(animateToRegion).not.toHaveBeenCalled();
    });

    it('changes the padding only after the move has ended', async () => {
        const { updateProps } = await startCameraMove();
        const { mapPadding } = getMapProps();

        await updateProps({ logoInset: 300 });
        await act(() => jest.advanceTimersByTime(400));
        expect(getMapProps().mapPadding).toEqual(mapPadding);

        await emitMapEvent('regionChangeComplete', { region });
        await act(() => jest.advanceTimersByTime(200));
        expect(getMapProps().mapPadding).not.toEqual(mapPadding);
    });

    it('reports the target of a move that ends without an event', async () => {
        const { onCameraChange } = await startCameraMove();

        await act(() => jest.advanceTimersByTime(1000));

        expect(jest.mocked(onCameraChange).mock.calls).toEqual([[{ center: position, zoom: 14 }]]);
    });

    it('does not report the target of a move that a drag interrupts', async () => {
        const { onCameraChange } = await startCameraMove();

        await emitMapEvent('panDrag');
        await act(() => jest.advanceTimersByTime(1000));

        expect(onCameraChange).not.toHaveBeenCalled();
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

    it('counts a double tap as a pan', async () => {
        const { onPan } = await renderNativeMap();

        await emitMapEvent('doublePress', { coordinate });

        expect(onPan).toHaveBeenCalledTimes(1);
    });

    it('reports a marker press at the touch on Android, and at the marker on iOS', async () => {
        const map = await renderNativeMap();

        await startTouch(projectToScreen(position, map));
        await emitMarkerPress({ latitude: 49.251, longitude: 20.1 });

        expect(jest.mocked(map.onPress).mock.calls).toEqual([
            [{ lat: expect.closeTo(IS_ANDROID ? 49.25 : 49.251, 6), lon: expect.closeTo(20.1, 6) }],
        ]);
    });

    it('ignores a map press of the touch that a marker reported', async () => {
        const { onPress } = await renderNativeMap();
        await startTouch();
        await emitMarkerPress();

        await emitMapEvent('press', { coordinate });

        expect(onPress).toHaveBeenCalledTimes(1);
    });

    it('reports a map press of the next touch', async () => {
        const { onPress } = await renderNativeMap();
        await startTouch();
        await emitMarkerPress();

        await startTouch();
        await emitMapEvent('press', { coordinate });

        expect(onPress).toHaveBeenCalledTimes(2);
    });
});
