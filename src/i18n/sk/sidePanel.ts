export const sidePanel = {
    mapModeTitle: 'Typ mapy',
    mapMode: { trail: 'Chodníky', terrain: 'Terén', satellite: 'Satelit' },
    worksOffline: 'Funguje offline',
    needsConnection: 'Vyžaduje internet',
    searchModeTitle: 'Čo hľadať',
    goalTitle: 'Výber trasy',
    languageTitle: 'Jazyk',
    systemLanguage: 'Jazyk telefónu',
};
