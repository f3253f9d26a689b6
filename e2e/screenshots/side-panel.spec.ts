import { test } from '../support/test';

test('side panel', async ({ app, page }) => {
    await app.open();
    await app.openSidePanel();
    await app.captureScreenshot('side-panel');

    await page.getByRole('radio', { name: 'Slovenčina' }).scrollIntoViewIfNeeded();
    await app.captureScreenshot('side-panel-language');
});
