export const share = {
    title: 'Udostępnij trasę',
    gpx: { label: 'Ślad GPX', detail: 'Do zegarka, odbiornika GPS lub innej aplikacji' },
    text: {
        label: 'Plan wycieczki',
        detail: 'Czasy i numery ratunkowe dla kogoś, kto zostaje w domu',
    },
    failed: 'Nie udało się udostępnić trasy. Spróbuj ponownie.',
    plan: {
        title: 'Plan wycieczki: {{name}}',
        date: 'Data: {{date}}',
        start: 'Wyjście: {{time}}',
        finish: 'Planowany koniec: {{time}}',
        sunset: 'Zachód słońca: {{time}}',
        arrivalHeading: 'Trasa i godziny dojścia:',
        elapsedHeading: 'Trasa i czas marszu od wyjścia:',
        rescueHeading:
            'Jeśli nie wrócę ani nie odezwę się o umówionej porze, zadzwoń do ratowników:',
        poland: 'Polska (TOPR): {{numbers}}',
        slovakia: 'Słowacja (HZS): {{numbers}}',
        general: 'Numer alarmowy: {{numbers}}',
    },
};
