export const planning = {
    enter: 'Naplánovať trasu',
    exit: 'Ukončiť plánovanie',
    unknownPoint: 'Bod odstránený z mapy',
    banner: {
        start: 'Vyberte začiatok trasy',
        destination: 'Vyberte cieľ',
        next: 'Vyberte ďalší bod',
        full: 'Trasa už má {{limit}} bodov',
        insert: 'Vyberte bod pred: {{name}}',
        undo: 'Odobrať posledný bod',
    },
    error: {
        noTrail: 'Tieto body nespája žiadny chodník',
        showPoint: 'Podrobnosti',
        tooManyPoints: 'Trasa môže mať najviac {{limit}} bodov',
    },
    edit: {
        added: 'Pridané: {{name}}',
        removed: 'Odobraté: {{name}}',
        removedSeveral_one: 'Odobratý {{count}} bod',
        removedSeveral_few: 'Odobraté {{count}} body',
        removedSeveral_many: 'Odobratých {{count}} bodu',
        removedSeveral_other: 'Odobratých {{count}} bodov',
        moved: 'Presunuté: {{name}}',
        reversed: 'Trasa je otočená',
        returnAdded: 'Návrat je pridaný',
        sectionAvoided: 'Úsek je vynechaný',
        sectionAllowed: 'Úsek je opäť povolený',
        optionsChanged: 'Možnosti túry sa zmenili',
    },
    discard: {
        exitTitle: 'Zahodiť túto trasu?',
        replaceTitle: 'Nahradiť súčasnú trasu?',
        message: 'Plánovaná trasa nie je uložená.',
        saveFirst: 'Najprv uložiť',
    },
    summary: {
        announcement: 'Trasa sa zmenila. {{figures}}',
        newRoute: 'Nová trasa',
        hint: 'Ťuknite na bod na mape',
        startPoint: 'Začiatok trasy',
        options: 'Možnosti',
        start: 'Vyraziť',
        switchGoal: 'Zmeniť trasu. {{goal}}: {{figures}}',
        notices: 'Skôr než vyrazíte',
    },
    activeOption: {
        label: 'Zapnuté možnosti: {{options}}',
        maxDifficulty: 'Náročnosť do {{level}}',
        avoided: 'Vynechané: {{number}}',
        pace: 'Čas {{percent}}\u00a0%',
    },
    blocked: {
        title: 'Možnosti túry blokujú túto trasu',
        noTrail: 'Chýba značené spojenie: {{leg}}. Zmeňte body v možnostiach túry.',
        leg: 'Chýba spojenie: {{leg}}.',
        maxDifficulty: 'Trasa vyžaduje náročnosť {{required}} a váš limit je\u00a0{{limit}}.',
        avoidedSections: 'Trasa musí viesť cez vynechané úseky:\n{{sections}}',
        raiseLimit: 'Povoliť náročnosť\u00a0{{level}}',
        allowSections: 'Prestať vynechávať',
        liftBoth: 'Povoliť oboje',
    },
    notice: {
        moreSections: 'a ešte {{number}}',
        planForDate: 'Naplánovať na {{date}}',
        closed: {
            title: 'Sezónne uzavretý úsek',
            message: 'Uzávera {{period}}:\n{{sections}}',
        },
        difficult: {
            chains: {
                title: 'Reťaze a skala',
                short: 'Reťaze',
                message:
                    'Strmá skala, ktorá vyžaduje istý krok a odolnosť voči závratom:\n{{sections}}',
            },
            scrambling: {
                title: 'Strmá skala',
                short: 'Skala',
                message:
                    'Strmá skala, ktorá vyžaduje použitie rúk a odolnosť voči závratom. S reťazami nerátajte:\n{{sections}}',
            },
            exposure: { title: 'Exponovaný terén', short: 'Expozícia' },
            action: 'Nájsť ľahšiu cestu',
        },
        winter: {
            title: 'Zimné podmienky',
            short: 'Zima',
            message:
                'Trasa vedie nad {{elevation}}. Od novembra do mája rátajte so snehom, ľadom, lavínami a dlhšími časmi. Overte si lavínovú situáciu na stránke HZS alebo TOPR.',
        },
    },
    daylight: {
        finish: 'Po prirátaní {{percent}}\u00a0% na prestávky skončíte o {{end}}. Slnko zapadá o {{sunset}}.',
        enoughDaylight: {
            title: 'Koniec {{duration}} pred západom',
            message: 'Počasie, čakanie v radoch a únava môžu túto rezervu vyčerpať.',
        },
        startsBeforeSunrise: {
            title: 'Štart pred východom slnka',
            short: 'Štart za tmy',
            message: 'Slnko vychádza o {{sunrise}}. Vezmite si čelovku.',
        },
        endsLate: {
            afterSunset: 'Koniec po západe slnka',
            afterSunsetShort: 'Po západe',
            nearSunset: 'Koniec tesne pred západom',
            nearSunsetShort: 'Blízko západu',
            message: 'Vyrazte najneskôr o {{time}}, aby vám ostala hodina svetla v rezerve.',
            action: 'Vyraziť o {{time}}',
            passedMessage: 'Aby ostala hodina svetla v rezerve, bolo treba vyraziť do {{time}}.',
            tomorrowAction: 'Vyraziť zajtra o {{time}}',
        },
        tooLate: {
            short: 'Neskoro',
            message:
                'Ak vyrazíte teraz a prirátate {{percent}}\u00a0% na prestávky, skončíte v poslednej hodine pred západom slnka alebo neskôr.',
            action: 'Naplánovať na zajtra',
        },
        exceedsDaylight: {
            title: 'Pridlhá na jeden deň',
            short: 'Prikrátky deň',
            message:
                'Po prirátaní {{percent}}\u00a0% na prestávky trvá trasa {{duration}}. Deň má {{daylight}} svetla, takže neostáva ani hodina rezervy.',
            huts: 'Chaty po ceste: {{huts}}.',
            noHuts: 'Po ceste nie je žiadna chata. Skráťte trasu.',
        },
    },
    detour: {
        title: {
            oneWay: 'Obchádzka jednosmerky',
            closure: 'Obchádzka uzávery',
            maxDifficulty: 'Ľahšia obchádzka',
            avoidedSections: 'Obchádzka vynechaného úseku',
        },
        short: {
            oneWay: 'Jednosmerka',
            closure: 'Uzávera',
            maxDifficulty: 'Ľahšie',
            avoidedSections: 'Vynechanie',
        },
        reason: {
            oneWay: 'Smie sa ísť len opačným smerom:\n{{sections}}',
            maxDifficulty: 'Nad vaším limitom náročnosti:\n{{sections}}',
            avoidedSections: 'Vynechané na vaše želanie:\n{{sections}}',
        },
        cost: 'Trasa vedie obchádzkou: {{time}}, {{distance}}.',
        removeLimit: 'Zrušiť limit',
    },
};
