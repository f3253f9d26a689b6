export const sidePanel = {
    mapModeTitle: 'Rodzaj mapy',
    mapMode: { trail: 'Szlaki', terrain: 'Teren', satellite: 'Satelita' },
    worksOffline: 'Działa offline',
    needsConnection: 'Wymaga internetu',
    searchModeTitle: 'Czego szukać',
    goalTitle: 'Wybór trasy',
    languageTitle: 'Język',
    systemLanguage: 'Język telefonu',
};
