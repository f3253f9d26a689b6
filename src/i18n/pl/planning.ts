export const planning = {
    enter: 'Zaplanuj trasę',
    exit: 'Zakończ planowanie',
    unknownPoint: 'Punkt usunięty z mapy',
    banner: {
        start: 'Wybierz punkt startowy',
        destination: 'Wybierz cel',
        next: 'Wybierz kolejny punkt',
        full: 'Wybrano już {{limit}} punktów',
        insert: 'Wybierz punkt przed: {{name}}',
        undo: 'Cofnij ostatni punkt',
    },
    error: {
        noTrail: 'Żaden szlak nie łączy tych punktów',
        showPoint: 'Szczegóły',
        tooManyPoints: 'Trasa może mieć najwyżej {{limit}} punktów',
    },
    edit: {
        added: 'Dodano: {{name}}',
        removed: 'Usunięto: {{name}}',
        removedSeveral_one: 'Usunięto {{count}} punkt',
        removedSeveral_few: 'Usunięto {{count}} punkty',
        removedSeveral_many: 'Usunięto {{count}} punktów',
        removedSeveral_other: 'Usunięto {{count}} punktu',
        moved: 'Przesunięto: {{name}}',
        reversed: 'Odwrócono trasę',
        returnAdded: 'Dodano powrót',
        sectionAvoided: 'Odcinek będzie omijany',
        sectionAllowed: 'Odcinek nie jest już omijany',
        optionsChanged: 'Zmieniono opcje wycieczki',
    },
    discard: {
        exitTitle: 'Odrzucić tę trasę?',
        replaceTitle: 'Zastąpić obecną trasę?',
        message: 'Planowana trasa nie jest zapisana.',
        saveFirst: 'Najpierw zapisz',
    },
    summary: {
        announcement: 'Trasa zmieniona. {{figures}}',
        newRoute: 'Nowa trasa',
        hint: 'Dotknij punktu na mapie',
        startPoint: 'Początek trasy',
        options: 'Opcje',
        start: 'Ruszaj',
        switchGoal: 'Zmień trasę. {{goal}}: {{figures}}',
        notices: 'Zanim wyruszysz',
    },
    activeOption: {
        label: 'Włączone opcje: {{options}}',
        maxDifficulty: 'Trudność do {{level}}',
        avoided: 'Omijane: {{number}}',
        pace: 'Czas {{percent}}%',
    },
    blocked: {
        title: 'Twoje opcje blokują tę trasę',
        noTrail: 'Brak znakowanego przejścia: {{leg}}. Zmień punkty w opcjach wycieczki.',
        leg: 'Brak przejścia: {{leg}}.',
        maxDifficulty: 'Trasa wymaga trudności {{required}}, a Twój limit to\u00a0{{limit}}.',
        avoidedSections: 'Trasa musi prowadzić przez omijane odcinki:\n{{sections}}',
        raiseLimit: 'Dopuść trudność\u00a0{{level}}',
        allowSections: 'Przestań omijać',
        liftBoth: 'Dopuść jedno i drugie',
    },
    notice: {
        moreSections: 'i jeszcze {{number}}',
        planForDate: 'Zaplanuj na {{date}}',
        closed: {
            title: 'Odcinek zamknięty sezonowo',
            message: 'Zamknięcie {{period}}:\n{{sections}}',
        },
        difficult: {
            chains: {
                title: 'Łańcuchy i skała',
                short: 'Łańcuchy',
                message:
                    'Stroma skała, która wymaga pewnego kroku i obycia z wysokością:\n{{sections}}',
            },
            scrambling: {
                title: 'Stroma skała',
                short: 'Skała',
                message:
                    'Stroma skała, która wymaga użycia rąk i obycia z wysokością. Nie licz na łańcuchy:\n{{sections}}',
            },
            exposure: { title: 'Duża ekspozycja', short: 'Ekspozycja' },
            action: 'Znajdź łatwiejszą drogę',
        },
        winter: {
            title: 'Warunki zimowe',
            short: 'Zima',
            message:
                'Trasa prowadzi powyżej {{elevation}}. Od listopada do maja licz się ze śniegiem, lodem, lawinami i dłuższym czasem przejścia. Sprawdź komunikat lawinowy TOPR lub HZS.',
        },
    },
    daylight: {
        finish: 'Po doliczeniu {{percent}}% na postoje skończysz o {{end}}. Słońce zachodzi o {{sunset}}.',
        enoughDaylight: {
            title: 'Koniec {{duration}} przed zachodem',
            message: 'Pogoda, kolejki i zmęczenie mogą pochłonąć ten zapas.',
        },
        startsBeforeSunrise: {
            title: 'Start przed wschodem',
            short: 'Start po ciemku',
            message: 'Słońce wschodzi o {{sunrise}}. Weź czołówkę.',
        },
        endsLate: {
            afterSunset: 'Koniec po zachodzie',
            afterSunsetShort: 'Po zachodzie',
            nearSunset: 'Koniec tuż przed zachodem',
            nearSunsetShort: 'Blisko zachodu',
            message: 'Wyrusz najpóźniej o {{time}}, aby mieć godzinę dnia w zapasie.',
            action: 'Wyrusz o {{time}}',
            passedMessage: 'Aby mieć godzinę dnia w zapasie, trzeba było wyruszyć do {{time}}.',
            tomorrowAction: 'Wyrusz jutro o {{time}}',
        },
        tooLate: {
            short: 'Za późno',
            message:
                'Jeśli wyruszysz teraz i doliczysz {{percent}}% na postoje, skończysz w ostatniej godzinie przed zachodem słońca lub później.',
            action: 'Zaplanuj na jutro',
        },
        exceedsDaylight: {
            title: 'Za długa na jeden dzień',
            short: 'Za krótki dzień',
            message:
                'Po doliczeniu {{percent}}% na postoje trasa zajmie {{duration}}. Dzień trwa {{daylight}}, więc nie zostaje nawet godzina zapasu.',
            huts: 'Schroniska po drodze: {{huts}}.',
            noHuts: 'Po drodze nie ma schroniska. Skróć trasę.',
        },
    },
    detour: {
        title: {
            oneWay: 'Obejście: jeden kierunek',
            closure: 'Obejście zamknięcia',
            maxDifficulty: 'Łatwiejsze obejście',
            avoidedSections: 'Obejście omijanego odcinka',
        },
        short: {
            oneWay: 'Jeden kierunek',
            closure: 'Zamknięcie',
            maxDifficulty: 'Łatwiej',
            avoidedSections: 'Omijanie',
        },
        reason: {
            oneWay: 'Wolno iść tylko w przeciwnym kierunku:\n{{sections}}',
            maxDifficulty: 'Powyżej Twojego limitu trudności:\n{{sections}}',
            avoidedSections: 'Omijane na Twoje życzenie:\n{{sections}}',
        },
        cost: 'Trasa prowadzi obejściem: {{time}}, {{distance}}.',
        removeLimit: 'Usuń limit',
    },
};
