export const sidePanel = {
    mapModeTitle: 'Map mode',
    mapMode: { trail: 'Trail map', terrain: 'Terrain', satellite: 'Satellite' },
    worksOffline: 'Works offline',
    needsConnection: 'Needs a connection',
    searchModeTitle: 'Search mode',
    goalTitle: 'Route goal',
    languageTitle: 'Language',
    systemLanguage: 'Phone’s language',
};
