// Hermes has no Intl.PluralRules, and without it i18next picks wrong Polish and Slovak plurals.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { LANGUAGES } from '../domain/language';
import * as en from './en';
import * as pl from './pl';
import * as sk from './sk';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const i18n = createInstance();

void i18n.init({
    resources: { en: { translation: en }, pl: { translation: pl }, sk: { translation: sk } },
    lng: 'en',
    fallbackLng: 'en',
    supportedLngs: LANGUAGES,
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
});
