import { screen } from '@testing-library/react-native';

import { createSavedRoutes } from '../fixtures/savedRoutes';
import { getMapWaypointIds, planRoute } from '../support/planning';
import { renderApp } from '../support/renderApp';
import { chooseRouteAction, listRouteNames, typeRouteName } from '../support/savedRouteActions';
import {
    createServicesWithRoutes,
    getSharedFile,
    readStoredRoutes,
    stubPickedFile,
} from '../support/savedRoutes';
import { openSidePanelLink, pressButton } from '../support/userActions';

it('1. Empty start: Saved routes shows "No saved routes yet"', async () => {
    await renderApp();

    await openSidePanelLink('Saved routes');

    expect(screen.getByText('No saved routes yet')).toBeOnTheScreen();
});

it('8. Save and restore: deleted routes return with their names and points', async () => {
    const routes = [
        { name: 'Saturday', pointIds: ['kuznice', 'giewont', 'kasprowy-wierch'] },
        { name: 'Sunday', pointIds: ['hrebienok', 'teryho-chata'] },
    ];
    const services = await renderApp();
    for (const { name, pointIds } of routes) {
        await planRoute(...pointIds);
        await pressButton('Save');
        await typeRouteName(name);
        await pressButton('Save');
        await pressButton('Stop planning');
    }
    await openSidePanelLink('Backup & restore');
    await pressButton('Export');
    await pressButton('Back');
    await openSidePanelLink('Saved routes');
    for (const { name } of routes) {
        await chooseRouteAction(name, 'Delete');
        await pressButton('Delete');
    }
    expect(await screen.findByText('No saved routes yet')).toBeOnTheScreen();
    await pressButton('Back');

    stubPickedFile(services, getSharedFile(services).text);
    await openSidePanelLink('Backup & restore');
    await pressButton('Import');
    await pressButton('Replace');
    await pressButton('Replace routes');
    await pressButton('Back');

    for (const { name, pointIds } of routes) {
        await openSidePanelLink('Saved routes');
        await chooseRouteAction(name, 'Open on the map');
        expect(getMapWaypointIds()).toEqual(pointIds);
    }
});

it('9. Bad backup: a text file shows "Not a valid backup" and changes no route', async () => {
    const routes = createSavedRoutes(2);
    const services = await renderApp(createServicesWithRoutes(routes));
    stubPickedFile(services, 'Buy bread', { name: 'notes.txt' });
    await openSidePanelLink('Backup & restore');

    await pressButton('Import');

    expect(await screen.findByText('Not a valid backup')).toBeOnTheScreen();
    await pressButton('Cancel');
    await pressButton('Back');
    await openSidePanelLink('Saved routes');
    expect(listRouteNames()).toEqual(['Route 1', 'Route 2']);
    expect(readStoredRoutes(services)).toEqual(routes);
});
