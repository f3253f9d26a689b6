import { expect, test } from '../support/test';

test('side panel', async ({ app, page }) => {
    await app.open();
    await app.openSidePanel();
    await app.captureScreenshot('side-panel');

    await page.getByRole('radio', { name: 'Slovenčina' }).scrollIntoViewIfNeeded();
    await app.captureScreenshot('side-panel-language');
});

test('side panel under reduced motion', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.open();

    await app.openSidePanel();

    await expect(app.getButton(app.t('common.action.back'))).toBeVisible();
    await app.captureScreenshot('side-panel-reduced-motion');
});
