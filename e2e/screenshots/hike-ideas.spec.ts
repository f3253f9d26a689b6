import { MAX_DURATION_HOURS } from '../../src/domain/ideas/classicFilter';
import { WINTER_MORNING } from '../../test/fakes/FakeClock';
import {
    chooseCategory,
    getIdeaCards,
    openIdeas,
    scrollIdeas,
    scrollToIdeaCard,
} from '../support/ideas';
import { confirmPickerValue } from '../support/planning';
import { test } from '../support/test';

test('classic hikes', async ({ app }) => {
    await openIdeas(app);
    await app.captureScreenshot('ideas-classics');
    await chooseCategory(app, 'summits');
    await app.captureScreenshot('ideas-summits');
    await chooseCategory(app, 'ridges');
    await scrollIdeas(app, 5000);
    await app.captureScreenshot('ideas-list-end');
});

test('filters', async ({ app }) => {
    await openIdeas(app);
    await chooseCategory(app, 'valleys');
    await app.pressButton(app.t('common.figure.time'));
    await app.captureScreenshot('ideas-filter');
    await app.chooseOption(app.t('ideas.filter.duration.long', MAX_DURATION_HOURS));
    await app.captureScreenshot('ideas-no-classics');
});

test('winter', async ({ app }) => {
    await openIdeas(app, { now: WINTER_MORNING });
    await app.captureScreenshot('ideas-winter');
    await chooseCategory(app, 'lakes');
    await scrollToIdeaCard(app, app.t('classics.halaGasienicowa.name'));
    await app.captureScreenshot('ideas-winter-warnings');
    await chooseCategory(app, 'summits');
    await scrollToIdeaCard(app, app.t('classics.rysyPoland.name'));
    await app.captureScreenshot('ideas-winter-mountaineering');
    const closedCard = await scrollToIdeaCard(app, app.t('classics.giewont.name'));
    await app.captureScreenshot('ideas-closed-card');
    await closedCard.click();
    await app.captureScreenshot('ideas-closed');
});

test('winter suggestions', async ({ app }) => {
    await openIdeas(app, { now: WINTER_MORNING });
    await app.pressButton(new RegExp(`^${app.t('tripOptions.day.date')}`));
    await confirmPickerValue(app, '2027-01-23');
    await chooseCategory(app, 'suggestions');
    await app.pressButton('Kuźnice');
    await app.getButton(app.t('ideas.budget.increase')).click({ clickCount: 3 });
    await app.captureScreenshot('ideas-winter-suggestions');
});

test('suggestions', async ({ app }) => {
    await openIdeas(app);
    await chooseCategory(app, 'suggestions');
    await app.captureScreenshot('ideas-start');
    await app.pressButton(app.t('ideas.start.nearest'));
    await app.captureScreenshot('ideas-start-no-position');
    await app.pressButton(app.t('common.action.search'));
    await app.page.getByLabel(app.t('ideas.start.field')).fill('pol');
    await app.captureScreenshot('ideas-start-search');
    await app.pressButton(app.t('common.action.cancel'));
    await app.pressButton('Kuźnice');
    await app.pressButton(app.t('ideas.budget.increase'));
    await app.captureScreenshot('ideas-suggestions');
    await scrollIdeas(app, 370);
    await app.captureScreenshot('ideas-suggestion-cards');
});

test('no suggestions', async ({ app }) => {
    await openIdeas(app);
    await chooseCategory(app, 'suggestions');
    await app.pressButton('Palenica Białczańska');
    await app.pressButton(new RegExp(app.t('tripOptions.difficulty.title')));
    await app.captureScreenshot('ideas-limit');
    await app.pressButton(app.t('common.action.cancel'));
    await app.getButton(app.t('ideas.budget.decrease')).click({ clickCount: 4 });
    await app.captureScreenshot('ideas-no-suggestions');
});

test('loading', async ({ app }) => {
    await openIdeas(app);
    await chooseCategory(app, 'suggestions');
    await getIdeaCards(app).first().waitFor({ state: 'detached' });
    // The state lasts until the next animation frame.
    await app.page.evaluate(() => void (window.requestAnimationFrame = () => 0));
    await app.pressButton('Kuźnice');
    await app.captureScreenshot('ideas-loading');
});
