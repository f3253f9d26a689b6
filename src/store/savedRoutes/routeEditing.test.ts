import {
    createRouteId,
    createSavedRoute,
    createSavedRoutes,
} from '../../../test/fixtures/savedRoutes';
import { startRoutesStore } from '../../../test/support/savedRoutes';
import { startStore } from '../../../test/support/startStore';
import {
    planningStarted,
    planOptionsChanged,
    selectPlanSavedRouteId,
    waypointsChanged,
} from '../planning/planningSlice';
import { selectCurrentPlan } from '../planning/routeSelectors';
import { settingsChanged } from '../settings/settingsSlice';
import {
    deleteSavedRoute,
    openSavedRoute,
    renameSavedRoute,
    saveCurrentPlan,
} from './routeEditing';
import { selectSavedRoutes } from './savedRoutesSlice';

const NOW = '2027-07-15T06:00:00.000Z';
const ROUTE_ID = createRouteId(1);
const POINT_IDS = ['hrebienok', 'teryho-chata'];
const OPTIONS = {
    tripDate: '2027-08-01',
    startTime: '06:30',
    maxDifficulty: 3 as const,
    avoidedSectionIds: ['a--b'],
};

describe('saveCurrentPlan', () => {
    it('stores the points, goal and trip options across a restart', async () => {
        const { dispatch, services } = await startRoutesStore();
        dispatch(settingsChanged({ goal: 'shortest' }));
        dispatch(planningStarted({ pointIds: POINT_IDS, options: OPTIONS }));

        await dispatch(saveCurrentPlan(ROUTE_ID, 'Hut'));

        const { store } = await startStore({ services });
        expect(selectSavedRoutes(store.getState())).toEqual([
            {
                id: ROUTE_ID,
                name: 'Hut',
                goal: 'shortest',
                pointIds: POINT_IDS,
                createdAt: NOW,
                updatedAt: NOW,
                ...OPTIONS,
            },
        ]);
    });

    it('links the plan to the saved route', async () => {
        const store = await startRoutesStore();
        store.dispatch(planningStarted({ pointIds: POINT_IDS }));

        await store.dispatch(saveCurrentPlan(ROUTE_ID, 'Hut'));

        expect(selectPlanSavedRouteId(store.getState())).toBe(ROUTE_ID);
    });

    it('does not link a plan that is loaded during the write', async () => {
        const store = await startRoutesStore();
        store.dispatch(planningStarted({ pointIds: POINT_IDS }));

        const pendingSave = store.dispatch(saveCurrentPlan(ROUTE_ID, 'Hut'));
        store.dispatch(planningStarted({ pointIds: ['kuznice', 'giewont'] }));
        await pendingSave;

        expect(selectPlanSavedRouteId(store.getState())).toBeNull();
    });

    it('allows a duplicate name', async () => {
        const store = await startRoutesStore([createSavedRoute(2, { name: 'Hut' })]);
        store.dispatch(planningStarted({ pointIds: POINT_IDS }));

        await store.dispatch(saveCurrentPlan(ROUTE_ID, 'Hut'));

        expect(store.getStoredRoutes().map((route) => route.name)).toEqual(['Hut', 'Hut']);
    });

    it('updates an opened route and keeps its createdAt', async () => {
        const [route, otherRoute] = createSavedRoutes(2);
        const store = await startRoutesStore([route, otherRoute]);
        store.dispatch(openSavedRoute(route));
        store.dispatch(waypointsChanged(POINT_IDS));

        await store.dispatch(saveCurrentPlan(route.id, 'Hut'));

        expect(store.getStoredRoutes()).toEqual([
            { ...route, name: 'Hut', pointIds: POINT_IDS, updatedAt: NOW },
            otherRoute,
        ]);
    });

    it('removes a cleared option on update', async () => {
        const route = createSavedRoute(1, OPTIONS);
        const store = await startRoutesStore([route]);
        store.dispatch(openSavedRoute(route));
        store.dispatch(planOptionsChanged({ maxDifficulty: undefined }));

        await store.dispatch(saveCurrentPlan(route.id, route.name));

        expect(store.getStoredRoutes()[0]).not.toHaveProperty('maxDifficulty');
    });
});

describe('openSavedRoute', () => {
    it('loads the points, goal and trip options', async () => {
        const route = createSavedRoute(1, { goal: 'shortest', ...OPTIONS });
        const store = await startRoutesStore([route]);

        store.dispatch(openSavedRoute(route));

        expect(selectCurrentPlan(store.getState())).toEqual({
            pointIds: route.pointIds,
            goal: 'shortest',
            options: OPTIONS,
        });
    });

    it('does not inherit the options of the previous plan', async () => {
        const store = await startRoutesStore([createSavedRoute()]);
        store.dispatch(planningStarted({ options: OPTIONS }));

        store.dispatch(openSavedRoute(createSavedRoute()));

        expect(selectCurrentPlan(store.getState()).options).toEqual({});
    });
});

it('renames only the route with the given id', async () => {
    const [route, otherRoute] = createSavedRoutes(2);
    const store = await startRoutesStore([route, otherRoute]);

    await store.dispatch(renameSavedRoute(route.id, 'Sunrise'));

    expect(store.getStoredRoutes()).toEqual([
        { ...route, name: 'Sunrise', updatedAt: NOW },
        otherRoute,
    ]);
});

it('deletes only the route with the given id', async () => {
    const [route, otherRoute] = createSavedRoutes(2);
    const store = await startRoutesStore([route, otherRoute]);

    await store.dispatch(deleteSavedRoute(route.id));

    expect(store.getStoredRoutes()).toEqual([otherRoute]);
});
