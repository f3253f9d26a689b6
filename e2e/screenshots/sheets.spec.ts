import { WINTER_MORNING } from '../../test/fakes/FakeClock';
import { createStoredPlan } from '../../test/fixtures/storedPlan';
import { waitForRelief } from '../support/map';
import { openPointBySearch, toggleSheet } from '../support/search';
import { test } from '../support/test';

test('point sheet and section sheet', async ({ app, page }) => {
    await app.open();
    await waitForRelief(page);
    await openPointBySearch(app, 'zawrat');
    await app.captureScreenshot('sheet-point');

    await toggleSheet(app);
    await app.captureScreenshot('sheet-point-expanded');

    await page.getByTestId('trail-row').first().click();
    await app.captureScreenshot('sheet-section');

    await toggleSheet(app);
    await app.captureScreenshot('sheet-section-expanded');
});

test('off-trail point and composed description', async ({ app, page }) => {
    await app.open();
    await waitForRelief(page);
    await openPointBySearch(app, 'gerlach');
    await app.captureScreenshot('sheet-off-trail');

    await openPointBySearch(app, 'polana chocholowska pod schroniskiem');
    await app.captureScreenshot('sheet-long-name');
});

test('sheets while planning in January', async ({ app, page }) => {
    const plan = createStoredPlan(['strbske-pleso', 'popradske-pleso']);
    await app.open({ now: WINTER_MORNING, stored: { plan } });
    await waitForRelief(page);
    await openPointBySearch(app, 'chata pod rysmi');
    await app.captureScreenshot('sheet-planning');

    await toggleSheet(app);
    await app.captureScreenshot('sheet-closed-trails');

    await page.getByTestId('trail-row').first().click();
    await app.captureScreenshot('sheet-planning-section');
});
