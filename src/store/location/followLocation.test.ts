import { getGridPosition } from '../../../test/fixtures/hike';
import { startLocationStore } from '../../../test/support/startLocationStore';
import { cameraRequested, featureSelected, mapPanned, selectCameraRequest } from '../map/mapSlice';
import { requestLocation } from './requestLocation';

jest.useFakeTimers();

async function startFollowing(accuracyM = 10) {
    const context = await startLocationStore();
    await context.dispatch(requestLocation());
    context.emitFix(getGridPosition(0), { accuracyM });
    return { ...context, getRequest: () => context.selectValue(selectCameraRequest) };
}

it('zooms in on the first fix', async () => {
    const { getRequest } = await startFollowing();

    expect(getRequest()).toMatchObject({ position: getGridPosition(0), minZoom: 14.5 });
});

it('keeps the zoom for later fixes', async () => {
    const { emitFix, getRequest } = await startFollowing();

    emitFix(getGridPosition(20));

    expect(getRequest()).toMatchObject({ position: getGridPosition(20), minZoom: 0 });
});

it('zooms in when an accurate fix follows an approximate one', async () => {
    const { emitFix, getRequest } = await startFollowing(2000);

    emitFix(getGridPosition(0));

    expect(getRequest().minZoom).toBe(14.5);
});

it.each([
    ['jitter', getGridPosition(10)],
    ['a fix outside the Tatras', { lat: 50.06, lon: 19.94 }],
])('does not move the camera for %s', async (_title, position) => {
    const { emitFix, getRequest } = await startFollowing();
    const request = getRequest();

    emitFix(position);

    expect(getRequest()).toBe(request);
});

it.each([
    ['a pan', mapPanned()],
    ['another camera request', cameraRequested({ type: 'center', position: getGridPosition(900) })],
    ['opening a sheet', featureSelected({ type: 'point', pointId: 'b' })],
])('requests no camera move after %s', async (_title, action) => {
    const { dispatch, emitFix, getRequest } = await startFollowing();
    dispatch(action);
    const request = getRequest();

    emitFix(getGridPosition(100));

    expect(getRequest()).toBe(request);
});

it('follows again after a tap on the location button', async () => {
    const { dispatch, emitFix, getRequest } = await startFollowing();
    dispatch(mapPanned());
    emitFix(getGridPosition(100));

    await dispatch(requestLocation());

    expect(getRequest()).toMatchObject({ position: getGridPosition(100) });
});
