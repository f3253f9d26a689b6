import { expect, test } from '../support/test';
import { makeEntryUnreadable } from '../support/unreadableStorage';

test('damaged data dialog', async ({ app, page }) => {
    await app.open({ stored: { settings: '{"mapMode":' } });

    await expect(page.getByText(app.t('storage.recovered.title'))).toBeVisible();
    await app.captureScreenshot('storage-recovered');
});

test('unreadable data dialogs', async ({ app, page }) => {
    await makeEntryUnreadable(page, 'settings');
    await app.open();
    await app.captureScreenshot('storage-unreadable');

    await app.pressButton(app.t('storage.unreadable.reset'));

    await expect(page.getByText(app.t('storage.reset.title'))).toBeVisible();
    await app.captureScreenshot('storage-reset');
});
