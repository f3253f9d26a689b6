import { act } from '@testing-library/react-native';
import { createRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { COORDINATE, POSITION, REGION } from '../../../test/fixtures/mapRegion';
import { emitMapEvent, getMapProps, renderNativeMap } from '../../../test/support/nativeMap';
import type { MapViewHandle } from './mapView';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

async function startCameraMove() {
    jest.useFakeTimers();
    const ref = createRef<MapViewHandle>();
    const map = await renderNativeMap({ ref });
    await act(() => ref.current!.moveCamera({ center: POSITION, zoom: 14 }));
    return map;
}

afterEach(() => {
    jest.mocked(useReducedMotion).mockReset();
    jest.restoreAllMocks();
    jest.useRealTimers();
});

describe('camera', () => {
    it('reports the centre and zoom of a settled region', async () => {
        const { onCameraChange } = await renderNativeMap();

        await emitMapEvent('regionChangeComplete', { region: REGION });

        expect(onCameraChange).toHaveBeenLastCalledWith({ center: POSITION, zoom: 14 });
    });

    it('holds a move until the map is ready and laid out', async () => {
        const ref = createRef<MapViewHandle>();
        const { animateToRegion } = await renderNativeMap({ ref }, { isReady: false });

        await act(() => ref.current!.moveCamera({ center: POSITION, zoom: 14 }));
        await emitMapEvent('mapReady');
        expect(animateToRegion).not.toHaveBeenCalled();
        await emitMapEvent('layout');

        expect(animateToRegion.mock.calls).toMatchObject([
            [{ ...COORDINATE, longitudeDelta: expect.closeTo(REGION.longitudeDelta, 5) }, 0],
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

        await emitMapEvent('regionChangeComplete', { region: REGION });
        await act(() => jest.advanceTimersByTime(200));
        expect(getMapProps().mapPadding).not.toEqual(mapPadding);
    });

    it('reports the target of a move that ends without an event', async () => {
        const { onCameraChange } = await startCameraMove();

        await act(() => jest.advanceTimersByTime(1000));

        expect(jest.mocked(onCameraChange).mock.calls).toEqual([[{ center: POSITION, zoom: 14 }]]);
    });

    it('does not report the target of a move that a drag interrupts', async () => {
        const { onCameraChange } = await startCameraMove();

        await emitMapEvent('panDrag');
        await act(() => jest.advanceTimersByTime(1000));

        expect(onCameraChange).not.toHaveBeenCalled();
    });
});
