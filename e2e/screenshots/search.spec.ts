import { settingsEntry } from '../../src/storage/settingsEntry';
import { getSearchField } from '../support/search';
import { test } from '../support/test';

test('first run and results', async ({ app }) => {
    await app.open();
    await getSearchField(app).click();
    await app.captureScreenshot('search-first-run');

    await getSearchField(app).fill('staw');
    await app.captureScreenshot('search-results');

    await getSearchField(app).fill('chocholowskiej');
    await app.captureScreenshot('search-long-names');

    await getSearchField(app).fill('matterhorn');
    await app.captureScreenshot('search-no-matches');
});

test('recent points and an active mode', async ({ app }) => {
    const settings = { ...settingsEntry.defaultValue, searchMode: 'lakesAndSights' };
    const recentPoints = ['zawrat', 'teryho-chata', 'gerlachovsky-stit'];
    await app.open({ stored: { settings, recentPoints } });
    await app.captureScreenshot('search-active-mode');

    await getSearchField(app).fill('murowaniec');
    await app.captureScreenshot('search-hidden-matches');

    await app.pressButton(app.t('search.empty.searchAll'));
    await app.pressButton(app.t('search.clearQuery'));
    await app.captureScreenshot('search-recent');
});
