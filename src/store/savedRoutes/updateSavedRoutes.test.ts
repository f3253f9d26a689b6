import * as fc from 'fast-check';

import {
    createRouteId,
    createSavedRoute,
    createSavedRoutes,
} from '../../../test/fixtures/savedRoutes';
import { startRoutesStore } from '../../../test/support/savedRoutes';
import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { planningStarted, selectPlanSavedRouteId } from '../planning/planningSlice';
import { deleteSavedRoute, renameSavedRoute, saveCurrentPlan } from './routeEditing';

const NEW_ID = createRouteId(999);

async function startStoreWithPlan(routes: SavedRoute[]) {
    const store = await startRoutesStore(routes);
    store.dispatch(planningStarted({ pointIds: ['hrebienok', 'teryho-chata'] }));
    return store;
}

describe('concurrent changes', () => {
    it('leave the state unchanged while the write is pending', async () => {
        const store = await startRoutesStore([createSavedRoute(1)]);
        let routesDuringWrite;
        jest.spyOn(store.services.keyValueStore, 'setItem').mockImplementation(async () => {
            routesDuringWrite = store.getRoutes();
        });

        await store.dispatch(deleteSavedRoute(createRouteId(1)));

        expect(routesDuringWrite).toEqual([createSavedRoute(1)]);
    });

    it('store one route for two saves with the same id', async () => {
        const store = await startStoreWithPlan([]);

        await Promise.all([1, 2].map(() => store.dispatch(saveCurrentPlan(NEW_ID, 'Hut'))));

        expect(store.getStoredRoutes()).toHaveLength(1);
    });

    it('all take effect, in whichever order the writes complete', async () => {
        const property = fc.asyncProperty(fc.scheduler(), async (scheduler) => {
            const store = await startStoreWithPlan(createSavedRoutes(3));
            const { keyValueStore } = store.services;
            const setItem = keyValueStore.setItem.bind(keyValueStore);
            keyValueStore.setItem = (key, value) =>
                scheduler.schedule(Promise.resolve()).then(() => setItem(key, value));

            await scheduler.waitFor(
                Promise.all([
                    store.dispatch(saveCurrentPlan(NEW_ID, 'Added')),
                    store.dispatch(deleteSavedRoute(createRouteId(1))),
                    store.dispatch(renameSavedRoute(createRouteId(2), 'Renamed')),
                ]),
            );

            const storedRoutes = store.getStoredRoutes();
            expect(storedRoutes.map((route) => route.name)).toEqual([
                'Renamed',
                'Route 3',
                'Added',
            ]);
            expect(store.getRoutes()).toEqual(storedRoutes);
        });
        await fc.assert(property, { seed: 2499, numRuns: 20 });
    });
});

describe('failed write', () => {
    describe.each([
        ['save', saveCurrentPlan(NEW_ID, 'Hut')],
        ['rename', renameSavedRoute(createRouteId(1), 'Hut')],
        ['delete', deleteSavedRoute(createRouteId(1))],
    ])('of a %s', (_title, changeRoutes) => {
        it('leaves the routes unchanged', async () => {
            const store = await startStoreWithPlan([createSavedRoute(1)]);
            store.services.keyValueStore.isFull = true;

            await store.dispatch(changeRoutes);

            expect(store.getRoutes()).toEqual([createSavedRoute(1)]);
        });

        it('is reported as a failure', async () => {
            const store = await startStoreWithPlan([createSavedRoute(1)]);
            store.services.keyValueStore.isFull = true;

            expect(await store.dispatch(changeRoutes)).toBe('writeFailed');
        });

        it('shows no snackbar', async () => {
            const store = await startStoreWithPlan([createSavedRoute(1)]);
            store.services.keyValueStore.isFull = true;

            await store.dispatch(changeRoutes);

            expect(store.getSnackbarMessage()).toBeUndefined();
        });
    });

    it('leaves the plan unsaved', async () => {
        const store = await startStoreWithPlan([]);
        store.services.keyValueStore.isFull = true;

        await store.dispatch(saveCurrentPlan(NEW_ID, 'Hut'));

        expect(selectPlanSavedRouteId(store.getState())).toBeNull();
    });

    it('does not block the next change', async () => {
        const store = await startStoreWithPlan([]);
        store.services.keyValueStore.isFull = true;
        await store.dispatch(saveCurrentPlan(NEW_ID, 'Hut'));
        store.services.keyValueStore.isFull = false;

        await store.dispatch(saveCurrentPlan(NEW_ID, 'Hut'));

        expect(store.getStoredRoutes()).toHaveLength(1);
    });
});

describe('route limit', () => {
    it('refuses the 501st route before writing', async () => {
        const store = await startStoreWithPlan(createSavedRoutes(500));

        expect(await store.dispatch(saveCurrentPlan(NEW_ID, 'Hut'))).toBe('tooManyRoutes');
        expect(store.getStoredRoutes()).toHaveLength(500);
    });

    it('allows an update at the limit', async () => {
        const store = await startStoreWithPlan(createSavedRoutes(500));

        expect(await store.dispatch(saveCurrentPlan(createRouteId(1), 'Hut'))).toBeNull();
    });

    it('allows a deletion from a stored value above the limit', async () => {
        const store = await startRoutesStore(createSavedRoutes(502));

        expect(await store.dispatch(deleteSavedRoute(createRouteId(1)))).toBeNull();
    });
});
