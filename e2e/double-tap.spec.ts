import { createSavedRoutes } from '../test/fixtures/savedRoutes';
import { getDialog, getRouteCard, openRouteMenu, openSavedRoutes } from './support/savedRoutes';
import { expect, test } from './support/test';

const DOUBLE_TAP = { delay: 40 };

test.beforeEach(async ({ app }) => {
    await app.open({ stored: { routes: createSavedRoutes(3) } });
    await openSavedRoutes(app);
});

test('a double tap that opens a dialog does not act on it', async ({ app }) => {
    await app.getButton('Actions for Route 1').dblclick(DOUBLE_TAP);

    await expect(getDialog(app)).toBeVisible();
});

test('a double tap that closes a dialog does not reach the screen below', async ({ app }) => {
    await openRouteMenu(app, 'Route 1');

    await app.getButton('Cancel').dblclick(DOUBLE_TAP);

    await expect(getDialog(app)).toBeHidden();
    await expect(getRouteCard(app, 'Route 1')).toBeVisible();
});
