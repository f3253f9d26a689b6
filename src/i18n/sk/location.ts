export const location = {
    button: 'Zobraziť moju polohu',
    openSettings: 'Otvoriť nastavenia',
    dismiss: 'Skryť správu o polohe',
    status: {
        undetermined: {
            title: 'Poloha nie je známa',
            message: 'Ťuknite na tlačidlo polohy, aby Limba vedela, kde ste.',
        },
        denied: {
            title: 'Bez prístupu k polohe',
            message:
                'Povoľte ho v nastaveniach a uvidíte, kde ste. Všetko ostatné funguje aj bez neho.',
        },
        servicesOff: {
            title: 'Poloha je vypnutá',
            message: 'Zapnite ju v nastaveniach telefónu. Funguje aj bez signálu.',
        },
        approximate: {
            title: 'Poloha je len približná',
            message: 'Nedá sa určiť, na ktorom chodníku ste. Zapnite presnú polohu v nastaveniach.',
        },
        waiting: {
            title: 'Čaká sa na GPS',
            message: 'Bez signálu to môže trvať pár minút. Pomôže výhľad na oblohu.',
        },
        stale: {
            title: 'Posledná poloha: {{age}}',
            message: 'Čaká sa na GPS. Medzitým už môžete byť inde.',
        },
        outsideTatras: {
            title: 'Ste mimo Tatier',
            message: 'Mapa stále zobrazuje hory, takže môžete ďalej plánovať.',
        },
        inaccurate: {
            title: 'Slabé GPS: ±{{accuracy}}',
            message: 'Na určenie miesta na chodníku to nestačí. Pomôže výhľad na oblohu.',
        },
    },
    age: { now: 'teraz', minutes: 'pred {{minutes}}\u00a0min', hours: 'pred {{duration}}' },
    displacement: '{{distance}} na {{direction}}',
    direction: {
        n: 'sever',
        ne: 'severovýchod',
        e: 'východ',
        se: 'juhovýchod',
        s: 'juh',
        sw: 'juhozápad',
        w: 'západ',
        nw: 'severozápad',
    },
};
