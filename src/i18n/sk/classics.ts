export const classics = {
    morskieOko: {
        name: 'Morskie Oko',
        summary: 'Asfaltová cesta stúpa lesom k najväčšiemu plesu Tatier.',
    },
    popradskePleso: {
        name: 'Popradské pleso',
        summary:
            'Nenáročný úsek Tatranskej magistrály k plesu a na Symbolický cintorín medzi limbami.',
    },
    halaGasienicowa: {
        name: 'Hala Gąsienicowa',
        summary:
            'Salaše, chata Murowaniec a tmavé pleso pod Kościelcom, s návratom dolinou Jaworzynka.',
    },
    rohacskePlesa: {
        name: 'Roháčske plesá',
        summary:
            'Štyri plesá a vodopád na jednom okruhu, pod najskalnatejším hrebeňom Západných Tatier.',
    },
    dolinaKoscieliska: {
        name: 'Dolina Kościeliska',
        summary: 'Prechádzka popri potoku cez vápencové brány, k chate Ornak a k lesnému plesu.',
    },
    studenyPotok: {
        name: 'Vodopády Studeného potoka',
        summary:
            'Od hornej stanice lanovky popri kaskádach a najstaršej tatranskej chate na Zamkovského chatu.',
    },
    giewont: {
        name: 'Giewont',
        summary:
            'Vrch s krížom nad Zakopaným, s reťazami pod vrcholom a zostupom dolinou Strążyska.',
    },
    krivan: {
        name: 'Kriváň',
        summary: 'Národný vrch Slovákov: dlhý, vytrvalý výstup so skalnatým záverom.',
    },
    piecStawow: {
        name: 'Dolina piatich poľských plies',
        summary: 'Popri najvyššom vodopáde Poľska k plesám a potom cez Świstówku k Morskému oku.',
    },
    teryhoChata: {
        name: 'Téryho chata',
        summary:
            'Malou Studenou dolinou k chate vo výške nad 2000\u00a0m, pri Piatich Spišských plesách.',
    },
    rusinowaPolana: {
        name: 'Rusinowa Polana',
        summary:
            'Mierny chodník na pastiersku poľanu s panorámou Vysokých Tatier a po schodoch na vrch Gęsia Szyja.',
    },
    zelenePleso: {
        name: 'Zelené pleso',
        summary:
            'Pozvoľný výstup dolinou k plesu a chate pod severnou stenou Malého Kežmarského štítu.',
    },
    czerwoneWierchy: {
        name: 'Červené vrchy',
        summary: 'Štyri trávnaté vrcholy hraničného hrebeňa, ktorých svahy na jeseň sčervenejú.',
    },
    vodopadSkok: {
        name: 'Vodopád Skok',
        summary: 'Krátka túra Mlynickou dolinou k miestu, kde potok padá zo skalného prahu.',
    },
    kasprowyWierch: {
        name: 'Kasprov vrch',
        summary: 'Pešo na hraničný vrchol so stanicou lanovky, so zostupom popri chate Murowaniec.',
    },
    rysySlovakia: {
        name: 'Rysy zo slovenskej strany',
        summary:
            'Miernejšia cesta na najvyšší tatranský štít so značeným chodníkom, popri najvyššie položenej chate.',
    },
    dolinaChocholowska: {
        name: 'Dolina Chochołowska',
        summary:
            'Najdlhšia dolina poľských Tatier vedie na poľanu, ktorú na jar pokrývajú šafrany.',
    },
    sarniaSkala: {
        name: 'Sarnia Skała',
        summary:
            'Dve lesnaté doliny na okraji Zakopaného, bralo oproti Giewontu a vodopád Siklawica.',
    },
    slavkovskyStit: {
        name: 'Slavkovský štít',
        summary:
            'Dlhý kamenistý výstup priamo zo Starého Smokovca, s výhľadom na Popradskú kotlinu.',
    },
    wolowiec: {
        name: 'Lúčna, Rákoň a Volovec',
        summary:
            'Tri hraničné vrcholy na širokom hrebeni nad Chochołowskou dolinou, s výhľadom na Roháče.',
    },
    priecneSedlo: {
        name: 'Priečne sedlo',
        summary: 'Dve Studené doliny a ich chaty, spojené strmým, exponovaným sedlom s istením.',
    },
    rysyPoland: {
        name: 'Rysy z poľskej strany',
        summary:
            'Najvyšší bod Poľska: veľmi dlhá túra okolo Morského oka, so strmým záverom po reťaziach.',
    },
    rohace: {
        name: 'Hrebeň Roháčov',
        summary: 'Úzky, vzdušný hrebeň s reťazami cez Ostrý Roháč a Plačlivé.',
    },
    orlaPerc: {
        name: 'Orlia prť',
        summary:
            'Najťažší značený chodník Tatier: reťaze, rebríky a priepasti od sedla Zawrat po Krzyżne.',
    },
};
