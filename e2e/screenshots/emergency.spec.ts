import { expect, test } from '../support/test';

test('emergency with a fix', async ({ app, page }) => {
    await app.open({ urlParameters: { position: '49.1835,20.0845' } });
    await app.pressButton(app.t('emergency.button'));
    await app.captureScreenshot('emergency-position');

    await page.getByText(app.t('emergency.privacy')).scrollIntoViewIfNeeded();
    await app.captureScreenshot('emergency-links');
});

test('emergency with a failed call', async ({ app, page }) => {
    await app.open({ urlParameters: { location: 'granted' } });
    await app.pressButton(app.t('emergency.button'));
    await app.pressButton(/601/);
    await expect(page.getByText(app.t('emergency.callFailed.title'))).toBeVisible();
    await app.captureScreenshot('emergency-call-failed');
});

for (const location of ['undetermined', 'denied', 'waiting', 'stale']) {
    test(`emergency with location ${location}`, async ({ app }) => {
        await app.open({ urlParameters: { location } });
        await app.pressButton(app.t('emergency.button'));
        await app.captureScreenshot(`emergency-${location}`);
    });
}
