export const storage = {
    entry: {
        settings: 'ustawienia',
        routes: 'zapisane trasy',
        plan: 'planowana trasa',
        recentPoints: 'ostatnie miejsca',
        feedback: 'Twoje zgłoszenia',
        hike: 'bieżąca wycieczka',
    },
    recovered: {
        title: 'Część danych była uszkodzona',
        message:
            'Dane, których nie udało się w pełni odczytać: {{entries}}. Limba wczytała, co się dało, a kopię uszkodzonych danych zachowała w telefonie.',
    },
    unreadable: {
        title: 'Nie udało się otworzyć danych',
        message:
            'Dane, których telefon nie pozwolił odczytać: {{entries}}. Niczego nie usunięto. Zmian w tych danych nie można zapisać, dopóki się nie otworzą.',
        reset: 'Wyczyść te dane',
        later: 'Nie teraz',
    },
    reset: {
        title: 'Wyczyścić te dane?',
        message: 'Te dane zostaną usunięte na stałe: {{entries}}.',
        confirm: 'Wyczyść',
    },
    writeFailed: 'Nie zapisano: {{entry}}. Sprawdź wolne miejsce w telefonie.',
};
