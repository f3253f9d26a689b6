export const about = {
    overline: 'Legenda, zdroje a licencie',
    title: 'O údajoch',
    appVersion: 'Limba {{version}}',
    dataVersion: 'Údaje {{version}}',
    count: {
        distance: 'Chodníky',
        sections: 'Úseky',
        points: 'Miesta',
    },
    safety: {
        title: 'Skôr než vyrazíte',
        message:
            'Limba nepozná dnešné počasie, sneh, lavínové nebezpečenstvo ani dočasné uzávery. Overte si ich vopred a držte sa značených chodníkov. Ak sa značenie v teréne líši od mapy, riaďte sa značením.',
    },
    markings: {
        title: 'Turistické značky',
        note: 'Farba slúži len na rozlíšenie chodníkov. O náročnosti nehovorí nič.',
    },
    lines: {
        title: 'Čiary',
        open: 'Značený chodník',
        closed: 'Sezónna uzávera v deň túry',
        unmarked: 'Neznačená spojka medzi chodníkmi',
        route: 'Vaša trasa',
        closedRoute: 'Uzavretá časť trasy',
        walked: 'Prejdená časť trasy',
    },
    symbols: { title: 'Symboly na mape', location: 'Vaša poloha' },
    difficulty: {
        note: 'Stupeň opisuje najťažšie miesto úseku v lete a za sucha.',
        level1: 'Cesty v dolinách a mierne chodníky.',
        level2: 'Horské chodníky, miestami strmé alebo kamenisté.',
        level3: 'Strmý, skalnatý alebo vysoko položený terén. Treba mať istý krok.',
        level4: 'Treba použiť ruky: reťaze, stúpačky a rebríky alebo skaly bez istenia.',
        level5: 'Dlhé exponované úseky v skale, kde môže byť pád smrteľný.',
    },
    accuracy: {
        title: 'Spoľahlivosť údajov',
        times: 'Časy založené na publikovaných údajoch pokrývajú {{percent}}\u00a0% dĺžky chodníkov. Ostatné sú odhadnuté z dĺžky a prevýšenia a označené znakom ≈.',
        modelWritten:
            'Opisy miest a preklady napísal model umelej inteligencie. Stupne náročnosti sú vypočítané z terénu, s opravami modelu. Nekontroloval ich žiadny horský vodca.',
        regulations:
            'Uzávery a jednosmerné úseky pochádzajú z OpenStreetMap, zo sprievodcov a z tlače. Z návštevných poriadkov národných parkov sa nečerpalo.',
    },
    credits: {
        title: 'Zdroje a licencie',
        map: 'Chodníky, miesta a podklad mapy',
        elevation: 'Výšky, prepočítané a zlúčené',
        derived: 'Údaje z nich odvodené',
        network: 'Sieť chodníkov Limby',
        relief: 'Mapa terénu Limby',
        times: 'Časy chôdze',
        timesNote: 'Iba čísla, zosúladené z týchto zdrojov:',
        tracks: 'Záznamy GPS použité na kontrolu chodníkov',
        provider: 'Podklady máp Chodníky a Satelit',
        providerNames: 'Apple Mapy v iPhone, Mapy Google v Androide',
        fonts: 'Písmo a ikony',
        openLicense: 'Prečítať licenciu {{license}}',
    },
};
