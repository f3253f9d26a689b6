export const about = {
    overline: 'Legenda, źródła i licencje',
    title: 'O danych',
    appVersion: 'Limba {{version}}',
    dataVersion: 'Dane {{version}}',
    count: {
        distance: 'Szlaki',
        sections: 'Odcinki',
        points: 'Miejsca',
    },
    safety: {
        title: 'Zanim wyruszysz',
        message:
            'Limba nie zna dzisiejszej pogody, pokrywy śnieżnej, zagrożenia lawinowego ani czasowych zamknięć. Sprawdź je przed wyjściem i trzymaj się szlaków. Gdy znaki w terenie różnią się od mapy, kieruj się znakami.',
    },
    markings: {
        title: 'Znaki szlaków',
        note: 'Kolor służy tylko do rozróżniania szlaków. Nie mówi nic o trudności.',
    },
    lines: {
        title: 'Linie',
        open: 'Szlak znakowany',
        closed: 'Zamknięty sezonowo w dniu wycieczki',
        unmarked: 'Łącznik bez znaków między szlakami',
        route: 'Twoja trasa',
        closedRoute: 'Zamknięta część trasy',
        walked: 'Przebyta część trasy',
    },
    symbols: { title: 'Symbole na mapie', location: 'Twoja pozycja' },
    difficulty: {
        note: 'Stopień opisuje najtrudniejsze miejsce odcinka latem, przy suchej skale.',
        level1: 'Drogi w dolinach i łagodne ścieżki.',
        level2: 'Górskie ścieżki, miejscami strome lub kamieniste.',
        level3: 'Teren stromy, skalisty lub wysoko położony. Potrzebny jest pewny krok.',
        level4: 'Trzeba używać rąk: łańcuchy, klamry i drabinki albo skały bez ubezpieczeń.',
        level5: 'Długie, eksponowane odcinki w skale, gdzie upadek grozi śmiercią.',
    },
    accuracy: {
        title: 'Wiarygodność danych',
        times: 'Czasy oparte na publikowanych danych obejmują {{percent}}% długości szlaków. Pozostałe oszacowano z dystansu i przewyższenia i oznaczono znakiem ≈.',
        modelWritten:
            'Opisy miejsc i tłumaczenia napisał model sztucznej inteligencji. Stopnie trudności wyliczono z ukształtowania terenu, z poprawkami modelu. Nie sprawdzał ich żaden przewodnik górski.',
        regulations:
            'Zamknięcia i odcinki jednokierunkowe pochodzą z OpenStreetMap, przewodników i doniesień prasowych. Nie korzystano z regulaminów parków narodowych.',
    },
    credits: {
        title: 'Źródła i licencje',
        map: 'Szlaki, miejsca i podkład mapy',
        elevation: 'Wysokości, przeliczone i połączone',
        derived: 'Dane opracowane na ich podstawie',
        network: 'Sieć szlaków Limby',
        relief: 'Mapa terenu Limby',
        times: 'Czasy przejścia',
        timesNote: 'Same liczby, uzgodnione na podstawie tych źródeł:',
        tracks: 'Ślady GPS użyte do sprawdzenia szlaków',
        provider: 'Podkłady map Szlaki i Satelita',
        providerNames: 'Mapy Apple na iPhonie, Mapy Google na Androidzie',
        fonts: 'Krój pisma i ikony',
        openLicense: 'Przeczytaj licencję {{license}}',
    },
};
