import type { LocationAccess } from '../../src/domain/location/locationFix';
import type { Clock } from '../../src/services/clock';
import type { LocationService } from '../../src/services/location/locationService';

const ACCESS_BY_PERMISSION: Record<PermissionState, LocationAccess> = {
    prompt: 'undetermined',
    denied: 'denied',
    granted: 'precise',
};

export function createBrowserLocation(clock: Clock): LocationService {
    return {
        async checkAccess() {
            const { state } = await navigator.permissions.query({ name: 'geolocation' });
            return ACCESS_BY_PERMISSION[state];
        },
        requestAccess: () =>
            new Promise((resolve) =>
                navigator.geolocation.getCurrentPosition(
                    () => resolve('precise'),
                    (error) =>
                        resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'precise'),
                    { timeout: 0 },
                ),
            ),
        subscribe({ onFix, onError }) {
            const watchId = navigator.geolocation.watchPosition(
                ({ coords }) =>
                    onFix({
                        lat: coords.latitude,
                        lon: coords.longitude,
                        accuracyM: coords.accuracy,
                        altitudeM: coords.altitude,
                        timestampMs: clock.getNowMs(),
                    }),
                (error) => error.code === error.PERMISSION_DENIED && onError(),
                { enableHighAccuracy: true },
            );
            return () => navigator.geolocation.clearWatch(watchId);
        },
        openServiceSettings: async () => window.alert('A phone opens its location settings here.'),
    };
}
