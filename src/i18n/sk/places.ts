export const places = {
    closeSheet: 'Zavrieť podrobnosti',
    toggleSheet: 'Rozbaliť alebo zbaliť podrobnosti',
    backToPoint: 'Späť na bod {{name}}',
    startRoute: 'Začať trasu tu',
    addToRoute: 'Pridať do trasy',
    allowSection: 'Prestať vynechávať úsek',
    trails: 'Chodníky',
    timeThere: 'Čas tam: {{time}}',
    timeBack: 'Čas späť: {{time}}',
    shortTimeBack: 'späť {{time}}',
    offTrail: {
        title: 'Nevedie sem značený chodník',
        message: 'Trasy vedú po chodníkoch, preto toto miesto nemôžu obsahovať.',
        nearest: 'Najbližší bod na chodníku',
        distance: 'Leží {{distance}} odtiaľto vzdušnou čiarou. Nie je to prístupová cesta.',
    },
    description: {
        sentence: '{{type}} {{side}}.',
        sentenceWithLandmark:
            '{{type}} {{side}}, {{distance}} na {{direction}} od vrcholu {{landmark}}.',
        side: { PL: 'v Poľsku', SK: 'na Slovensku', border: 'na slovensko-poľskej hranici' },
    },
};
