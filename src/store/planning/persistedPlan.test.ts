import { flushPromises } from '../../../test/support/flushPromises';
import { PLANNING_NETWORK, startPlanningStore } from '../../../test/support/startPlanningStore';
import { startStore } from '../../../test/support/startStore';
import { settingsChanged } from '../settings/settingsSlice';
import { planningExited, planOptionsChanged, selectIsPlanning } from './planningSlice';
import { selectCurrentPlan, selectTripDate } from './routeSelectors';

async function restartStore(services) {
    // Lets the pending autosave finish.
    await flushPromises();
    const { store } = await startStore({ services, network: PLANNING_NETWORK });
    return store.getState();
}

it('restores the points, goal and options after a restart', async () => {
    const options = {
        tripDate: '2027-08-01',
        startTime: '06:30',
        maxDifficulty: 3,
        avoidedSectionIds: ['c-d'],
    };
    const { dispatch, services } = await startPlanningStore(['a', 'c', 'b', 'a'], options);
    dispatch(settingsChanged({ goal: 'shortest' }));

    const state = await restartStore(services);

    expect(selectCurrentPlan(state)).toEqual({
        pointIds: ['a', 'c', 'b', 'a'],
        goal: 'shortest',
        options,
    });
});

it('does not restore an option that was cleared', async () => {
    const { dispatch, services } = await startPlanningStore(['a', 'b'], { maxDifficulty: 3 });
    dispatch(planOptionsChanged({ maxDifficulty: undefined }));

    expect(selectCurrentPlan(await restartStore(services)).options).toEqual({});
});

it('starts outside planning mode after an exit', async () => {
    const { dispatch, services } = await startPlanningStore(['a', 'b']);
    dispatch(planningExited());

    expect(selectIsPlanning(await restartStore(services))).toBe(false);
});

it('treats a restored trip date in the past as today', async () => {
    const { services } = await startPlanningStore(['a', 'b'], { tripDate: '2027-08-01' });
    services.clock.nowMs = Date.parse('2027-11-05T10:00:00+01:00');

    expect(selectTripDate(await restartStore(services))).toBe('2027-11-05');
});
