import { sendSimulationCommand, switchLocationScenario } from '../support/location';
import { expect, test } from '../support/test';

const BELOW_RYSY = '49.18101,20.08111';

test('emergency', async ({ app, page }) => {
    await app.open({ urlParameters: { location: 'undetermined' } });
    await app.pressButton(app.t('emergency.button'));
    await app.captureScreenshot('emergency-undetermined');

    for (const location of ['denied', 'waiting']) {
        await switchLocationScenario(app, { location });
        await app.captureScreenshot(`emergency-${location}`);
    }
    for (const location of ['stale', 'granted']) {
        await sendSimulationCommand(page, {
            type: 'scenario',
            parameters: { location, position: BELOW_RYSY },
        });
        await app.captureScreenshot(`emergency-${location}`);
    }

    await page.getByText(app.t('emergency.privacy')).scrollIntoViewIfNeeded();
    await app.captureScreenshot('emergency-links');

    await app.pressButton(/601/);
    await expect(page.getByText(app.t('emergency.callFailed.title'))).toBeVisible();
    await app.captureScreenshot('emergency-call-failed');
});
