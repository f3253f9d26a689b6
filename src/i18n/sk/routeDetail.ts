export const routeDetail = {
    overline: 'Trasa · {{date}}',
    hikeOverline: 'Túra prebieha',
    tab: { listing: 'Úseky', profile: 'Profil' },
    empty: {
        title: 'Žiadna trasa',
        message: 'Zmeňte body alebo možnosti túry, aby sa trasa našla.',
    },
    listing: {
        fromTo: '{{from}} – {{to}}',
        waypoint: 'Bod {{number}}',
        midSection: 'Štart na chodníku',
        arrival: 'príchod o {{time}}',
        walked: 'Prejdený',
        rowHint: 'Otvorí profil tohto úseku',
        scheduleNote:
            'Príchody sú podľa času v Tatrách, s rezervou {{percent}}\u00a0% na prestávky.',
        timesNote: 'Časy chôdze nezahŕňajú prestávky a platia pre letné podmienky.',
        estimateNote: 'Znak ≈ označuje čas odhadnutý z dĺžky a prevýšenia.',
        paceNote: 'Zohľadňujú vaše tempo: {{percent}}\u00a0% bežného času.',
    },
    position: { current: 'Ste tu', lastKnown: 'Posledná známa poloha' },
    tag: {
        chains: 'Reťaze',
        closure: 'Uzávera {{period}}',
        oneWay: 'Jednosmerný',
        forbidden: 'Jednosmerný: zákaz týmto smerom',
    },
    profile: {
        lowest: 'Najnižšie',
        highest: 'Najvyššie',
        gradient: 'Sklon',
        hint: 'Podržte prst na grafe a posúvajte ho.',
        legend: { waypoint: 'Bod trasy', chains: 'Úsek s reťazami' },
        summary:
            'Výškový profil v dĺžke {{distance}}. Začína sa vo výške {{start}} a končí vo výške {{end}}. Najvyšší bod: {{highest}}, po {{highestDistance}}. Stúpanie {{ascent}}, klesanie {{descent}}.',
        chainsSummary: 'Reťaze medzi {{from}} a {{to}}.',
    },
    section: {
        stepOverline: 'Úsek {{number}} z {{total}}',
        toward: 'Smer: {{name}}',
        avoid: 'Vynechať tento úsek',
        report: 'Nahlásiť nesprávny údaj',
    },
};
