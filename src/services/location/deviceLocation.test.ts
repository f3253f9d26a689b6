import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { flushPromises } from '../../../test/support/flushPromises';
import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

const watch = { remove: jest.fn() };
const listener = { onFix: jest.fn(), onError: jest.fn() };

function createLocation(timestamp, overrides = {}) {
    const coords = {
        latitude: 49.2,
        longitude: 20,
        accuracy: 5,
        altitude: 2042,
        altitudeAccuracy: 9,
    };
    return { timestamp, coords: { ...coords, ...overrides } };
}

function emitLocation(location) {
    Location.watchPositionAsync.mock.lastCall[1](location);
}

beforeEach(() => {
    jest.clearAllMocks();
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.watchPositionAsync.mockResolvedValue(watch);
});

describe('access', () => {
    it.each([
        ['undetermined', { status: 'undetermined', granted: false }],
        ['denied', DENIED],
        ['precise', { ...GRANTED, ios: { accuracy: 'full' } }],
        ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
        ['precise', { ...GRANTED, android: { accuracy: 'fine' } }],
        ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
    ])('is %s for %j, without a prompt', async (expected, permission) => {
        Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

        expect(await deviceLocation.checkAccess()).toBe(expected);
        expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    });

    it('names disabled services rather than the denial that they cause', async () => {
        Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);
        Location.hasServicesEnabledAsync.mockResolvedValue(false);

        expect(await deviceLocation.requestAccess()).toBe('servicesOff');
    });
});

describe('subscribe', () => {
    it('requests fixes at rest, and no system dialog', () => {
        deviceLocation.subscribe(listener);

        expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
            distanceInterval: 0,
            mayShowUserSettingsDialog: false,
        });
    });

    it('converts a location, with its altitude above sea level', () => {
        deviceLocation.subscribe(listener);

        emitLocation(createLocation(1000));

        expect(listener.onFix).toHaveBeenCalledWith({
            lat: 49.2,
            lon: 20,
            accuracyM: 5,
            altitudeM: Platform.OS === 'android' ? 2000 : 2042,
            timestampMs: expect.any(Number),
        });
    });

    it('stamps a live fix with the device clock on Android only', () => {
        const startMs = Date.now();
        deviceLocation.subscribe(listener);

        emitLocation(createLocation(startMs - 300_000));

        const { timestampMs } = listener.onFix.mock.lastCall[0];
        expect(timestampMs >= startMs).toBe(Platform.OS === 'android');
    });

    it.each([0, -1, null])('omits an altitude whose accuracy is %s', (altitudeAccuracy) => {
        deviceLocation.subscribe(listener);

        emitLocation(createLocation(1000, { altitudeAccuracy }));

        expect(listener.onFix.mock.lastCall[0].altitudeM).toBeNull();
    });

    it('starts with the last known position', async () => {
        Location.getLastKnownPositionAsync.mockResolvedValue(createLocation(500));

        deviceLocation.subscribe(listener);
        await flushPromises();

        expect(listener.onFix.mock.lastCall[0].timestampMs).toBe(500);
    });

    it('does not replace a live fix with the last known position', async () => {
        Location.getLastKnownPositionAsync.mockResolvedValue(createLocation(500));
        deviceLocation.subscribe(listener);

        emitLocation(createLocation(1000));
        await flushPromises();

        expect(listener.onFix).toHaveBeenCalledTimes(1);
    });

    it('removes a watch that starts after the unsubscription', async () => {
        deviceLocation.subscribe(listener)();

        emitLocation(createLocation(1000));
        await flushPromises();

        expect(watch.remove).toHaveBeenCalledTimes(1);
        expect(listener.onFix).not.toHaveBeenCalled();
    });

    it('reports a watch that is refused', async () => {
        Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

        deviceLocation.subscribe(listener);
        await flushPromises();

        expect(listener.onError).toHaveBeenCalledTimes(1);
    });

    it('reports a watch that fails later', () => {
        deviceLocation.subscribe(listener);

        Location.watchPositionAsync.mock.lastCall[2]('Location services are disabled');

        expect(listener.onError).toHaveBeenCalledTimes(1);
    });
});

it('opens the location settings on Android, and the app settings on iOS', async () => {
    await deviceLocation.openServiceSettings();

    expect(
        Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings,
    ).toHaveBeenCalledTimes(1);
});
