import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { COORDINATE, POSITION, REGION } from '../../../test/fixtures/mapRegion';
import { emitMapEvent, renderNativeMap } from '../../../test/support/nativeMap';
import { projectToScreen } from '../../domain/map/camera';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const IS_ANDROID = Platform.OS === 'android';

function startTouch({ x, y } = { x: 0, y: 0 }) {
    const nativeEvent = { locationX: x, locationY: y };
    return fireEvent(screen.getByLabelText('Map'), 'touchStart', { nativeEvent });
}

async function emitMarkerPress(markerCoordinate = COORDINATE) {
    await emitMapEvent('press', { coordinate: markerCoordinate, action: 'marker-press' });
    await emitMapEvent('markerPress', { coordinate: markerCoordinate });
}

describe('gestures', () => {
    it('reports each drag once', async () => {
        const { onPan } = await renderNativeMap();

        await emitMapEvent('panDrag');
        await emitMapEvent('panDrag');
        await emitMapEvent('regionChangeComplete', { region: REGION });
        await emitMapEvent('panDrag');

        expect(onPan).toHaveBeenCalledTimes(2);
    });

    it('counts a camera move as a pan only when a gesture started it', async () => {
        const { onPan } = await renderNativeMap();

        await emitMapEvent('regionChangeStart', { region: REGION, isGesture: false });
        expect(onPan).not.toHaveBeenCalled();

        await emitMapEvent('regionChangeStart', { region: REGION, isGesture: true });
        expect(onPan).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['press', 'onPress'],
        ['longPress', 'onLongPress'],
    ] as const)('reports the position of a %s', async (eventName, handlerName) => {
        const props = await renderNativeMap();

        await emitMapEvent(eventName, { coordinate: COORDINATE });

        expect(props[handlerName]).toHaveBeenCalledWith(POSITION);
    });

    it('counts a double tap as a pan', async () => {
        const { onPan } = await renderNativeMap();

        await emitMapEvent('doublePress', { coordinate: COORDINATE });

        expect(onPan).toHaveBeenCalledTimes(1);
    });

    it('reports a marker press at the touch on Android, and at the marker on iOS', async () => {
        const map = await renderNativeMap();

        await startTouch(projectToScreen(POSITION, map));
        await emitMarkerPress({ latitude: 49.251, longitude: 20.1 });

        expect(jest.mocked(map.onPress).mock.calls).toEqual([
            [{ lat: expect.closeTo(IS_ANDROID ? 49.25 : 49.251, 6), lon: expect.closeTo(20.1, 6) }],
        ]);
    });

    it('ignores a map press of the touch that a marker reported', async () => {
        const { onPress } = await renderNativeMap();
        await startTouch();
        await emitMarkerPress();

        await emitMapEvent('press', { coordinate: COORDINATE });

        expect(onPress).toHaveBeenCalledTimes(1);
    });

    it('reports a map press of the next touch', async () => {
        const { onPress } = await renderNativeMap();
        await startTouch();
        await emitMarkerPress();

        await startTouch();
        await emitMapEvent('press', { coordinate: COORDINATE });

        expect(onPress).toHaveBeenCalledTimes(2);
    });
});
