import { getSummary } from './support/planning';
import { getSearchField, getSearchResults, openPointBySearch } from './support/search';
import { expect, test } from './support/test';

test('plans a route offline from search results alone', async ({ app, context }) => {
    await app.open();
    await context.setOffline(true);

    await openPointBySearch(app, 'kuznice');
    await app.pressButton('Start route here');
    await openPointBySearch(app, 'giewont');
    await app.pressButton('Add to route');

    await expect(getSummary(app)).toBeVisible();
});

test('lists an opened result first after a restart', async ({ app, page }) => {
    await app.open();
    await openPointBySearch(app, 'rohatka');

    await app.restart();
    await getSearchField(app).click();

    await expect(page.getByTestId('search-suggestion').first()).toContainText('Prielom');
});

test('shows the best match of a new query after the list was scrolled', async ({ app, page }) => {
    await app.open();
    await getSearchField(app).fill('s');
    await getSearchResults(app).nth(3).hover();
    await page.mouse.wheel(0, 900);
    await expect(app.getButton(/^Štrbské Pleso, Trailhead/)).not.toBeInViewport();

    await getSearchField(app).fill('r');

    await expect(app.getButton(/^Rysy, Peak/)).toBeInViewport({ ratio: 1 });
});
