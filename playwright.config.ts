import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = 8093;
const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, safeArea: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeArea: { top: 20, bottom: 0 } };

const SCREENSHOT_VARIANTS = {
    light: { ...STANDARD_PHONE, colorScheme: 'light', locale: 'en-GB' },
    dark: { ...STANDARD_PHONE, colorScheme: 'dark', locale: 'pl-PL' },
    'small-light': { ...SMALL_PHONE, colorScheme: 'light', locale: 'pl-PL' },
    'small-dark': { ...SMALL_PHONE, colorScheme: 'dark', locale: 'en-GB' },
    slovak: { ...SMALL_PHONE, viewport: { width: 360, height: 740 }, locale: 'sk-SK' },
    // The browser always reports a font scale of 1. This width selects the same compact layouts.
    'large-text': { ...STANDARD_PHONE, viewport: { width: 338, height: 780 }, fontScale: 1.5 },
};

function findChromium() {
    const candidates = (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap((directory) =>
            ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
                path.join(directory, name),
            ),
        );
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
    }
    return executablePath;
}

export default defineConfig({
    testDir: 'e2e',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    reporter: 'list',
    use: {
        ...STANDARD_PHONE,
        baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
        actionTimeout: 20_000,
        locale: 'en-GB',
        hasTouch: true,
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'flows', testIgnore: '**/screenshots/**' },
        ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
            name: `screenshots-${variant}`,
            testDir: 'e2e/screenshots',
            use: { ...use, deviceScaleFactor: 2, screenshotDirectory: `screenshots/${variant}` },
        })),
    ],
    // PREVIEW_URL points the tests at a preview that is already running.
    webServer: process.env.PREVIEW_URL
        ? undefined
        : {
              command: `npx expo export --platform web && npx expo serve --port ${PREVIEW_PORT}`,
              cwd: 'dev',
              port: PREVIEW_PORT,
              timeout: 600_000,
              env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
          },
});
