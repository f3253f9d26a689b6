import { createSavedRoute, createSavedRoutes } from '../../../test/fixtures/savedRoutes';
import { startRoutesStore } from '../../../test/support/savedRoutes';
import { waypointsChanged } from '../planning/planningSlice';
import { selectRouteResult } from '../planning/routeSelectors';
import { settingsChanged } from '../settings/settingsSlice';
import { openSavedRoute, renameSavedRoute } from './routeEditing';
import { selectSavedRouteResult, selectSuggestedRouteName } from './savedRouteSelectors';

describe('selectSavedRouteResult', () => {
    it.each([
        ['no options', {}],
        ['the shortest goal', { goal: 'shortest', pointIds: ['kuznice', 'rysy'] }],
        ['a winter trip date', { tripDate: '2028-01-08', pointIds: ['strbske-pleso', 'rysy'] }],
        ['a past trip date', { tripDate: '2027-01-08', pointIds: ['strbske-pleso', 'rysy'] }],
        ['a blocking difficulty limit', { maxDifficulty: 1 }],
        ['a missing point', { pointIds: ['kuznice', 'removed-point'] }],
        ['one distinct point', { pointIds: ['kuznice', 'kuznice'] }],
    ])('equals the result in planning mode for a route with %s', async (_title, overrides) => {
        const route = createSavedRoute(1, overrides);
        const store = await startRoutesStore([route]);
        store.dispatch(settingsChanged({ pacePercent: 130 }));
        const cardResult = selectSavedRouteResult(store.getState(), route);

        store.dispatch(openSavedRoute(route));

        expect(cardResult).toEqual(selectRouteResult(store.getState()));
    });

    it('is not recomputed when another route changes', async () => {
        const store = await startRoutesStore(createSavedRoutes(2));
        const selectFirstResult = () =>
            selectSavedRouteResult(store.getState(), store.getRoutes()[0]);
        const previousResult = selectFirstResult();

        await store.dispatch(renameSavedRoute(store.getRoutes()[1].id, 'Renamed'));

        expect(selectFirstResult()).toBe(previousResult);
    });
});

describe('selectSuggestedRouteName after the destination changes', () => {
    it.each([
        ['Sunday', 'Sunday'],
        ['Kuźnice – Giewont', 'Kuźnice – Zawrat'],
    ])('for the saved name "%s" returns "%s"', async (name, expectedName) => {
        const route = createSavedRoute(1, { name });
        const store = await startRoutesStore([route]);
        store.dispatch(openSavedRoute(route));

        store.dispatch(waypointsChanged(['kuznice', 'zawrat']));

        expect(selectSuggestedRouteName(store.getState())).toBe(expectedName);
    });
});
