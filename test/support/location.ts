import { act } from '@testing-library/react-native';

import type { LatLon } from '../../src/domain/geo/geometry';
import type { LocationAccess, LocationFix } from '../../src/domain/location/locationFix';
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
    const stored = hikePointIds ? { hike: createStoredHike(hikePointIds) } : {};
    const services = createFakeServices({ stored });
    services.location.access = access;
    return renderApp(services);
}
