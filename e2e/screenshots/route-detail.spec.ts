import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { computeTestRoute } from '../../test/fixtures/routing';
import { createHikeInProgress } from '../../test/fixtures/storedHike';
import {
    getChart,
    openPlannedRouteDetail,
    openProfileTab,
    startTouch,
} from '../support/routeDetail';
import { test } from '../support/test';

test('a day hike with a start time', async ({ app }) => {
    const pointIds = ['palenica-bialczanska', 'rysy', 'palenica-bialczanska'];
    await openPlannedRouteDetail(app, pointIds, { startTime: '05:00' });
    await app.captureScreenshot('route-detail-listing');

    await openProfileTab(app);
    await app.captureScreenshot('route-detail-profile');

    const touch = await startTouch(getChart(app), 0.3);
    await touch.waitForLongPress();
    await touch.moveTo(0.48);
    await app.captureScreenshot('route-detail-cursor');
    await touch.endTouch();

    await app.pressButton(app.t('share.title'));
    await app.captureScreenshot('route-detail-share');
});

test('a ridge traverse and one of its sections', async ({ app, page }) => {
    await openPlannedRouteDetail(app, [
        'zawrat',
        'swinica',
        'kasprowy-wierch',
        'giewont',
        'kuznice',
    ]);
    await page.getByTestId('listing-row').nth(2).scrollIntoViewIfNeeded();
    await app.captureScreenshot('route-detail-ridge-listing');

    await page.getByTestId('listing-row').first().click();
    await app.captureScreenshot('section-detail');
    await app.getButton(app.t('routeDetail.section.report')).scrollIntoViewIfNeeded();
    await app.captureScreenshot('section-detail-one-way');

    await app.pressButton(app.t('common.action.back'));
    await openProfileTab(app);
    await app.captureScreenshot('route-detail-ridge-profile');
});

test('a closed route, and no route once its last section is avoided', async ({ app, page }) => {
    await openPlannedRouteDetail(app, ['hrebienok', 'teryho-chata', 'krivan'], {
        tripDate: '2028-01-08',
    });
    const timesNote = page.getByText(app.t('routeDetail.listing.timesNote'));
    await timesNote.scrollIntoViewIfNeeded();
    await app.captureScreenshot('route-detail-closed');

    await page
        .getByRole('button', { name: app.t('routeDetail.listing.waypoint', { number: 3 }) })
        .click();
    await app.getButton(app.t('routeDetail.section.report')).scrollIntoViewIfNeeded();
    await app.captureScreenshot('section-detail-directions');

    await app.pressButton(app.t('routeDetail.section.avoid'));
    await app.captureScreenshot('route-detail-empty');
});

test('a hike in progress', async ({ app, page }) => {
    const route = computeTestRoute(loadBundledNetwork(), ['kuznice', 'murowaniec', 'swinica']);
    await app.open({ stored: { hike: createHikeInProgress(route, 6000) } });
    await page
        .getByRole('button', { name: app.t('common.routeDetailLabel', { figures: '' }) })
        .click();
    await app.captureScreenshot('route-detail-hike-listing');

    await openProfileTab(app);
    await app.captureScreenshot('route-detail-hike-profile');
});
