export const hike = {
    next: { onward: 'Ďalej', announcement: 'Ďalší bod: {{name}}' },
    remaining: {
        time: 'Zostáva',
        arrival: 'V cieli {{time}}',
        beforeSunset: 'západ slnka {{time}}',
        nearSunset: 'blízko západu ({{time}})',
        afterSunset: 'po západe ({{time}})',
    },
    leg: { later: 'Prepnúť na návrat', earlier: 'Prepnúť na cestu tam' },
    offRoute: {
        title: 'Mimo trasy',
        message: 'Trasa je {{displacement}}.',
        notReached: 'Ešte mimo trasy',
        replan: 'Preplánovať odtiaľto',
    },
    wrongWay: { title: 'Nesprávny smer', message: 'Trasa vedie opačným smerom.' },
    obsolete: {
        title: 'V túre sa nedá pokračovať',
        message:
            'Aktualizácia zmenila chodník na jej trase. Skontrolujte trasu a začnite túru znova.',
    },
    closedAhead: 'Uzávera na trase',
    stop: {
        button: 'Ukončiť túru',
        title: 'Ukončiť túru?',
        message: 'Limba prestane sledovať váš postup po trase.',
        confirm: 'Ukončiť',
    },
    finish: { title: 'Ste v cieli', done: 'Hotovo' },
    routeReplaced: 'Idete po novej trase',
    fromHere: {
        button: 'Trasy z mojej polohy',
        routeHere: 'Navigovať',
        title: 'Z vašej polohy',
        hut: 'Najrýchlejšie na chatu',
        hutNote: 'Chata môže byť zatvorená alebo bez ubytovania.',
        trailhead: 'Najrýchlejšie k východisku',
        plan: 'Cez naplánované body',
        point: 'K zvolenému bodu',
        remainingStops: 'Cez zostávajúce body trasy',
        finish: 'Priamo do cieľa',
        easier: 'Ľahší variant',
        start: 'Vyraziť, cieľ: {{name}}',
        alreadyThere: 'Už ste na mieste.',
        noPath: 'Odtiaľto tam nevedie žiadny chodník.',
        detour: {
            closure: 'Sezónna uzávera pridáva {{duration}}',
            oneWay: 'Jednosmerný chodník pridáva {{duration}}',
        },
        constraintsIgnored: 'Nespĺňa možnosti túry',
        offTrail: {
            title: 'Ste mimo značeného chodníka',
            message:
                'Najbližší je {{displacement}}. Časy sa rátajú od neho. Terén medzi vami a ním môže byť nepriechodný.',
        },
        noTrail: {
            title: 'Nablízku nie je chodník',
            message:
                'V okruhu {{distance}} nie je značený chodník, preto Limba odtiaľto trasu nenaplánuje.',
        },
    },
};
