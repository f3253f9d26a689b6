import type { LatLon } from '../../src/domain/geo/geometry';
import type { LocationAccess, LocationFix } from '../../src/domain/location/locationFix';
import { startHike } from '../../src/store/hike/hikeLifecycle';
import type { RootState } from '../../src/store/types';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFix, LINE_NETWORK } from '../fixtures/hike';
import { startStore } from './startStore';

/** Needs fake timers. Passing the same `services` again simulates a restart. */
export async function startLocationStore({
    access = 'precise' as LocationAccess,
    services = createFakeServices(),
    network = LINE_NETWORK,
} = {}) {
    services.location.access = access;
    services.location.listeners.clear();
    const { store } = await startStore({ services, network });

    async function advanceTime(durationMs = 0) {
        services.clock.nowMs += durationMs;
        await jest.advanceTimersByTimeAsync(durationMs);
    }

    await advanceTime();
    return {
        dispatch: store.dispatch,
        services,
        advanceTime,
        selectValue: <Value>(selector: (state: RootState) => Value) => selector(store.getState()),
        emitFix(position: LatLon, overrides: Partial<LocationFix> = {}) {
            const timestampMs = services.clock.nowMs;
            services.location.emitFix(createFix(position, 0, { timestampMs, ...overrides }));
        },
    };
}

export async function startHikeStore(pointIds: string[], options = {}) {
    const context = await startLocationStore(options);
    context.dispatch(startHike({ pointIds, goal: 'quickest', options: {} }));
    await context.advanceTime();
    return context;
}
