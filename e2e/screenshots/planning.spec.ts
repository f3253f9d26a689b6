import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getTraversalsFrom } from '../../src/domain/network/traversal';
import { settingsEntry } from '../../src/storage/settingsEntry';
import { WINTER_MORNING } from '../../test/fakes/FakeClock';
import { createStoredPlan } from '../../test/fixtures/storedPlan';
import { tapMapPoint } from '../support/map';
import { getNoticeChips } from '../support/planning';
import { expect, test } from '../support/test';

const FIVE_LAKES_HUT_ID = 'schronisko-w-dolinie-pieciu-stawow';

test('picking points', async ({ app, page }) => {
    await app.open({ stored: { plan: createStoredPlan([]) } });
    await app.captureScreenshot('planning-empty');

    await tapMapPoint(page, 'palenica-bialczanska', { zoom: 12 });
    await tapMapPoint(page, 'gerlachovsky-stit', { zoom: 13 });
    await expect(page.getByText(app.t('planning.error.noTrail'))).toBeVisible();
    await app.captureScreenshot('planning-no-trail');

    await tapMapPoint(page, 'rysy', { zoom: 12 });
    await app.captureScreenshot('planning-route');

    await app.pressButton(app.t('planning.exit'));
    await app.captureScreenshot('planning-discard');

    await app.pressButton(app.t('common.action.cancel'));
    await app.pressDeviceBack();
    await app.captureScreenshot('planning-undo');
});

test('winter warnings', async ({ app }) => {
    const plan = createStoredPlan(['strbske-pleso', 'rysy'], { startTime: '11:00' });
    await app.open({ now: WINTER_MORNING, stored: { plan } });
    await app.captureScreenshot('planning-warnings');

    await getNoticeChips(app).click();
    await expect(app.getButton(app.t('common.action.close'))).toBeVisible();
    await app.captureScreenshot('planning-notices');
});

test('active options, a detour and a blocked route', async ({ app, page }) => {
    const plan = createStoredPlan(['kuznice', FIVE_LAKES_HUT_ID], {
        tripDate: '2027-07-15',
        startTime: '14:00',
        maxDifficulty: 3,
    });
    await app.open({ now: WINTER_MORNING, stored: { plan } });
    await app.captureScreenshot('planning-detour');

    await tapMapPoint(page, 'rysy', { zoom: 12 });
    await expect(page.getByText(app.t('planning.blocked.title'))).toBeVisible();
    await app.captureScreenshot('planning-blocked');
});

test('every option at once, on a scramble without chains', async ({ app }) => {
    const [{ section }] = getTraversalsFrom(loadBundledNetwork(), 'zawrat');
    const plan = createStoredPlan(['strbske-pleso', 'krivan', 'strbske-pleso'], {
        startTime: '15:00',
        maxDifficulty: 4,
        avoidedSectionIds: [section.id],
    });
    const settings = { ...settingsEntry.defaultValue, pacePercent: 120 };
    await app.open({ now: '2027-07-15T14:00:00+02:00', stored: { plan, settings } });
    await app.captureScreenshot('planning-all-options');

    await getNoticeChips(app).click();
    await expect(app.getButton(app.t('common.action.close'))).toBeVisible();
    await app.captureScreenshot('planning-late-start');
});

test('a full route', async ({ app, page }) => {
    const pointIds = Array(10).fill(['kuznice', 'murowaniec']).flat();
    await app.open({ stored: { plan: createStoredPlan(pointIds) } });

    await tapMapPoint(page, 'giewont', { zoom: 12 });
    await expect(
        page.getByText(app.t('planning.error.tooManyPoints', { limit: 20 })),
    ).toBeVisible();
    await app.captureScreenshot('planning-full');
});

test('a stored plan with a removed point', async ({ app, page }) => {
    await app.open({ stored: { plan: createStoredPlan(['kuznice', 'removed-point', 'giewont']) } });

    await expect(page.getByText(app.t('planning.error.noTrail'))).toBeVisible();
    await app.captureScreenshot('planning-removed-point');
});
