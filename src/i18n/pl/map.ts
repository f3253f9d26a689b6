export const map = {
    label: 'Mapa szlaków Tatr',
    attribution: '© autorzy OpenStreetMap',
    scale: 'Podziałka: {{distance}}',
    offline: 'Podkład mapy niedostępny offline',
    relief: {
        installing: 'Przygotowywanie mapy offline… {{percent}}%',
        insufficientStorage: 'Brak miejsca na mapę offline. Zwolnij pamięć.',
        unknown: 'Nie udało się przygotować mapy offline.',
    },
};
