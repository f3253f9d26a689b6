import { act } from '@testing-library/react-native';

import type { LatLon } from '../../src/domain/geo/geometry';
import type { LocationAccess, LocationFix } from '../../src/domain/location/locationFix';
import { hikeEntry } from '../../src/storage/hikeEntry';
import { getStorageKey } from '../../src/storage/storageEntry';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFix } from '../fixtures/hike';
import { createStoredHike } from '../fixtures/storedHike';
import { renderApp } from './renderApp';

export async function emitFix(
    services: FakeServices,
    position: LatLon,
    overrides: Partial<LocationFix> = {},
) {
    const fix = createFix(position, 0, { timestampMs: services.clock.nowMs, ...overrides });
    await act(() => services.location.emitFix(fix));
}

/** With `hikePointIds`, the app starts in hike mode. */
export function renderAppWithAccess(access: LocationAccess, hikePointIds?: string[]) {
    const services = createFakeServices();
    services.location.access = access;
    if (hikePointIds) {
        services.keyValueStore.values.set(
            getStorageKey(hikeEntry),
            JSON.stringify(createStoredHike(hikePointIds)),
        );
    }
    return renderApp(services);
}
