import { readFile } from 'node:fs/promises';

import { createSavedRoute, createSavedRoutes } from '../test/fixtures/savedRoutes';
import { parseDurationMin } from '../test/support/summaryLabel';
import { tapMapPoint } from './support/map';
import { getSummaryFigures, planRoute } from './support/planning';
import {
    getNameField,
    getRouteCard,
    openBackup,
    openRouteMenu,
    openSavedRoutes,
    pickImportFile,
    pressDialogButton,
} from './support/savedRoutes';
import { type AppDriver, expect, test } from './support/test';

async function getCardTimeMin(app: AppDriver, name: string) {
    return parseDurationMin(await getRouteCard(app, name).getByLabel(/^Time/).innerText());
}

test('a saved route persists across a restart and opens with the time on its card', async ({
    app,
    page,
}) => {
    await app.open();
    await planRoute(app, 'kuznice', 'giewont');
    await app.pressButton('Save');
    await expect(getNameField(app)).toHaveValue('Kuźnice – Giewont');
    await getNameField(app).fill('Sunday');
    await getNameField(app).press('Enter');
    await expect(page.getByText('Route saved')).toBeVisible();
    await app.pressButton('Stop planning');

    await app.restart();
    await openSavedRoutes(app);
    const timeMin = await getCardTimeMin(app, 'Sunday');
    await getRouteCard(app, 'Sunday').click();

    expect(await getSummaryFigures(app)).toMatchObject({ timeMin });
});

test('"Update" stores the changes to an opened route', async ({ app, page }) => {
    await app.open({ stored: { routes: [createSavedRoute(1)] } });
    await openSavedRoutes(app);
    await getRouteCard(app, 'Route 1').click();
    await tapMapPoint(page, 'kasprowy-wierch');
    const { timeMin } = await getSummaryFigures(app);

    await app.pressButton('Save');
    await app.pressButton('Update');

    await openSavedRoutes(app);
    await expect(page.getByText('1 route on this phone')).toBeVisible();
    await expect(page.getByText(/^Kuźnice – Giewont – Kasprowy/)).toBeVisible();
    expect(await getCardTimeMin(app, 'Route 1')).toBe(timeMin);
});

test('an export saved again on Windows restores a deleted route', async ({ app, page }) => {
    await app.open({ stored: { routes: createSavedRoutes(2) } });
    await openBackup(app);
    const downloadEvent = page.waitForEvent('download');
    await app.pressButton('Export');
    const exportedText = await readFile(await (await downloadEvent).path(), 'utf8');
    await app.pressButton('Back');
    await openSavedRoutes(app);
    await openRouteMenu(app, 'Route 1');
    await pressDialogButton(app, 'Delete');
    await pressDialogButton(app, 'Delete');
    await expect(getRouteCard(app, 'Route 1')).toBeHidden();

    await app.pressButton('Back');
    await openBackup(app);
    await pickImportFile(app, `\uFEFF${exportedText.replaceAll('\n', '\r\n')}`, 'backup.txt');
    await app.pressButton('Replace');
    await app.pressButton('Replace routes');

    await expect(page.getByText('Imported 2 routes.')).toBeVisible();
    await app.pressButton('Back');
    await openSavedRoutes(app);
    await expect(getRouteCard(app, 'Route 1')).toBeVisible();
});

test('the last of 500 routes is reached by scrolling, with few cards mounted', async ({
    app,
    page,
}) => {
    await app.open({ stored: { routes: createSavedRoutes(500) } });
    await openSavedRoutes(app);
    await getRouteCard(app, 'Route 1').hover();

    await expect(async () => {
        await page.mouse.wheel(0, 200_000);
        await expect(getRouteCard(app, 'Route 500')).toBeInViewport({ timeout: 1000 });
    }).toPass();

    expect(await page.getByTestId('profile-sparkline').count()).toBeLessThan(25);
});
