import type { Page } from '@playwright/test';

/** From the next page load, reading `entryName` throws and every other entry is empty. */
export async function makeEntryUnreadable(page: Page, entryName: string) {
    await page.addInitScript((keyPrefix) => {
        Storage.prototype.getItem = (key) => {
            if (key.startsWith(keyPrefix)) {
                throw new Error(`key "${key}" is unreadable`);
            }
            return null;
        };
    }, `limba/${entryName}/`);
}
