export const backup = {
    title: 'Kopia zapasowa',
    overline: 'Twoje trasy w jednym pliku',
    footnote:
        'Limba nie wymaga konta i nigdzie nie wysyła tras. Kopia trafia tylko tam, gdzie ją wyślesz. Zawiera trasy z opcjami wycieczki, ale bez ustawień aplikacji.',
    export: {
        title: 'Utwórz kopię',
        noRoutes: 'Brak zapisanych tras',
        message: 'Zachowaj plik w chmurze albo wyślij go na inny telefon.',
        action: 'Eksportuj',
        failed: 'Nie udało się utworzyć pliku kopii. Sprawdź wolne miejsce w telefonie.',
    },
    import: {
        title: 'Przywróć trasy',
        subtitle: 'Z pliku kopii',
        message: 'Zanim cokolwiek się zmieni, zobaczysz, co jest w pliku.',
        action: 'Importuj',
        pickAnother: 'Wybierz inny plik',
    },
    preview: {
        title: 'Import tras',
        noUsableRoutes: 'Brak tras do importu',
        date: 'Kopia z {{date}}',
        usable: 'Do importu',
        skipped: 'Pominięte',
        saved: 'W telefonie',
        skippedReason: 'Trasy z punktem, którego nie ma na tej mapie, są pomijane.',
    },
    merge: { action: 'Połącz', explanation: '„Połącz” dodaje te trasy do Twoich.' },
    replace: {
        explanation: '„Zastąp” najpierw usuwa Twoje trasy.',
        title: 'Zastąpić zapisane trasy?',
        message_one: 'Trasa zapisana w tym telefonie zostanie usunięta. Nie można tego cofnąć.',
        message_few:
            '{{count}} trasy zapisane w tym telefonie zostaną usunięte. Nie można tego cofnąć.',
        message_many:
            '{{count}} tras zapisanych w tym telefonie zostanie usuniętych. Nie można tego cofnąć.',
        message_other:
            '{{count}} trasy zapisanej w tym telefonie zostanie usunięte. Nie można tego cofnąć.',
        noSavedRoutes: 'W telefonie będą tylko trasy z kopii.',
        confirm: 'Zastąp trasy',
    },
    limit: {
        mergeTitle: 'Brak miejsca na połączenie tras',
        importTitle: 'Brak miejsca na tę kopię',
        tooManyRoutes: 'Limba przechowuje najwyżej {{limit}} tras.',
        routesTooLarge: 'Zapisane trasy mogą zajmować najwyżej {{megabytes}}\u00a0MB.',
    },
    result: {
        imported_one: 'Zaimportowano {{count}} trasę.',
        imported_few: 'Zaimportowano {{count}} trasy.',
        imported_many: 'Zaimportowano {{count}} tras.',
        imported_other: 'Zaimportowano {{count}} trasy.',
        skipped_one: 'Pominięto {{count}} trasę z punktem spoza tej mapy.',
        skipped_few: 'Pominięto {{count}} trasy z punktami spoza tej mapy.',
        skipped_many: 'Pominięto {{count}} tras z punktami spoza tej mapy.',
        skipped_other: 'Pominięto {{count}} trasy z punktami spoza tej mapy.',
    },
    invalid: {
        title: 'Nieprawidłowa kopia zapasowa',
        tooLarge: 'Plik ma ponad {{megabytes}}\u00a0MB, więc jest za duży na kopię tras.',
        unreadable:
            'Pliku nie da się otworzyć albo nie jest tekstem UTF-8. Jeśli jest w chmurze, najpierw go pobierz.',
        empty: 'Plik jest pusty.',
        notUtf8:
            'Plik nie jest tekstem UTF-8. Jeśli kopię zapisano w edytorze, np. w Notatniku, zapisz ją ponownie z kodowaniem UTF-8, a nie UTF-16 ani ANSI.',
        malformed: 'Plik jest ucięty lub uszkodzony: to nie jest poprawny JSON.',
        otherFormat: 'To plik innego rodzaju. Wybierz plik utworzony przyciskiem „Eksportuj”.',
        newerVersion:
            'Kopia ma format w wersji {{version}}, który wymaga nowszej Limby. Zaktualizuj aplikację i spróbuj ponownie.',
        tooManyRoutes:
            'Plik zawiera za dużo tras ({{routeCount}}). Limba przechowuje najwyżej {{limit}}.',
        invalidField: 'Brakuje pola „{{field}}” albo ma ono błędną wartość.',
        invalidRoute:
            'W trasie nr {{routeNumber}} brakuje pola „{{field}}” albo ma ono błędną wartość.',
    },
};
