import { createStoredHike, getHikePosition } from '../../test/fixtures/storedHike';
import {
    openHike,
    sendSimulationCommand,
    switchLocationScenario,
    walkRoute,
} from '../support/location';
import { expect, test } from '../support/test';

const RYSY_RETURN = ['palenica-bialczanska', 'rysy', 'palenica-bialczanska'];

test('on the route, off it and replanning', async ({ app, page }) => {
    await openHike(app, RYSY_RETURN, 0.37);
    await expect(app.getButton(app.t('hike.leg.later'))).toBeVisible();
    await app.captureScreenshot('hike-on-route');

    await app.pressButton(app.t('hike.stop.button'));
    await app.captureScreenshot('hike-stop');
    await app.pressDeviceBack();

    await page
        .getByRole('button', { name: app.t('common.routeDetailLabel', { figures: '' }) })
        .click();
    await app.captureScreenshot('hike-listing');
    await app.pressButton(app.t('common.action.back'));

    await sendSimulationCommand(page, { type: 'shift', northM: 60, eastM: 190 });
    await expect(page.getByText(app.t('hike.offRoute.title'))).toBeVisible();
    await app.captureScreenshot('hike-off-route');

    await app.pressButton(app.t('hike.offRoute.replan'));
    await app.captureScreenshot('hike-replan');

    await page.getByRole('dialog').getByRole('button').first().click();
    await app.captureScreenshot('hike-replanned');
});

test('closed, chained and after sunset', async ({ app }) => {
    await openHike(app, ['strbske-pleso', 'rysy', 'strbske-pleso'], 0.41, {
        now: '2027-01-08T13:00:00+01:00',
    });
    await app.captureScreenshot('hike-warnings');
});

test('a section with several markings', async ({ app }) => {
    await openHike(app, ['murowaniec', 'krzyzne'], 0);
    await app.captureScreenshot('hike-several-markings');
});

test('not on the route yet, then the wrong way', async ({ app, page }) => {
    const pointIds = ['hrebienok', 'teryho-chata'];
    await app.open({
        stored: { hike: createStoredHike(pointIds) },
        urlParameters: { position: '49.1545,20.2265' },
    });
    await expect(page.getByText(app.t('hike.offRoute.notReached'))).toBeVisible();
    await app.captureScreenshot('hike-not-reached');

    for (const fraction of [0.8, 0.78, 0.76, 0.74]) {
        const { lat, lon } = getHikePosition(pointIds, fraction);
        await switchLocationScenario(app, { position: `${lat},${lon}` });
    }
    await expect(page.getByText(app.t('hike.wrongWay.title'))).toBeVisible();
    await app.captureScreenshot('hike-wrong-way');
});

test('after a data update', async ({ app }) => {
    const path = { legs: [[{ sectionId: 'retired', isForward: true }]], startOffsetM: 0 };
    await app.open({ stored: { hike: { ...createStoredHike(RYSY_RETURN), path } } });
    await expect(app.page.getByText(app.t('hike.obsolete.title'))).toBeVisible();
    await app.captureScreenshot('hike-obsolete');
});

test('finish', async ({ app, page }) => {
    await openHike(app, ['karb', 'murowaniec'], 0);
    await walkRoute(page, 1);
    await expect(page.getByText(app.t('hike.finish.title'))).toBeVisible();
    await app.captureScreenshot('hike-finished');
});

test('without a current fix', async ({ app }) => {
    await openHike(app, RYSY_RETURN, 0, { location: 'undetermined' });
    await app.captureScreenshot('hike-undetermined');

    for (const location of ['denied', 'waiting', 'stale', 'inaccurate', 'approximate']) {
        const position = location === 'waiting' ? '' : RYSY_RETURN[0];
        await switchLocationScenario(app, { location, position });
        await app.captureScreenshot(`hike-${location}`);
    }
});
