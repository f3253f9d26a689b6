import { getGridPosition } from '../../../test/fixtures/hike';
import { startLocationStore } from '../../../test/support/startLocationStore';
import { selectLocationStatus } from './locationSelectors';
import { locationActivated } from './locationSlice';
import { requestLocation } from './requestLocation';
import { selectMapLocation } from './selectMapLocation';
import { ACCESS_POLL_INTERVAL_MS } from './watchLocation';

jest.useFakeTimers();

async function startWatching(access = 'undetermined') {
    const context = await startLocationStore({ access });
    await context.dispatch(requestLocation());
    return context;
}

it('neither prompts nor watches at start-up', async () => {
    const { services } = await startLocationStore();

    expect(services.location.requestCount).toBe(0);
    expect(services.location.listeners.size).toBe(0);
});

it('uses a granted permission without a prompt', async () => {
    const { dispatch, services, advanceTime } = await startLocationStore();

    dispatch(locationActivated());
    await advanceTime();

    expect(services.location.requestCount).toBe(0);
    expect(services.location.listeners.size).toBe(1);
});

it('keeps one watch through repeated taps', async () => {
    const { dispatch, services } = await startWatching();

    await dispatch(requestLocation());

    expect(services.location.listeners.size).toBe(1);
});

it('stops watching in the background', async () => {
    const { services } = await startWatching();

    services.appLifecycle.setValue(false);

    expect(services.location.listeners.size).toBe(0);
});

it.each([
    ['denied', 'precise', 1],
    ['precise', 'precise', 1],
    ['precise', 'denied', 0],
])('follows access from %s to %s on return to the app', async (before, after, watchCount) => {
    const { services, advanceTime } = await startWatching(before);

    services.appLifecycle.setValue(false);
    services.location.access = after;
    services.appLifecycle.setValue(true);
    await advanceTime();

    expect(services.location.listeners.size).toBe(watchCount);
    expect(services.location.requestCount).toBe(1);
});

it('detects that location services were switched on without leaving the app', async () => {
    const { services, advanceTime, selectValue } = await startWatching('servicesOff');

    services.location.access = 'precise';
    await advanceTime(ACCESS_POLL_INTERVAL_MS);

    expect(selectValue(selectLocationStatus)).toBe('waiting');
});

it('starts a new watch after an error', async () => {
    const { services, advanceTime } = await startWatching();
    const [failedListener] = services.location.listeners;

    services.location.emitError();
    await advanceTime(ACCESS_POLL_INTERVAL_MS);

    expect(services.location.listeners.size).toBe(1);
    expect(services.location.listeners.has(failedListener)).toBe(false);
});

it('marks the dot as stale when fixes stop', async () => {
    const { emitFix, advanceTime, selectValue } = await startWatching();

    emitFix(getGridPosition(0));
    await advanceTime(90_000);

    expect(selectValue(selectMapLocation).isStale).toBe(true);
});

it('keeps the identity of the dot across a clock tick', async () => {
    const { emitFix, advanceTime, selectValue } = await startWatching();
    emitFix(getGridPosition(0));
    const mapLocation = selectValue(selectMapLocation);

    await advanceTime(30_000);

    expect(selectValue(selectMapLocation)).toBe(mapLocation);
});

it('keeps the status current while fixes repeat one position', async () => {
    const { emitFix, advanceTime, selectValue } = await startWatching();

    for (let fixCount = 0; fixCount < 20; fixCount++) {
        emitFix(getGridPosition(0));
        await advanceTime(30_000);
    }

    expect(selectValue(selectLocationStatus)).toBe('current');
});
