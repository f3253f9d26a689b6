import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createRouteId, createSavedRoutes, ROUTES_KEY } from '../../../test/fixtures/savedRoutes';
import { createServicesWithRoutes, readStoredRoutes } from '../../../test/support/savedRoutes';
import { startStore } from '../../../test/support/startStore';
import { readFailuresDismissed, selectRecoveredNames } from '../persistence/persistenceSlice';
import { reloadStoredValue } from '../persistence/reloadStoredValue';
import { resetUnreadableValues } from '../persistence/restoreStoredValues';
import { planningStarted } from '../planning/planningSlice';
import { saveCurrentPlan } from './routeEditing';
import { selectAreSavedRoutesLoaded, selectSavedRoutes } from './savedRoutesSlice';

const ROUTES = createSavedRoutes(2);

async function saveNewRoute(store) {
    store.dispatch(planningStarted({ pointIds: ['hrebienok', 'teryho-chata'] }));
    return store.dispatch(saveCurrentPlan(createRouteId(3), 'Hut'));
}

describe('damaged stored routes', () => {
    it('keeps truncated JSON and reports it after another route is saved', async () => {
        const truncatedText = JSON.stringify(ROUTES).slice(0, -30);
        const services = createFakeServices({ stored: { routes: truncatedText } });
        const { store } = await startStore({ services });

        await saveNewRoute(store);

        expect(readStoredRoutes(services)).toMatchObject([{ name: 'Hut' }]);
        expect(services.keyValueStore.values.get(`${ROUTES_KEY}/recovery/1`)).toBe(truncatedText);
        expect(selectRecoveredNames(store.getState())).toEqual(['routes']);
    });

    it('loads the valid routes beside an invalid one', async () => {
        const services = createServicesWithRoutes([{ ...ROUTES[0], pointIds: [] }, ROUTES[1]]);

        const { store } = await startStore({ services });

        expect(selectSavedRoutes(store.getState())).toEqual([ROUTES[1]]);
    });
});

describe('unreadable stored routes', () => {
    function startUnreadableStore() {
        const services = createServicesWithRoutes(ROUTES);
        services.keyValueStore.unreadableKeys.add(ROUTES_KEY);
        return startStore({ services });
    }

    it('are not overwritten by a save', async () => {
        const { store, services } = await startUnreadableStore();

        expect(await saveNewRoute(store)).toBe('writeFailed');
        expect(readStoredRoutes(services)).toEqual(ROUTES);
    });

    it('are loaded by a reload after the dialog is dismissed', async () => {
        const { store, services } = await startUnreadableStore();
        store.dispatch(readFailuresDismissed());
        services.keyValueStore.unreadableKeys.clear();

        await store.dispatch(reloadStoredValue('routes'));

        expect(selectSavedRoutes(store.getState())).toEqual(ROUTES);
    });

    it('count as loaded only after a reset', async () => {
        const { store } = await startUnreadableStore();
        expect(selectAreSavedRoutesLoaded(store.getState())).toBe(false);

        await store.dispatch(resetUnreadableValues());

        expect(selectAreSavedRoutesLoaded(store.getState())).toBe(true);
    });
});
