export const emergency = {
    button: 'SOS: wezwij pomoc',
    overline: 'Ratownictwo górskie',
    title: 'Wezwij pomoc',
    position: {
        title: 'Twoja pozycja',
        accuracy: 'Dokładność',
        age: 'Pomiar',
        at: 'W punkcie {{name}}',
        near: '{{displacement}} od punktu {{name}}',
        noFix: 'Mimo to dzwoń. Powiedz, skąd i dokąd idziesz, jaki jest kolor szlaku i jaki był ostatni drogowskaz.',
        lastOnRoute: 'Ostatnio na trasie {{date}} o {{time}}: odcinek {{from}} – {{to}}.',
        copy: 'Kopiuj',
        copied: 'Skopiowano pozycję',
        share: 'Wyślij',
        failed: 'Nie udało się. Odczytaj pozycję z ekranu.',
        text: 'Moja pozycja: {{coordinates}} (±{{accuracy}}, {{time}})',
    },
    call: 'Zadzwoń: {{number}}',
    likelySide: 'Zapewne Twoja strona',
    service: {
        PL: { name: 'Polska: TOPR', note: 'Akcja ratunkowa jest bezpłatna.' },
        SK: {
            name: 'Słowacja: HZS',
            note: 'Jeśli numer 18\u00a0300 nie działa z zagraniczną kartą SIM, dzwoń pod 112. Akcja jest płatna, więc warto mieć ubezpieczenie.',
        },
    },
    callFailed: {
        title: 'Nie udało się zadzwonić',
        message: 'Wybierz ten numer ręcznie, w tym lub innym telefonie.',
    },
    links: {
        title: 'Warunki i lawiny',
        note: 'Oficjalne strony. Wymagają internetu.',
        conditions: 'Warunki na szlakach',
        avalanches: 'Komunikat lawinowy',
    },
    privacy: 'Pozycja opuszcza ten telefon tylko wtedy, gdy ją skopiujesz lub wyślesz.',
};
