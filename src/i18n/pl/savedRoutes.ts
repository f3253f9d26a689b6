export const savedRoutes = {
    title: 'Zapisane trasy',
    overline: 'W tym telefonie',
    routeCount_one: '{{count}} trasa w tym telefonie',
    routeCount_few: '{{count}} trasy w tym telefonie',
    routeCount_many: '{{count}} tras w tym telefonie',
    routeCount_other: '{{count}} trasy w tym telefonie',
    empty: {
        title: 'Brak zapisanych tras',
        message: 'Zaplanuj trasę i ją zapisz. Otworzysz ją tutaj nawet bez zasięgu.',
        ideas: 'Pomysły na wycieczki',
    },
    unreadable: {
        title: 'Nie udało się otworzyć tras',
        message: 'Telefon nie pozwolił ich odczytać. Niczego nie usunięto.',
    },
    card: {
        saved: 'Zapisano {{date}}',
        menu: 'Menu trasy: {{name}}',
    },
    failure: {
        missingPoint: 'Jednego z punktów nie ma już na mapie',
        message: 'Otwórz trasę, aby ją poprawić.',
    },
    menu: { open: 'Otwórz na mapie', startHike: 'Rozpocznij wycieczkę', rename: 'Zmień nazwę' },
    name: {
        label: 'Nazwa trasy',
        blank: 'Wpisz nazwę',
    },
    save: {
        title: 'Zapisz trasę',
        updateMessage: 'Zaktualizuj trasę „{{name}}” albo zostaw ją i zapisz nową.',
        update: 'Zaktualizuj',
        saveAsNew: 'Zapisz jako nową',
        done: 'Zapisano trasę',
    },
    rename: { title: 'Zmień nazwę trasy', done: 'Zmieniono nazwę trasy' },
    delete: {
        title: 'Usunąć tę trasę?',
        message: 'Trasa „{{name}}” zostanie usunięta z telefonu. Nie można tego cofnąć.',
        done: 'Usunięto trasę',
    },
    writeError: {
        title: 'Nie zapisano',
        tooManyRoutes:
            'Limba przechowuje najwyżej {{limit}} tras. Usuń niektóre i spróbuj ponownie.',
        routesTooLarge:
            'Zapisane trasy mogą zajmować najwyżej {{megabytes}}\u00a0MB. Usuń niektóre i spróbuj ponownie.',
        writeFailed: 'Pamięć telefonu jest pełna lub niedostępna. Zapisane trasy się nie zmieniły.',
    },
};
