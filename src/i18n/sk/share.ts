export const share = {
    title: 'Zdieľať trasu',
    gpx: { label: 'Súbor GPX', detail: 'Do hodiniek, GPS navigácie alebo inej aplikácie' },
    text: { label: 'Plán túry', detail: 'Časy a tiesňové čísla pre niekoho, kto zostáva doma' },
    failed: 'Trasu sa nepodarilo zdieľať. Skúste to znova.',
    plan: {
        title: 'Plán túry: {{name}}',
        date: 'Dátum: {{date}}',
        start: 'Štart: {{time}}',
        finish: 'Plánovaný koniec: {{time}}',
        sunset: 'Západ slnka: {{time}}',
        arrivalHeading: 'Trasa a časy príchodu:',
        elapsedHeading: 'Trasa a čas chôdze od štartu:',
        rescueHeading:
            'Ak sa v dohodnutom čase nevrátim ani neozvem, volajte horskú záchrannú službu:',
        poland: 'Poľsko (TOPR): {{numbers}}',
        slovakia: 'Slovensko (HZS): {{numbers}}',
        general: 'Tiesňová linka: {{numbers}}',
    },
};
