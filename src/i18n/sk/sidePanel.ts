export const sidePanel = {
    mapModeTitle: 'Typ mapy',
    mapMode: { trail: 'Chodníky', terrain: 'Terén', satellite: 'Satelit' },
    worksOffline: 'Funguje offline',
    needsConnection: 'Vyžaduje internet',
    searchModeTitle: 'Čo hľadať',
    goalTitle: 'Výber trasy',
    languageTitle: 'Jazyk',
    systemLanguage: 'Jazyk telefónu',
    link: {
        HikeIdeas: 'Tipy na túry',
        SavedRoutes: 'Uložené trasy',
        Backup: 'Záloha a obnova',
        Feedback: 'Spätná väzba',
        About: 'O údajoch',
        Emergency: 'Privolať pomoc',
    },
};
