import { settingsEntry } from '../../src/storage/settingsEntry';
import { WINTER_MORNING } from '../../test/fakes/FakeClock';
import { createStoredPlan } from '../../test/fixtures/storedPlan';
import { panMap, tapMap, tapMapPoint, waitForRelief } from '../support/map';
import { expect, test } from '../support/test';

const AREAS = {
    'morskie-oko': { lat: 49.195, lon: 20.073 },
    'orla-perc': { lat: 49.221, lon: 20.025 },
    rohace: { lat: 49.205, lon: 19.75 },
    'strbske-pleso': { lat: 49.127, lon: 20.062 },
};
const ZOOMS = [11.5, 13, 14.5];
const BELOW_ZAWRAT = { lat: 49.2227, lon: 20.019 };

test('whole range and four areas at three zoom levels', async ({ app, page }) => {
    await app.open();
    await waitForRelief(page);
    await app.captureScreenshot('map-opening');
    await panMap(page, { lat: 49.21, lon: 19.99 }, 9.4);
    await app.captureScreenshot('map-whole-range');

    for (const [areaName, center] of Object.entries(AREAS)) {
        for (const zoom of ZOOMS) {
            await panMap(page, center, zoom);
            await app.captureScreenshot(`map-${areaName}-${zoom}`);
        }
    }
});

test('route over closed trails in January', async ({ app, page }) => {
    const plan = createStoredPlan(['palenica-bialczanska', 'rysy', 'strbske-pleso']);
    await app.open({ now: WINTER_MORNING, stored: { plan } });
    await waitForRelief(page);
    await app.captureScreenshot('map-route-january');

    await panMap(page, { lat: 49.178, lon: 20.08 }, 14);
    await app.captureScreenshot('map-route-january-close');
});

test('selected point and section', async ({ app, page }) => {
    await app.open();
    await waitForRelief(page);
    await tapMapPoint(page, 'murowaniec', { zoom: 13.5 });
    await app.captureScreenshot('map-selected-point');

    await tapMap(page, BELOW_ZAWRAT, { zoom: 14.5 });
    await app.captureScreenshot('map-selected-section');
});

for (const mapMode of ['trail', 'satellite']) {
    test(`${mapMode} mode offline`, async ({ app, page, context }) => {
        await app.open({ stored: { settings: { ...settingsEntry.defaultValue, mapMode } } });
        await panMap(page, AREAS['orla-perc'], 13.3);
        await context.setOffline(true);

        await expect(page.getByText(app.t('map.offline'))).toBeVisible();
        await app.captureScreenshot(`map-${mapMode}-offline`);
    });
}

test('failed relief installation', async ({ app, page }) => {
    await page.route(/relief-tiles.*\.zip/, (route) =>
        route.fulfill({ body: 'not a ZIP archive' }),
    );
    await app.open();

    await expect(page.getByText(app.t('map.relief.unknown'))).toBeVisible();
    await app.captureScreenshot('map-relief-failed');
});
