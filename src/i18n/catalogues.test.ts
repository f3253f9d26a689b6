import * as en from './en';
import * as pl from './pl';
import * as sk from './sk';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenCatalogue(catalogue, prefix = '') {
    return Object.entries(catalogue).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[prefix + key, value]]
            : flattenCatalogue(value, `${prefix}${key}.`),
    );
}

function listPlaceholders(text) {
    const names = [...text.matchAll(/{{(\w+)}}/g)].map(([, name]) => name);
    return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const englishTexts = new Map(flattenCatalogue(en));

function listExpectedKeys(language) {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const keys = [...englishTexts.keys()].flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    return [...new Set(keys)].sort();
}

describe.each([
    ['en', en],
    ['pl', pl],
    ['sk', sk],
])('%s catalogue', (language, catalogue) => {
    const entries = flattenCatalogue(catalogue);

    it('has every key, with each plural form of the language', () => {
        expect(entries.map(([key]) => key).sort()).toEqual(listExpectedKeys(language));
    });

    it('uses the placeholders of the English text', () => {
        for (const [key, text] of entries) {
            const englishText =
                englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
            expect([key, listPlaceholders(text)]).toEqual([key, listPlaceholders(englishText)]);
        }
    });
});
