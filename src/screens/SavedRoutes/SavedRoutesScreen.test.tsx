import { fireEvent, screen } from '@testing-library/react-native';

import {
    createSavedRoute,
    createSavedRoutes,
    ROUTES_KEY,
} from '../../../test/fixtures/savedRoutes';
import { getMapWaypointIds } from '../../../test/support/planning';
import { renderApp } from '../../../test/support/renderApp';
import {
    chooseRouteAction,
    listRouteNames,
    typeRouteName,
} from '../../../test/support/savedRouteActions';
import { createServicesWithRoutes } from '../../../test/support/savedRoutes';
import { openSidePanelLink, pressButton } from '../../../test/support/userActions';
import { selectSavedRouteResult } from '../../store/savedRoutes/savedRouteSelectors';

const OUTDATED_ROUTE = createSavedRoute(1, { pointIds: ['kuznice', 'removed-point'] });

async function openSavedRoutes(routes) {
    const services = await renderApp(createServicesWithRoutes(routes));
    await openSidePanelLink('Saved routes');
    return services;
}

describe('list', () => {
    it('enters planning mode from the empty state', async () => {
        await openSavedRoutes([]);

        await pressButton('Plan a route');

        expect(screen.getByText('Pick a start point')).toBeOnTheScreen();
    });

    it('offers a retry in place of the empty state after a failed read', async () => {
        const services = createServicesWithRoutes(createSavedRoutes(1));
        services.keyValueStore.unreadableKeys.add(ROUTES_KEY);
        await renderApp(services);
        await pressButton('Not now');
        await openSidePanelLink('Saved routes');
        services.keyValueStore.unreadableKeys.clear();

        await pressButton('Try again');

        expect(listRouteNames()).toEqual(['Route 1']);
    });

    it('shows an upcoming trip date, and otherwise the date of saving', async () => {
        await openSavedRoutes([
            createSavedRoute(1, { tripDate: '2027-08-01', startTime: '06:30' }),
            createSavedRoute(2, { tripDate: '2027-06-01' }),
        ]);

        expect(screen.getByText('1 August 2027, 06:30')).toBeOnTheScreen();
        expect(screen.getByText('Saved 3 January 2027')).toBeOnTheScreen();
    });

    it('warns of a closure and of winter conditions on the trip date', async () => {
        await openSavedRoutes([
            createSavedRoute(1, { pointIds: ['strbske-pleso', 'krivan'], tripDate: '2028-01-08' }),
        ]);

        expect(screen.getByText('Seasonally closed section')).toBeOnTheScreen();
        expect(screen.getByText('Winter')).toBeOnTheScreen();
    });

    it('lists each route that cannot be computed, with the cause', async () => {
        await openSavedRoutes([
            OUTDATED_ROUTE,
            createSavedRoute(2, { maxDifficulty: 1 }),
            createSavedRoute(3, { pointIds: ['kuznice', 'gerlachovsky-stit'] }),
        ]);

        expect(screen.getByText('A point is no longer on the map')).toBeOnTheScreen();
        expect(screen.getByText('Your options block this route')).toBeOnTheScreen();
        expect(screen.getByText('No trail connects these points')).toBeOnTheScreen();
    });

    it('opens a route with a missing point in planning mode', async () => {
        await openSavedRoutes([OUTDATED_ROUTE]);

        await fireEvent.press(screen.getByText(OUTDATED_ROUTE.name));

        expect(screen.getByText(/Change the stops in Trip options/)).toBeOnTheScreen();
    });

    it('computes only the mounted cards of 500 routes', async () => {
        selectSavedRouteResult.resetRecomputations();

        await openSavedRoutes(createSavedRoutes(500));

        const cardCount = listRouteNames().length;
        expect(cardCount).toBeGreaterThan(0);
        expect(cardCount).toBeLessThan(20);
        expect(selectSavedRouteResult.recomputations()).toBe(cardCount);
    });
});

describe('menu', () => {
    it('renames a route', async () => {
        await openSavedRoutes(createSavedRoutes(2));
        await chooseRouteAction('Route 2', 'Rename');

        await typeRouteName('Sunday');
        await pressButton('Save');

        expect(listRouteNames()).toEqual(['Route 1', 'Sunday']);
    });

    it('keeps a route when its deletion is cancelled', async () => {
        await openSavedRoutes(createSavedRoutes(1));
        await chooseRouteAction('Route 1', 'Delete');

        await pressButton('Cancel');

        expect(listRouteNames()).toEqual(['Route 1']);
    });

    it('shows a failed deletion in the dialog', async () => {
        const services = await openSavedRoutes(createSavedRoutes(1));
        await chooseRouteAction('Route 1', 'Delete');
        services.keyValueStore.isFull = true;

        await pressButton('Delete');

        expect(screen.getByText(/Your saved routes are unchanged/)).toBeOnTheScreen();
    });

    it('starts a hike on the map', async () => {
        await openSavedRoutes(createSavedRoutes(1));

        await chooseRouteAction('Route 1', 'Start hike');

        expect(getMapWaypointIds()).toEqual(['kuznice', 'giewont']);
        expect(screen.getByRole('button', { name: 'End hike' })).toBeOnTheScreen();
    });

    it('offers no hike on a route that cannot be computed', async () => {
        await openSavedRoutes([OUTDATED_ROUTE]);

        await pressButton('Actions for Route 1');

        expect(screen.queryByRole('button', { name: 'Start hike' })).toBeNull();
    });
});
