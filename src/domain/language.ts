export const LANGUAGES = ['en', 'pl', 'sk'] as const;
export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string): code is Language {
    return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language in `languageCodes`, or English. */
export function chooseLanguage(languageCodes: readonly string[]): Language {
    return languageCodes.find(isLanguage) ?? 'en';
}
