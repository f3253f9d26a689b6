import { createStoredPlan } from '../test/fixtures/storedPlan';
import { getSummary } from './support/planning';
import { getSearchField, getSheet, openPointBySearch } from './support/search';
import { expect, test } from './support/test';

const LINK_NAMES = [
    'Hike ideas',
    'Saved routes',
    'Backup & restore',
    'Feedback',
    'About data',
    'Emergency',
];

function getPanelTitle(page) {
    return page.getByText('Tatra trails, offline');
}

test('closes on Back before the sheet and the route', async ({ app, page }) => {
    await app.open({ stored: { plan: createStoredPlan(['kuznice', 'giewont']) } });
    await openPointBySearch(app, 'zawrat');
    await app.openSidePanel();
    await expect(getPanelTitle(page)).toBeInViewport();

    await app.pressDeviceBack();
    await expect(getPanelTitle(page)).not.toBeInViewport();
    await expect(getSheet(app)).toBeVisible();

    await app.pressDeviceBack();
    await expect(getSheet(app)).toHaveCount(0);
    await expect(getSummary(app)).toBeVisible();
});

test('sets a search mode that one tap resets', async ({ app, page }) => {
    await app.open();
    await app.openSidePanel();
    await app.chooseOption('Peaks');
    await app.pressDeviceBack();

    await getSearchField(app).fill('murowaniec');
    await expect(page.getByText('No places match')).toBeVisible();
    await app.pressButton('Search all places');

    await expect(app.getButton(/^Murowaniec, Hut/)).toBeVisible();
});

test('opens each linked screen and is closed on return', async ({ app, page }) => {
    await app.open();

    for (const name of LINK_NAMES) {
        await app.openSidePanelLink(name);
        await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
        await app.pressButton('Back');
        await expect(getPanelTitle(page)).not.toBeInViewport();
    }
});

test('opens as a page under reduced motion', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.open();

    await app.openSidePanel();

    await expect(app.getButton('Saved routes')).toBeVisible();
    await expect(app.getButton('Back')).toBeVisible();
});
