import { screen } from '@testing-library/react-native';

import {
    createBackupText,
    createSavedRoute,
    createSavedRoutes,
} from '../../../test/fixtures/savedRoutes';
import { renderApp } from '../../../test/support/renderApp';
import {
    createServicesWithRoutes,
    readStoredRoutes,
    stubPickedFile,
} from '../../../test/support/savedRoutes';
import { openSidePanelLink, pressButton } from '../../../test/support/userActions';

const SAVED_ROUTES = createSavedRoutes(2);
const UNUSABLE_ROUTE = createSavedRoute(9, { pointIds: ['kuznice', 'removed-point'] });
const BACKUP_TEXT = createBackupText([...createSavedRoutes(3), UNUSABLE_ROUTE]);

async function pickBackup(text: string) {
    const services = await renderApp(createServicesWithRoutes(SAVED_ROUTES));
    stubPickedFile(services, text);
    await openSidePanelLink('Backup & restore');
    await pressButton('Import');
    return services;
}

it('shows the counts before the choice', async () => {
    await pickBackup(BACKUP_TEXT);

    expect(screen.getByLabelText('To import: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skipped: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('On phone: 2')).toBeOnTheScreen();
});

it('shows the result of a merge', async () => {
    await pickBackup(BACKUP_TEXT);

    await pressButton('Merge');

    expect(screen.getByText(/^Imported 3 routes\. Skipped 1 route/)).toBeOnTheScreen();
    expect(screen.getByText('5 routes on this phone')).toBeOnTheScreen();
});

it('replaces nothing before the confirmation', async () => {
    const services = await pickBackup(BACKUP_TEXT);

    await pressButton('Replace');

    expect(screen.getByText(/^The 2 routes saved on this phone will be deleted/)).toBeOnTheScreen();
    expect(readStoredRoutes(services)).toEqual(SAVED_ROUTES);
});

it('shows a failed replace in the dialog', async () => {
    const services = await pickBackup(BACKUP_TEXT);
    services.keyValueStore.isFull = true;

    await pressButton('Replace');
    await pressButton('Replace routes');

    expect(screen.getByText(/Your saved routes are unchanged/)).toBeOnTheScreen();
});

it('offers neither merge nor replace when no route is usable', async () => {
    await pickBackup(createBackupText([UNUSABLE_ROUTE]));

    expect(screen.getByText('No routes to import')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Merge|Replace/ })).toBeNull();
});

it('gives the version of a newer backup as the cause', async () => {
    await pickBackup(createBackupText([], { version: 2 }));

    expect(screen.getByText('Not a valid backup')).toBeOnTheScreen();
    expect(screen.getByText(/format version 2, which needs a newer Limba/)).toBeOnTheScreen();
});
