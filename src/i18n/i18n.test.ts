// Hermes has no Intl.PluralRules. Each test file has its own globals, so none is restored.
delete Intl.PluralRules;
const { i18n } = jest.requireActual('./i18n');

it.each([
    ['pl', 1, '1 wycieczka'],
    ['pl', 12, '12 wycieczek'],
    ['pl', 22, '22 wycieczki'],
    ['sk', 1, '1 túra'],
    ['sk', 3, '3 túry'],
    ['sk', 22, '22 túr'],
])('selects the %s plural form for %d without native plural rules', (lng, count, expected) => {
    expect(i18n.t('ideas.hikeCount', { lng, count })).toBe(expected);
});
