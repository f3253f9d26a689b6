export const routeDetail = {
    overline: 'Trasa · {{date}}',
    hikeOverline: 'Wycieczka w toku',
    tab: { listing: 'Odcinki', profile: 'Profil' },
    empty: {
        title: 'Brak trasy',
        message: 'Zmień punkty lub opcje wycieczki, aby wyznaczyć trasę.',
    },
    listing: {
        fromTo: '{{from}} – {{to}}',
        waypoint: 'Punkt {{number}}',
        midSection: 'Start na szlaku',
        arrival: 'dojście o {{time}}',
        walked: 'Przebyty',
        rowHint: 'Otwiera profil tego odcinka',
        scheduleNote: 'Godziny podano według czasu w Tatrach, z zapasem {{percent}}% na postoje.',
        timesNote: 'Czasy przejścia nie obejmują postojów i dotyczą warunków letnich.',
        estimateNote: 'Znak ≈ oznacza czas oszacowany z dystansu i przewyższenia.',
        paceNote: 'Uwzględniają Twoje tempo: {{percent}}% zwykłego czasu.',
    },
    position: { current: 'Tu jesteś', lastKnown: 'Ostatnia znana pozycja' },
    tag: {
        chains: 'Łańcuchy',
        closure: 'Zamknięty {{period}}',
        oneWay: 'Jednokierunkowy',
        forbidden: 'Jednokierunkowy: zakaz w tę stronę',
    },
    profile: {
        lowest: 'Najniżej',
        highest: 'Najwyżej',
        gradient: 'Nachylenie',
        hint: 'Przytrzymaj palec na wykresie i przesuwaj.',
        legend: { waypoint: 'Punkt trasy', chains: 'Odcinek z łańcuchami' },
        summary:
            'Profil wysokości na długości {{distance}}. Początek na wysokości {{start}}, koniec na {{end}}. Najwyższy punkt: {{highest}}, po {{highestDistance}}. Podejścia {{ascent}}, zejścia {{descent}}.',
        chainsSummary: 'Łańcuchy między {{from}} a {{to}}.',
    },
    section: {
        stepOverline: 'Odcinek {{number}} z {{total}}',
        toward: 'Kierunek: {{name}}',
        avoid: 'Omijaj ten odcinek',
        report: 'Zgłoś błędne dane',
    },
};
