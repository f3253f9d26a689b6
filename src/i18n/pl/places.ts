export const places = {
    closeSheet: 'Zamknij szczegóły',
    toggleSheet: 'Rozwiń lub zwiń szczegóły',
    backToPoint: 'Wróć do punktu {{name}}',
    startRoute: 'Zacznij trasę tutaj',
    addToRoute: 'Dodaj do trasy',
    allowSection: 'Przestań omijać ten odcinek',
    trails: 'Szlaki z tego miejsca',
    timeThere: 'Czas dojścia: {{time}}',
    timeBack: 'Czas powrotu: {{time}}',
    shortTimeBack: 'powrót {{time}}',
    offTrail: {
        title: 'Nie prowadzi tu znakowany szlak',
        message: 'Trasy biegną szlakami, więc nie mogą obejmować tego miejsca.',
        nearest: 'Najbliższy punkt na szlaku',
        distance: 'Leży {{distance}} stąd w linii prostej. To nie jest droga dojścia.',
    },
    description: {
        sentence: '{{type}} {{side}}.',
        sentenceWithLandmark:
            '{{type}} {{side}}, {{distance}} na {{direction}} od szczytu {{landmark}}.',
        side: { PL: 'w Polsce', SK: 'na Słowacji', border: 'na granicy polsko-słowackiej' },
    },
};
