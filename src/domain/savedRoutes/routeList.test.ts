import { createRouteId, createSavedRoute } from '../../../test/fixtures/savedRoutes';
import { mergeRoutes, sortRoutes } from './routeList';

describe('mergeRoutes', () => {
    const createUuid = () => createRouteId(99);

    it('keeps an id that does not collide', () => {
        const routes = [createSavedRoute(1), createSavedRoute(2)];

        expect(mergeRoutes([routes[0]], [routes[1]], createUuid)).toEqual(routes);
    });

    it('gives the imported route a new id on a collision', () => {
        const importedRoute = createSavedRoute(1, { name: 'Imported' });

        expect(mergeRoutes([createSavedRoute(1)], [importedRoute], createUuid)).toEqual([
            createSavedRoute(1),
            { ...importedRoute, id: createRouteId(99) },
        ]);
    });

    it('gives a new id to an id repeated among the imported routes', () => {
        const routes = mergeRoutes([], [createSavedRoute(1), createSavedRoute(1)], createUuid);

        expect(routes.map((route) => route.id)).toEqual([createRouteId(1), createRouteId(99)]);
    });
});

describe('sortRoutes', () => {
    function sortNames(...overrideList) {
        const routes = overrideList.map((overrides, index) => createSavedRoute(index, overrides));
        return sortRoutes(routes, '2027-07-15').map((route) => route.name);
    }

    it('puts upcoming trips first, the earliest at the top', () => {
        expect(
            sortNames(
                { name: 'undated', updatedAt: '2027-07-14T10:00:00Z' },
                { name: 'August', tripDate: '2027-08-01' },
                { name: 'past', tripDate: '2027-07-14' },
                { name: 'today', tripDate: '2027-07-15' },
            ),
        ).toEqual(['today', 'August', 'undated', 'past']);
    });

    it('orders the rest by the instant of the last update, whatever its offset', () => {
        expect(
            sortNames(
                { name: 'earlier', updatedAt: '2027-07-01T11:00:00+02:00' },
                { name: 'later', updatedAt: '2027-07-01T10:00:00Z' },
            ),
        ).toEqual(['later', 'earlier']);
    });
});
