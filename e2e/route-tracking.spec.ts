import { createStoredPlan } from '../test/fixtures/storedPlan';
import { openHike, sendSimulationCommand, walkRoute } from './support/location';
import { getMapCamera } from './support/map';
import { getSummary } from './support/planning';
import { expect, test } from './support/test';

const OUT_AND_BACK = ['karb', 'koscielec', 'karb'];

test('walks an out-and-back route to its finish, across a restart', async ({ app, page }) => {
    await app.open({
        stored: { plan: createStoredPlan(OUT_AND_BACK) },
        urlParameters: { location: 'waiting' },
    });
    await app.pressButton('Start');
    await expect(page.getByText('Waiting for GPS')).toBeVisible();

    await walkRoute(page, 0.42);
    await expect(page.getByRole('heading', { name: 'Kościelec' })).toBeVisible();

    await walkRoute(page, 0.7);
    await app.restart();
    await expect(app.getButton('Switch to way out')).toBeVisible();

    await walkRoute(page, 1);
    await expect(page.getByText('You have arrived')).toBeVisible();
    await app.pressButton('Done');
    await expect(app.getButton('Start')).toBeVisible();
});

test('reports leaving the route, and replans from there', async ({ app, page }) => {
    await openHike(app, ['murowaniec', 'karb'], 0);
    await sendSimulationCommand(page, { type: 'shift', northM: 600, eastM: -100 });
    await expect(page.getByText(/^The route is \d+ m south/)).toBeVisible();

    await app.pressButton('Replan from here');
    await app.pressButton(/^Start the hike to Karb/);
    await walkRoute(page, 0.1);

    await expect(page.getByText('Off route')).toBeHidden();
    await getSummary(app).click();
    await expect(page.getByRole('heading', { name: 'Start on the trail – Karb' })).toBeVisible();
});

test('follows the browser’s position until the user pans', async ({ app, page, context }) => {
    const readLatitude = async () => (await getMapCamera(page)).center.lat;
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 49.25, longitude: 20, accuracy: 10 });
    await app.open();

    await app.pressButton('Show my location');
    await expect.poll(readLatitude).toBeCloseTo(49.25, 2);
    await context.setGeolocation({ latitude: 49.23, longitude: 20, accuracy: 10 });
    await expect.poll(readLatitude).toBeCloseTo(49.23, 2);

    await page.mouse.move(200, 400);
    await page.mouse.down();
    await page.mouse.move(120, 400, { steps: 5 });
    await page.mouse.up();
    await context.setGeolocation({ latitude: 49.2, longitude: 20, accuracy: 200 });
    await expect(page.getByText('Weak GPS: ±200 m')).toBeVisible();
    await page.waitForTimeout(1000);
    expect(await readLatitude()).toBeCloseTo(49.23, 2);
});

test('walks the planned route from the desktop frame', async ({ app, page }) => {
    await app.open({ stored: { plan: createStoredPlan(['karb', 'koscielec']) } });
    await app.pressButton('Start');
    await page.setViewportSize({ width: 1100, height: 900 });
    await page.reload();
    const phone = page.frameLocator('iframe');
    await expect(phone.getByText('Time left')).toBeVisible();

    await app.pressButton('Walk fast');

    await expect(phone.getByText('You have arrived')).toBeVisible({ timeout: 20_000 });
});
