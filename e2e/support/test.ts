import { expect, type Page, test as baseTest } from '@playwright/test';

import { i18n } from '../../src/i18n/i18n';
import { SUMMER_MORNING } from '../../test/fakes/FakeClock';
import { serializeStoredValues, type StoredValues } from '../../test/fixtures/storedValues';
import { scaleFonts } from './scaleFonts';

const ANIMATION_DURATION_MS = 700;

interface OpenOptions {
    now?: string;
    stored?: StoredValues;
    /** Further URL parameters for the preview's stand-ins. */
    urlParameters?: Record<string, string>;
}

/** Drives the preview in the language of the Playwright project. */
export class AppDriver {
    readonly t;

    constructor(
        readonly page: Page,
        locale: string,
        private readonly screenshotDirectory: string,
    ) {
        this.t = i18n.getFixedT(locale.slice(0, 2));
    }

    async open({ now = SUMMER_MORNING, stored = {}, urlParameters = {} }: OpenOptions = {}) {
        await this.page.addInitScript((entries) => {
            for (const [key, text] of entries) {
                localStorage[key] ??= text;
            }
        }, serializeStoredValues(stored));
        await this.page.goto(`/?${new URLSearchParams({ now, ...urlParameters })}`);
        await this.waitForStartup();
    }

    async restart() {
        await this.page.reload();
        await this.waitForStartup();
    }

    getButton(name: string | RegExp) {
        return this.page.getByRole('button', { name, exact: true });
    }

    async pressButton(name: string | RegExp) {
        await this.getButton(name).click();
    }

    async chooseOption(name: string | RegExp) {
        await this.page.getByRole('radio', { name, exact: true }).click();
    }

    async pressDeviceBack() {
        await this.page.keyboard.press('Escape');
    }

    async openSidePanel() {
        await this.pressButton(this.t('common.sidePanel.open'));
    }

    async openSidePanelLink(name: string) {
        await this.openSidePanel();
        await this.pressButton(name);
    }

    async captureScreenshot(name: string) {
        await this.page.waitForTimeout(ANIMATION_DURATION_MS);
        await this.page.screenshot({ path: `${this.screenshotDirectory}/${name}.png` });
    }

    private async waitForStartup() {
        await this.page.getByLabel(this.t('common.sidePanel.open')).waitFor();
    }
}

export const test = baseTest.extend<{
    app: AppDriver;
    fontScale: number;
    safeArea: { top: number; bottom: number };
    screenshotDirectory: string;
}>({
    fontScale: [1, { option: true }],
    safeArea: [{ top: 0, bottom: 0 }, { option: true }],
    screenshotDirectory: ['screenshots', { option: true }],

    async app({ page, locale, fontScale, safeArea, screenshotDirectory }, provideFixture) {
        const pageErrors: Error[] = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        await page.addInitScript(scaleFonts, fontScale);
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeArea });

        const app = new AppDriver(page, locale, screenshotDirectory);

        await provideFixture(app);

        expect(pageErrors).toEqual([]);
        await expect(page.getByText(app.t('common.crash.title'))).toBeHidden();
    },
});

export { expect };
