import type { Locator } from '@playwright/test';

import { WINTER_MORNING } from '../test/fakes/FakeClock';
import {
    chooseCategory,
    getIdeaCard,
    openIdeas,
    scrollIdeas,
    scrollToIdeaCard,
} from './support/ideas';
import { confirmPickerValue, getSummary } from './support/planning';
import { type AppDriver, expect, test } from './support/test';

/** Returns labels such as "Time: 4:23". */
async function readFigureLabels(card: Locator) {
    await card.waitFor();
    return card
        .getByLabel(/^(Time|Distance|Ascent):/)
        .evaluateAll((elements) => elements.map((element) => element.ariaLabel!));
}

async function expectSummaryFigures(app: AppDriver, figureLabels: string[]) {
    expect(figureLabels).toHaveLength(3);
    for (const figureLabel of figureLabels) {
        expect(await getSummary(app).getAttribute('aria-label')).toContain(figureLabel);
    }
}

test('six hours from Palenica Białczańska opens Morskie Oko with the same figures', async ({
    app,
}) => {
    await openIdeas(app);
    await chooseCategory(app, 'suggestions');
    await app.pressButton('Search');
    await app.page.getByLabel('Trailhead or hut').fill('palenica');
    await app.pressButton(/^Palenica Białczańska, Trailhead/);
    await app.pressButton('One hour more');
    const card = getIdeaCard(app, 'Morskie Oko');
    const figureLabels = await readFigureLabels(card);

    await card.click();

    await expectSummaryFigures(app, figureLabels);
});

test('a closed classic hike opens for its first open day with the same figures', async ({
    app,
}) => {
    await openIdeas(app, { now: WINTER_MORNING });
    await chooseCategory(app, 'lakes');
    const card = await scrollToIdeaCard(app, 'Popradské pleso');
    await expect(card).toContainText('closed until 31 May');
    const figureLabels = await readFigureLabels(card);

    await card.click();
    await app.pressButton('Plan for 1 June');

    await expectSummaryFigures(app, figureLabels);
});

test('a summer trip date opens a hike that is closed today', async ({ app }) => {
    await openIdeas(app, { now: WINTER_MORNING });

    await app.pressButton(/^Trip date/);
    await confirmPickerValue(app, '2027-07-15');

    await expect(getIdeaCard(app, 'Popradské pleso')).toContainText('start by');
});

test('the list scrolls to its end while a shorter category replaces it', async ({ app }) => {
    await openIdeas(app);
    await chooseCategory(app, 'summits');
    await expect(getIdeaCard(app, 'Giewont')).toBeVisible();

    await chooseCategory(app, 'ridges');
    await expect(async () => {
        await scrollIdeas(app, 5000);
        await expect(getIdeaCard(app, 'Orla Perć')).toBeInViewport({ timeout: 500 });
    }).toPass();
});
