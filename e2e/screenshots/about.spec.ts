import { test } from '../support/test';

const HEADING_KEYS = {
    'about-legend': 'about.lines.title',
    'about-difficulty': 'common.figure.difficulty',
    'about-credits': 'about.credits.title',
    'about-credits-end': 'about.credits.fonts',
} as const;

test('about data', async ({ app, page }) => {
    await app.open();
    await app.openSidePanelLink(app.t('about.title'));
    await app.captureScreenshot('about');

    for (const [screenshotName, key] of Object.entries(HEADING_KEYS)) {
        const heading = page.getByRole('heading', { name: app.t(key), exact: true });
        await heading.evaluate((element) => element.parentElement!.scrollIntoView());
        await app.captureScreenshot(screenshotName);
    }
});
