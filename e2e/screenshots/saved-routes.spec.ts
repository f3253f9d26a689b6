import { createSavedRoute, createSavedRoutes } from '../../test/fixtures/savedRoutes';
import { createStoredPlan } from '../../test/fixtures/storedPlan';
import {
    failStorageWrites,
    getNameField,
    getRouteCard,
    openRouteMenu,
    openSavedRoutes,
    pressDialogButton,
} from '../support/savedRoutes';
import { expect, test } from '../support/test';
import { makeEntryUnreadable } from '../support/unreadableStorage';

const ROUTES = [
    createSavedRoute(1, {
        name: 'Rysy 2027',
        pointIds: ['palenica-bialczanska', 'rysy', 'strbske-pleso'],
        tripDate: '2027-07-24',
        startTime: '05:30',
    }),
    createSavedRoute(2, {
        name: 'Kuźnice – Giewont – Kuźnice',
        pointIds: ['kuznice', 'giewont', 'kuznice'],
        updatedAt: '2027-07-02T10:00:00Z',
    }),
    createSavedRoute(3, { name: 'Téryho chata', pointIds: ['hrebienok', 'teryho-chata'] }),
];

const PROBLEM_ROUTES = [
    createSavedRoute(1, {
        name: 'Kriváň zo Štrbského Plesa a späť, ak vyjde počasie a nefúka',
        pointIds: ['strbske-pleso', 'krivan', 'strbske-pleso'],
        tripDate: '2027-11-06',
    }),
    createSavedRoute(2, { name: 'Giewont', maxDifficulty: 2 }),
    createSavedRoute(3, { name: 'Nosal', pointIds: ['kuznice', 'removed-point'] }),
];

test('empty list', async ({ app, page }) => {
    await app.open();
    await openSavedRoutes(app);

    await expect(page.getByText(app.t('savedRoutes.empty.title'))).toBeVisible();
    await app.captureScreenshot('saved-routes-empty');
});

test('unreadable list', async ({ app, page }) => {
    await makeEntryUnreadable(page, 'routes');
    await app.open();
    await app.pressButton(app.t('storage.unreadable.later'));
    await openSavedRoutes(app);

    await expect(page.getByText(app.t('savedRoutes.unreadable.title'))).toBeVisible();
    await app.captureScreenshot('saved-routes-unreadable');
});

test('list, menu, rename and delete', async ({ app, page }) => {
    await app.open({ stored: { routes: ROUTES } });
    await openSavedRoutes(app);
    await app.captureScreenshot('saved-routes-list');

    await openRouteMenu(app, 'Rysy 2027');
    await app.captureScreenshot('saved-routes-menu');
    await app.pressButton(app.t('savedRoutes.menu.rename'));
    await app.captureScreenshot('saved-routes-rename');
    await app.pressButton(app.t('common.action.cancel'));

    await openRouteMenu(app, 'Rysy 2027');
    await app.pressButton(app.t('common.action.delete'));
    await app.captureScreenshot('saved-routes-delete');
    await app.pressButton(app.t('common.action.delete'));

    await expect(page.getByText(app.t('savedRoutes.delete.done'))).toBeVisible();
    await app.captureScreenshot('saved-routes-deleted');
});

test('closed, blocked and outdated routes', async ({ app, page }) => {
    await app.open({ stored: { routes: PROBLEM_ROUTES } });
    await openSavedRoutes(app);
    await app.captureScreenshot('saved-routes-closed');

    await getRouteCard(app, 'Giewont').scrollIntoViewIfNeeded();
    await getRouteCard(app, 'Nosal').scrollIntoViewIfNeeded();

    await expect(page.getByText(app.t('savedRoutes.failure.missingPoint'))).toBeVisible();
    await app.captureScreenshot('saved-routes-not-computable');
});

test('save dialog', async ({ app, page }) => {
    await app.open({ stored: { plan: createStoredPlan(['kuznice', 'giewont']) } });
    await app.pressButton(app.t('common.action.save'));
    await app.captureScreenshot('save-route');

    await getNameField(app).fill(' ');
    await pressDialogButton(app, app.t('common.action.save'));
    await app.captureScreenshot('save-route-blank');

    await getNameField(app).fill('Giewont '.repeat(8));
    await app.captureScreenshot('save-route-too-long');

    await failStorageWrites(app);
    await getNameField(app).fill('Giewont');
    await pressDialogButton(app, app.t('common.action.save'));

    await expect(page.getByText(app.t('savedRoutes.writeError.writeFailed'))).toBeVisible();
    await app.captureScreenshot('save-route-failed');
});

test('save dialog of an opened route', async ({ app, page }) => {
    const routes = [ROUTES[0], ...createSavedRoutes(500).slice(1)];
    const plan = {
        ...createStoredPlan(['palenica-bialczanska', 'rysy']),
        savedRouteId: routes[0].id,
    };
    await app.open({ stored: { routes, plan } });
    await app.pressButton(app.t('common.action.save'));
    await app.captureScreenshot('save-route-update');

    await app.pressButton(app.t('savedRoutes.save.saveAsNew'));

    await expect(page.getByText(app.t('savedRoutes.writeError.title'))).toBeVisible();
    await app.captureScreenshot('save-route-limit');
});
