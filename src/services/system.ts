import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Linking, Share } from 'react-native';

/** A screen reader reaches a control one element at a time. */
const MIN_SCREEN_READER_TIMEOUT_MS = 60_000;

export interface SystemService {
    appVersion: string;
    /** ISO 639 codes, most preferred first. */
    getLanguageCodes(): string[];
    /** Extends the `timeoutMs` of a temporary message as the accessibility settings require. */
    getAccessibleTimeoutMs(timeoutMs: number): Promise<number>;
    /** Has the screen reader speak `text`. On iOS it interrupts other speech unless `isQueued`. */
    announceText(text: string, isQueued: boolean): void;
    createUuid(): string;
    /** Rejects when no installed app handles `url`. */
    openUrl(url: string): Promise<unknown>;
    openAppSettings(): Promise<unknown>;
    copyText(text: string): Promise<unknown>;
    shareText(text: string): Promise<unknown>;
}

async function getAccessibleTimeoutMs(timeoutMs: number): Promise<number> {
    const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
    return AccessibilityInfo.getRecommendedTimeoutMillis(
        hasScreenReader ? Math.max(timeoutMs, MIN_SCREEN_READER_TIMEOUT_MS) : timeoutMs,
    );
}

export const deviceSystem: SystemService = {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    getAccessibleTimeoutMs,
    announceText: (text, isQueued) =>
        AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: isQueued }),
    createUuid: randomUUID,
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    copyText: (text) => setStringAsync(text),
    shareText: (text) => Share.share({ message: text }),
};
