import { loadBundledNetwork } from '../src/domain/network/bundledNetwork';
import { getPoint } from '../src/domain/network/lookup';
import { WINTER_MORNING } from '../test/fakes/FakeClock';
import { createStoredPlan } from '../test/fixtures/storedPlan';
import { parseDurationMin } from '../test/support/summaryLabel';
import { panMap, tapMapPoint } from './support/map';
import {
    getNoticeChips,
    getSummary,
    getSummaryFigures,
    openRouteDetail,
    planRoute,
} from './support/planning';
import { getChart, startTouch } from './support/routeDetail';
import { type AppDriver, expect, test } from './support/test';

/** Unlike `tapMapPoint`, sends a real touch, which a panel over the map would intercept. */
async function touchMapPoint({ page }: AppDriver, pointId: string) {
    await panMap(page, getPoint(loadBundledNetwork(), pointId), 13);
    await page.getByTestId('map').tap();
}

test('plans Palenica Białczańska to Rysy by tapping the map', async ({ app, page }) => {
    const rows = page.getByTestId('listing-row');
    await app.open();
    await app.pressButton('Plan a route');
    await expect(page.getByText('Pick a start point')).toBeVisible();
    await touchMapPoint(app, 'palenica-bialczanska');
    await expect(page.getByText('Pick a destination')).toBeVisible();
    await touchMapPoint(app, 'rysy');
    const { timeMin, distanceKm } = await getSummaryFigures(app);
    await openRouteDetail(app);

    await test.step('2. the time is the sum of the listed times', async () => {
        await expect(async () => {
            const labels = await rows.evaluateAll((elements) =>
                elements.map((row) => row.ariaLabel!),
            );
            expect(labels.reduce((total, label) => total + parseDurationMin(label), 0)).toBe(
                timeMin,
            );
        }).toPass({ timeout: 15_000 });
    });

    await test.step('7. a row opens the profile of its section', async () => {
        const [, distance] = /Distance: (.+? km)/.exec(
            (await rows.first().getAttribute('aria-label'))!,
        )!;
        await rows.first().click();
        await expect(getChart(app).getByText(/ km$/)).toHaveText(distance);
        await app.pressButton('Back');
    });

    await test.step('6. a swipe opens the profile of the route', async () => {
        const touch = await startTouch(rows.first(), 0.9);
        await touch.moveTo(0.1);
        await touch.endTouch();
        await expect(getChart(app)).toBeInViewport({ ratio: 1 });
        await expect(getChart(app).getByText(/ km$/)).toHaveText(`${distanceKm.toFixed(1)} km`);
        await expect(getChart(app).getByText(/ m$/)).toHaveText('Rysy 2499 m');
    });
});

test('switches the goal, then removes points with Back', async ({ app }) => {
    await app.open();
    await planRoute(app, 'palenica-bialczanska', 'rysy', 'strbske-pleso');
    const quickestFigures = await getSummaryFigures(app);

    await test.step('3. the shortest route is no longer than the quickest', async () => {
        await app.openSidePanel();
        await app.chooseOption('Shortest');
        await app.pressDeviceBack();
        await expect(app.getButton(/^Switch route\. Quickest/)).toBeVisible();
        expect((await getSummaryFigures(app)).distanceKm).toBeLessThanOrEqual(
            quickestFigures.distanceKm,
        );
    });

    await test.step('4. Back removes the last point, and finally exits planning', async () => {
        await app.pressDeviceBack();
        await expect(app.page.getByText('Removed Štrbské Pleso')).toBeVisible();
        expect((await getSummaryFigures(app)).timeMin).toBeLessThan(quickestFigures.timeMin);

        await app.pressDeviceBack();
        await app.pressDeviceBack();
        await expect(app.getButton('Plan a route')).toBeVisible();
    });
});

test('5. the other direction swaps ascent and descent', async ({ app, page }) => {
    await app.open();
    await planRoute(app, 'hrebienok', 'teryho-chata');
    const { ascentM, descentM, timeMin } = await getSummaryFigures(app);

    await tapMapPoint(page, 'teryho-chata', { isLongPress: true });
    await app.pressButton('Start route here');
    await app.pressButton('Replace');
    await tapMapPoint(page, 'hrebienok');

    const returnFigures = await getSummaryFigures(app);
    expect(returnFigures).toMatchObject({ ascentM: descentM, descentM: ascentM });
    expect(returnFigures.timeMin).toBeLessThan(timeMin);
});

test('shows four warnings on a small phone within 40% of its height', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const plan = createStoredPlan(['strbske-pleso', 'rysy'], { startTime: '11:00' });

    await app.open({ now: WINTER_MORNING, stored: { plan } });

    for (const text of ['Seasonally closed section', 'Chains', 'Winter', 'After sunset']) {
        await expect(getNoticeChips(app).getByText(text)).toBeInViewport({ ratio: 1 });
    }
    expect((await getSummary(app).boundingBox())!.y).toBeGreaterThan(0.6 * 640);
});
