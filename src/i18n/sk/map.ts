export const map = {
    label: 'Turistická mapa Tatier',
    attribution: '© prispievatelia OpenStreetMap',
    scale: 'Mierka: {{distance}}',
    offline: 'Podklad mapy nie je dostupný offline',
    relief: {
        installing: 'Pripravuje sa offline mapa… {{percent}}\u00a0%',
        insufficientStorage: 'Na offline mapu nie je miesto. Uvoľnite úložisko.',
        unknown: 'Offline mapu sa nepodarilo pripraviť.',
    },
};
