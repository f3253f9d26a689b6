import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking, Share } from 'react-native';

export interface SystemService {
    appVersion: string;
    /** ISO 639 codes, most preferred first. */
    getLanguageCodes(): string[];
    createUuid(): string;
    /** Rejects when no installed app handles `url`. */
    openUrl(url: string): Promise<unknown>;
    openAppSettings(): Promise<unknown>;
    copyText(text: string): Promise<unknown>;
    shareText(text: string): Promise<unknown>;
}

export const deviceSystem: SystemService = {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    createUuid: randomUUID,
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    copyText: (text) => setStringAsync(text),
    shareText: (text) => Share.share({ message: text }),
};
