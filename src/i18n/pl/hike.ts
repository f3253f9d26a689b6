export const hike = {
    next: { onward: 'Dalej', announcement: 'Następny punkt: {{name}}' },
    remaining: {
        time: 'Zostało',
        arrival: 'U celu {{time}}',
        beforeSunset: 'zachód słońca {{time}}',
        nearSunset: 'blisko zachodu ({{time}})',
        afterSunset: 'po zachodzie ({{time}})',
    },
    leg: { later: 'Przełącz na powrót', earlier: 'Przełącz na drogę tam' },
    offRoute: {
        title: 'Poza trasą',
        message: 'Trasa jest {{displacement}}.',
        notReached: 'Jeszcze poza trasą',
        replan: 'Wyznacz trasę stąd',
    },
    wrongWay: { title: 'Zły kierunek', message: 'Trasa prowadzi w przeciwną stronę.' },
    obsolete: {
        title: 'Nie można wznowić wycieczki',
        message:
            'Aktualizacja zmieniła szlak na jej trasie. Sprawdź trasę i rozpocznij wycieczkę od nowa.',
    },
    closedAhead: 'Zamknięty odcinek',
    stop: {
        button: 'Zakończ wycieczkę',
        title: 'Zakończyć wycieczkę?',
        message: 'Limba przestanie śledzić Twój postęp na trasie.',
        confirm: 'Zakończ',
    },
    finish: { title: 'Jesteś u celu', done: 'Gotowe' },
    routeReplaced: 'Idziesz nową trasą',
    fromHere: {
        button: 'Trasy z mojej pozycji',
        routeHere: 'Prowadź',
        title: 'Z Twojej pozycji',
        hut: 'Najszybciej do schroniska',
        hutNote: 'Schronisko może być zamknięte lub nie oferować noclegów.',
        trailhead: 'Najszybciej do początku szlaku',
        plan: 'Przez zaplanowane punkty',
        point: 'Do wybranego punktu',
        remainingStops: 'Przez pozostałe punkty trasy',
        finish: 'Prosto do celu',
        easier: 'Łatwiejszy wariant',
        start: 'Ruszaj, cel: {{name}}',
        alreadyThere: 'Już tu jesteś.',
        noPath: 'Stąd nie prowadzi tam żaden szlak.',
        detour: {
            closure: 'Sezonowe zamknięcie dodaje {{duration}}',
            oneWay: 'Szlak jednokierunkowy dodaje {{duration}}',
        },
        constraintsIgnored: 'Wbrew opcjom wycieczki',
        offTrail: {
            title: 'Jesteś poza znakowanym szlakiem',
            message:
                'Najbliższy jest {{displacement}}. Czasy liczone są od niego. Teren po drodze może być nie do przejścia.',
        },
        noTrail: {
            title: 'W pobliżu nie ma szlaku',
            message:
                'W promieniu {{distance}} nie ma znakowanego szlaku, więc Limba nie wyznaczy stąd trasy.',
        },
    },
};
