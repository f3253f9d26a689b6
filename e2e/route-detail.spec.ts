import { readFile } from 'node:fs/promises';

import { parseGpx } from '../test/support/parseGpx';
import {
    getChart,
    openPlannedRouteDetail,
    openProfileTab,
    startTouch,
} from './support/routeDetail';
import { type AppDriver, expect, test } from './support/test';

const POINT_IDS = ['palenica-bialczanska', 'rysy'];

async function shareAsDownload(app: AppDriver, choice: RegExp) {
    await app.pressButton('Share route');
    const [download] = await Promise.all([
        app.page.waitForEvent('download'),
        app.pressButton(choice),
    ]);
    return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
    };
}

test('a long press starts a cursor that moves the marker and not the page', async ({
    app,
    page,
}) => {
    await openPlannedRouteDetail(app, POINT_IDS);
    await openProfileTab(app);
    const marker = page.getByTestId('route-picture-cursor');

    const touch = await startTouch(getChart(app), 0.2);
    await touch.waitForLongPress();
    const startBox = await marker.boundingBox();
    await touch.moveTo(1);

    await expect(page.getByLabel('Elevation: 2499 m')).toBeVisible();
    expect((await marker.boundingBox())!.y).toBeGreaterThan(startBox!.y);

    await touch.endTouch();
    await expect(marker).toBeHidden();
    await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
});

test('the route is shared as a GPX track', async ({ app }) => {
    await openPlannedRouteDetail(app, POINT_IDS);

    const gpxFile = await shareAsDownload(app, /^GPX track/);
    expect(gpxFile.name).toBe('limba-palenica-bialczanska-rysy.gpx');
    expect(parseGpx(gpxFile.text).track.properties.name).toBe('Palenica Białczańska – Rysy');
});

test('the route is shared as a plan', async ({ app }) => {
    await openPlannedRouteDetail(app, POINT_IDS, { startTime: '05:30' });

    const plan = await shareAsDownload(app, /^Hiking plan/);
    expect(plan.text).toContain('05:30 Palenica Białczańska');
    expect(plan.text).toContain('+48 601 100 300');
});
