import type { AppDriver } from './test';

export function getSearchField(app: AppDriver) {
    return app.page.getByRole('searchbox', { name: app.t('search.field') });
}

export function getSearchResults(app: AppDriver) {
    return app.page.getByTestId('search-result');
}

/** Opens the sheet of the first result for `query`. The search must be closed. */
export async function openPointBySearch(app: AppDriver, query: string) {
    await getSearchField(app).fill(query);
    await getSearchResults(app).first().click();
}

export function getSheet(app: AppDriver) {
    return app.page.getByTestId('feature-sheet');
}

/** Expands a resting sheet, or returns an expanded one to its resting height. */
export async function toggleSheet(app: AppDriver) {
    await app.pressButton(app.t('places.toggleSheet'));
}
