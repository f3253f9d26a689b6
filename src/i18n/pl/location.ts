export const location = {
    button: 'Pokaż moją pozycję',
    openSettings: 'Otwórz ustawienia',
    dismiss: 'Ukryj komunikat o lokalizacji',
    status: {
        undetermined: {
            title: 'Pozycja nieznana',
            message: 'Dotknij przycisku lokalizacji, aby Limba wiedziała, gdzie jesteś.',
        },
        denied: {
            title: 'Brak dostępu do lokalizacji',
            message:
                'Zezwól na dostęp w ustawieniach, aby widzieć, gdzie jesteś. Reszta działa bez niego.',
        },
        servicesOff: {
            title: 'Lokalizacja jest wyłączona',
            message: 'Włącz ją w ustawieniach telefonu. Działa także bez zasięgu.',
        },
        approximate: {
            title: 'Lokalizacja jest przybliżona',
            message:
                'Nie wiadomo, na którym szlaku jesteś. Włącz dokładną lokalizację w ustawieniach.',
        },
        waiting: {
            title: 'Oczekiwanie na GPS',
            message: 'Bez zasięgu może to potrwać kilka minut. Pomaga odsłonięte niebo.',
        },
        stale: {
            title: 'Ostatnia pozycja: {{age}}',
            message: 'Oczekiwanie na GPS. Możesz już być gdzie indziej.',
        },
        outsideTatras: {
            title: 'Jesteś poza Tatrami',
            message: 'Mapa nadal pokazuje góry, więc możesz dalej planować.',
        },
        inaccurate: {
            title: 'Słaby GPS: ±{{accuracy}}',
            message: 'Za mała dokładność, by wskazać miejsce na szlaku. Pomaga odsłonięte niebo.',
        },
    },
    age: { now: 'teraz', minutes: '{{minutes}}\u00a0min temu', hours: '{{duration}} temu' },
    displacement: '{{distance}} na {{direction}}',
    direction: {
        n: 'północ',
        ne: 'północny wschód',
        e: 'wschód',
        se: 'południowy wschód',
        s: 'południe',
        sw: 'południowy zachód',
        w: 'zachód',
        nw: 'północny zachód',
    },
};
