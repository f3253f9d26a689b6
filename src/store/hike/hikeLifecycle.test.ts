import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { getGridPosition } from '../../../test/fixtures/hike';
import { createNetwork, createSection } from '../../../test/fixtures/network';
import { getSectionIds, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { startHikeStore, startLocationStore } from '../../../test/support/startLocationStore';
import { HOUR_MS } from '../../domain/calendar/tatraTime';
import {
    selectDisplayedRoute,
    selectDisplayedWaypointIds,
    selectWalkedDistanceM,
} from '../displayedRoute';
import { pressMapFeature } from '../map/mapPresses';
import { requestPlan } from '../planning/planLifecycle';
import { planningStarted, selectWaypointIds } from '../planning/planningSlice';
import { selectCurrentPlan } from '../planning/routeSelectors';
import { settingsChanged } from '../settings/settingsSlice';
import { selectSnackbarContent } from '../snackbar/snackbarSlice';
import { endHike, startHike } from './hikeLifecycle';
import { selectHikeGuidance } from './hikeSelectors';
import { selectHasObsoleteHike, selectIsHiking } from './hikeSlice';

jest.useFakeTimers();

const PARALLEL_NETWORK = createNetwork([
    createSection('a', 'b', { id: 'quick', seasonalClosure: WINTER_CLOSURE }),
    createSection('a', 'b', { id: 'short', distanceM: 500, timeForwardMin: 60 }),
]);

function createPlan(pointIds, options = {}) {
    return { pointIds, goal: 'quickest', options };
}

function selectSectionIds(state) {
    return getSectionIds(selectDisplayedRoute(state).steps);
}

async function startPlannedHike(options = {}) {
    const context = await startLocationStore(options);
    context.dispatch(planningStarted({ pointIds: ['a', 'b'] }));
    context.dispatch(startHike(context.selectValue(selectCurrentPlan)));
    return context;
}

it('starts without a permission prompt', async () => {
    const { services, selectValue } = await startHikeStore(['a', 'c'], { access: 'undetermined' });

    expect(selectValue(selectIsHiking)).toBe(true);
    expect(services.location.requestCount).toBe(0);
});

it('refuses a plan that has no route', async () => {
    const { dispatch, selectValue } = await startLocationStore();

    expect(dispatch(startHike(createPlan(['a', 'unknown'])))).toBe(false);
    expect(selectValue(selectSnackbarContent).message).toBe('No trail connects these points');
});

it('does not add a tapped point to the route', async () => {
    const { dispatch, selectValue } = await startPlannedHike();

    dispatch(pressMapFeature({ type: 'point', pointId: 'c' }));

    expect(selectValue(selectDisplayedWaypointIds)).toEqual(['a', 'b']);
});

it('reopens the plan when the hike ends', async () => {
    const { dispatch, selectValue } = await startPlannedHike();

    dispatch(endHike());

    expect(selectValue(selectWaypointIds)).toEqual(['a', 'b']);
});

it('opens a plan requested during the hike only once the hike ends', async () => {
    const { dispatch, selectValue } = await startHikeStore(['a', 'b']);

    dispatch(requestPlan({ pointIds: ['c', 'a'] }));
    expect(selectValue(selectWaypointIds)).toEqual([]);

    dispatch(endHike());
    expect(selectValue(selectWaypointIds)).toEqual(['c', 'a']);
});

it('restores a replaced hike with its progress', async () => {
    const { dispatch, emitFix, selectValue } = await startHikeStore(['a', 'c']);
    emitFix(getGridPosition(60));
    dispatch(startHike(createPlan(['b', 'c'])));

    dispatch(selectValue(selectSnackbarContent).button.action);

    expect(selectValue(selectDisplayedWaypointIds)).toEqual(['a', 'c']);
    expect(selectValue(selectWalkedDistanceM)).toBeCloseTo(60);
});

it('keeps its route when the goal changes', async () => {
    const { dispatch, selectValue } = await startHikeStore(['a', 'b'], {
        network: PARALLEL_NETWORK,
    });

    dispatch(settingsChanged({ goal: 'shortest' }));

    expect(selectValue(selectSectionIds)).toEqual(['quick']);
});

it('keeps its route when a closure begins at midnight, also after a restart', async () => {
    const options = {
        network: PARALLEL_NETWORK,
        services: createFakeServices({ now: '2027-10-31T23:30:00+01:00' }),
    };
    const firstRun = await startHikeStore(['a', 'b'], options);

    await firstRun.advanceTime(HOUR_MS);
    const secondRun = await startLocationStore(options);

    expect(firstRun.selectValue(selectSectionIds)).toEqual(['quick']);
    expect(secondRun.selectValue(selectSectionIds)).toEqual(['quick']);
});

it('warns of a closure that begins during the night at a hut', async () => {
    const { advanceTime, selectValue } = await startHikeStore(['a', 'b'], {
        network: PARALLEL_NETWORK,
        services: createFakeServices({ now: '2027-10-31T23:30:00+01:00' }),
    });

    await advanceTime(HOUR_MS);

    expect(selectValue(selectHikeGuidance).isClosureAhead).toBe(true);
});

it('warns when a route planned for summer is closed today', async () => {
    const services = createFakeServices({ now: '2027-01-08T08:00:00+01:00' });
    const { dispatch, selectValue } = await startLocationStore({
        network: PARALLEL_NETWORK,
        services,
    });

    dispatch(startHike(createPlan(['a', 'b'], { tripDate: '2027-07-15' })));

    expect(selectValue(selectHikeGuidance).isClosureAhead).toBe(true);
});

it('resumes tracking after a restart', async () => {
    const { services } = await startHikeStore(['a', 'c']);
    const { emitFix, selectValue } = await startLocationStore({ services });

    emitFix(getGridPosition(700));

    expect(selectValue(selectWalkedDistanceM)).toBeCloseTo(700);
});

describe('a stored hike whose section is missing from the trail data', () => {
    async function restartAfterDataUpdate() {
        const { services, advanceTime } = await startPlannedHike({ network: PARALLEL_NETWORK });
        await advanceTime();
        return startLocationStore({ services });
    }

    it('is reported instead of resumed', async () => {
        const { selectValue } = await restartAfterDataUpdate();

        expect(selectValue(selectIsHiking)).toBe(false);
        expect(selectValue(selectHasObsoleteHike)).toBe(true);
    });

    it('is replaced in storage by its plan once it is ended', async () => {
        const { dispatch, advanceTime, services } = await restartAfterDataUpdate();

        dispatch(endHike());
        await advanceTime();
        const { selectValue } = await startLocationStore({ services });

        expect(selectValue(selectWaypointIds)).toEqual(['a', 'b']);
        expect(selectValue(selectHasObsoleteHike)).toBe(false);
    });
});
