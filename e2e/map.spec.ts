import { projectToScreen } from '../src/domain/map/camera';
import { loadBundledNetwork } from '../src/domain/network/bundledNetwork';
import { getPoint } from '../src/domain/network/lookup';
import { createStoredPlan } from '../test/fixtures/storedPlan';
import { getMapCamera, panMap, waitForRelief } from './support/map';
import { openTripOptions } from './support/planning';
import { expect, test } from './support/test';

const KRAKOW = { lat: 50.06, lon: 19.94 };

test('draws the relief without a request to another host', async ({ app, page, baseURL }) => {
    const origins = new Set<string>();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));

    await app.open();
    await waitForRelief(page);

    expect([...origins]).toEqual([baseURL]);
    await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
});

test('shows the offline note only outside the bundled area', async ({ app, page, context }) => {
    const note = page.getByText('Map background unavailable offline');
    await app.open();
    await waitForRelief(page);
    const { center, zoom } = await getMapCamera(page);
    await context.setOffline(true);

    await panMap(page, KRAKOW, zoom);
    await expect(note).toBeVisible();

    await panMap(page, center, zoom);
    await expect(note).toBeHidden();
});

test('draws a route that changed while another screen covered the map', async ({ app, page }) => {
    const plan = createStoredPlan(['kuznice', 'schronisko-w-dolinie-pieciu-stawow']);
    await app.open({ stored: { plan } });
    await waitForRelief(page);
    await openTripOptions(app);
    const firstCamera = await getMapCamera(page);
    await app.chooseOption('2 · Moderate');
    await expect.poll(() => getMapCamera(page)).not.toEqual(firstCamera);

    await app.pressButton('Back');

    await expect(page.locator('.leaflet-pane canvas').last()).toBeInViewport({ ratio: 0.5 });
});

test('picks a summit by a tap near its symbol in the opening view', async ({ app, page }) => {
    await app.open({ stored: { plan: createStoredPlan([]) } });
    await waitForRelief(page);
    const viewport = { camera: await getMapCamera(page), size: page.viewportSize()! };
    const { x, y } = projectToScreen(getPoint(loadBundledNetwork(), 'krivan'), viewport);

    await page.touchscreen.tap(x + 4, y + 4);

    await expect
        .poll(() => page.evaluate(() => localStorage['limba/plan/v1']))
        .toContain('"krivan"');
});
