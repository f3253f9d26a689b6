import { WINTER_MORNING } from '../../test/fakes/FakeClock';
import { panMap, tapMap, tapMapPoint } from '../support/map';
import { expect, test } from '../support/test';

const AREAS = {
    'morskie-oko': { lat: 49.195, lon: 20.073 },
    'orla-perc': { lat: 49.221, lon: 20.026 },
    rohace: { lat: 49.205, lon: 19.75 },
    'strbske-pleso': { lat: 49.127, lon: 20.062 },
};
const ZOOMS = [11.5, 13, 14.5];

test('whole range and four areas at three zoom levels', async ({ app, page }) => {
    await app.open();
    await page.locator('.leaflet-tile img').first().waitFor();
    await app.captureScreenshot('map-opening');

    for (const [areaName, center] of Object.entries(AREAS)) {
        for (const zoom of ZOOMS) {
            await panMap(page, center, zoom);
            await app.captureScreenshot(`map-${areaName}-${zoom}`);
        }
    }
});
