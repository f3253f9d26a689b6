import { createStoredPlan } from '../../test/fixtures/storedPlan';
import { getSearchField } from '../support/search';
import { expect, test } from '../support/test';

test('error screen', async ({ app, page }) => {
    await app.open({ stored: { plan: createStoredPlan(['kuznice', 'giewont']) } });
    await getSearchField(app).fill('rysy');
    // From here on, rendering the results of any query throws.
    await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));

    await page.keyboard.type('x');
    await app.captureScreenshot('crash');

    await app.pressButton(app.t('common.action.backToMap'));
    await getSearchField(app).fill('rysy');
    await app.captureScreenshot('crash-repeated');

    await app.pressButton(app.t('common.crash.closeRoute'));
    await expect(app.getButton(app.t('planning.enter'))).toBeVisible();
});
