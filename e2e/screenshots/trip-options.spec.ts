import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getTraversalsFrom } from '../../src/domain/network/traversal';
import { WINTER_MORNING } from '../../test/fakes/FakeClock';
import { createStoredPlan } from '../../test/fixtures/storedPlan';
import { confirmPickerValue, openTripOptions } from '../support/planning';
import { type AppDriver, expect, test } from '../support/test';

async function scrollToCard(app: AppDriver, title: string) {
    await app.page
        .getByRole('heading', { name: title, exact: true })
        .evaluate((heading) => heading.parentElement!.scrollIntoView());
}

test('trip options', async ({ app, page }) => {
    const { t } = app;
    const [{ section }] = getTraversalsFrom(loadBundledNetwork(), 'zawrat');
    const plan = createStoredPlan(['kuznice', 'kasprowy-wierch', 'giewont'], {
        avoidedSectionIds: [section.id],
    });
    await app.open({ now: WINTER_MORNING, stored: { plan } });
    await openTripOptions(app);
    await app.captureScreenshot('trip-options');

    await page
        .getByRole('button', { name: t('tripOptions.stops.label', { number: 2, name: '' }) })
        .click();
    await app.pressButton(t('tripOptions.stops.backToStart'));
    await app.captureScreenshot('trip-options-stops');

    await app.pressButton(t('tripOptions.stops.insertBefore'));
    await page.getByLabel(t('tripOptions.addStop.field')).fill('gasienic');
    await app.captureScreenshot('trip-options-add-stop');
    await app.pressDeviceBack();

    await app.chooseOption(t('tripOptions.day.otherDate'));
    await app.captureScreenshot('trip-options-picker');
    await confirmPickerValue(app, '2027-07-15');
    await app.chooseOption(t('tripOptions.day.setStartTime'));
    await confirmPickerValue(app, '13:00');
    await scrollToCard(app, t('tripOptions.day.title'));
    await app.captureScreenshot('trip-options-daylight');

    await app.chooseOption(/^3/);
    await expect(page.getByText(t('tripOptions.routeBlocked'))).toBeVisible();
    await scrollToCard(app, t('tripOptions.difficulty.title'));
    await app.captureScreenshot('trip-options-blocked');

    await app.chooseOption(/^4/);
    await app.pressButton(t('tripOptions.pace.slower'));
    await scrollToCard(app, t('tripOptions.pace.title'));
    await app.captureScreenshot('trip-options-pace');

    await app.pressButton(t('tripOptions.stops.insertBefore'));
    await app.pressButton(t('tripOptions.addStop.pickOnMap'));
    await app.captureScreenshot('planning-insert');
});
