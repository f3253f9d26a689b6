import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { HOUR_MS } from '../../domain/calendar/tatraTime';
import type { LocationAccess, LocationFix } from '../../domain/location/locationFix';
import type { Unsubscribe } from '../subscription';
import type { LocationListener, LocationService } from './locationService';

/** Sea level above the WGS 84 ellipsoid. The EGM96 geoid gives 41.5 to 42.7 m across the Tatras. */
const GEOID_HEIGHT_M = 42;
/** Large enough that the fix is shown as inaccurate. */
const UNKNOWN_ACCURACY_M = 500;

const WATCH_OPTIONS: Location.LocationOptions = {
    accuracy: Location.Accuracy.Highest,
    timeInterval: 2000,
    // With a distance filter, a resting hiker would receive no fix and appear to have no signal.
    distanceInterval: 0,
    // Otherwise Android prompts for network location, and refuses the watch if the user declines.
    mayShowUserSettingsDialog: false,
};

async function resolveAccess(
    permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
    // iOS reports the permission as denied while location services are off.
    if (!(await Location.hasServicesEnabledAsync())) {
        return 'servicesOff';
    }
    if (!permission.granted) {
        return permission.status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
    }
    const isApproximate =
        permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'precise';
}

/** For a value that was not measured, Android reports an accuracy of 0 and iOS a negative one. */
function isMeasured(accuracyM: number | null): accuracyM is number {
    return accuracyM !== null && accuracyM > 0;
}

function createFix({ coords, timestamp }: Location.LocationObject): LocationFix {
    const { latitude, longitude, accuracy, altitude, altitudeAccuracy } = coords;
    // Android measures altitude from the ellipsoid, and iOS from sea level.
    const seaLevelM = Platform.OS === 'android' ? GEOID_HEIGHT_M : 0;
    return {
        lat: latitude,
        lon: longitude,
        accuracyM: isMeasured(accuracy) ? accuracy : UNKNOWN_ACCURACY_M,
        altitudeM: altitude !== null && isMeasured(altitudeAccuracy) ? altitude - seaLevelM : null,
        timestampMs: timestamp,
    };
}

/**
 * Android may stamp a fix with satellite time, so a phone clock that runs a minute fast would make
 * every fix stale. Its watch delivers no fix older than `timeInterval`; that of iOS may.
 */
function applyDeviceClock(location: Location.LocationObject): Location.LocationObject {
    return Platform.OS === 'android' ? { ...location, timestamp: Date.now() } : location;
}

function subscribeToFixes({ onFix, onError }: LocationListener): Unsubscribe {
    let isSubscribed = true;
    let hasFix = false;

    function handleLocation(location: Location.LocationObject): void {
        hasFix = true;
        if (isSubscribed) {
            onFix(createFix(location));
        }
    }

    function handleError(): void {
        if (isSubscribed) {
            onError();
        }
    }

    // Offline, the first satellite fix can take minutes. The watch reports any shared failure.
    Location.getLastKnownPositionAsync({ maxAge: HOUR_MS }).then(
        (location) => location && !hasFix && handleLocation(location),
        () => undefined,
    );
    const pendingWatch = Location.watchPositionAsync(
        WATCH_OPTIONS,
        (location) => handleLocation(applyDeviceClock(location)),
        handleError,
    ).catch(handleError);

    return () => {
        isSubscribed = false;
        void pendingWatch.then((watch) => watch?.remove());
    };
}

export const deviceLocation: LocationService = {
    checkAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),
    subscribe: subscribeToFixes,
    openServiceSettings: () =>
        Platform.OS === 'android'
            ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
            : Linking.openSettings(),
};
