export const classics = {
    morskieOko: {
        name: 'Morskie Oko',
        summary: 'Asfaltowa droga prowadzi lasem nad największe jezioro Tatr.',
    },
    popradskePleso: {
        name: 'Popradzki Staw',
        summary:
            'Łagodny odcinek Magistrali Tatrzańskiej, nad staw i do symbolicznego cmentarza wśród limb.',
    },
    halaGasienicowa: {
        name: 'Hala Gąsienicowa',
        summary: 'Szałasy, Murowaniec i Czarny Staw pod Kościelcem, z powrotem przez Jaworzynkę.',
    },
    rohacskePlesa: {
        name: 'Rohackie Stawy',
        summary:
            'Cztery stawy i wodospad na jednej pętli, pod najbardziej skalistą granią Tatr Zachodnich.',
    },
    dolinaKoscieliska: {
        name: 'Dolina Kościeliska',
        summary:
            'Spacer wzdłuż potoku przez wapienne bramy, do schroniska na Hali Ornak i nad Smreczyński Staw.',
    },
    studenyPotok: {
        name: 'Wodospady Zimnej Wody',
        summary:
            'Od górnej stacji kolejki obok kaskad i najstarszego tatrzańskiego schroniska do Chaty Zamkovskiego.',
    },
    giewont: {
        name: 'Giewont',
        summary:
            'Szczyt z krzyżem nad Zakopanem, z łańcuchami pod wierzchołkiem i zejściem Doliną Strążyską.',
    },
    krivan: {
        name: 'Krywań',
        summary:
            'Narodowa góra Słowaków: długie, równe podejście zakończone wspinaczką po skałach.',
    },
    piecStawow: {
        name: 'Dolina Pięciu Stawów',
        summary:
            'Obok najwyższego wodospadu Polski nad stawy, a potem przez Świstówkę do Morskiego Oka.',
    },
    teryhoChata: {
        name: 'Chata Téryego',
        summary:
            'Doliną Małej Zimnej Wody do schroniska powyżej 2000\u00a0m, przy Pięciu Stawach Spiskich.',
    },
    rusinowaPolana: {
        name: 'Rusinowa Polana',
        summary:
            'Łagodna ścieżka na pasterską polanę z panoramą Tatr Wysokich, a dalej schodami na Gęsią Szyję.',
    },
    zelenePleso: {
        name: 'Zielony Staw Kieżmarski',
        summary:
            'Łagodne podejście doliną do stawu i schroniska pod północną ścianą Małego Kieżmarskiego Szczytu.',
    },
    czerwoneWierchy: {
        name: 'Czerwone Wierchy',
        summary: 'Cztery trawiaste szczyty w grani granicznej, których zbocza jesienią rudzieją.',
    },
    vodopadSkok: {
        name: 'Wodospad Skok',
        summary:
            'Krótka wycieczka Doliną Młynicką do miejsca, gdzie potok spada ze skalnego progu.',
    },
    kasprowyWierch: {
        name: 'Kasprowy Wierch',
        summary: 'Pieszo na graniczny szczyt ze stacją kolejki, z zejściem przez Halę Gąsienicową.',
    },
    rysySlovakia: {
        name: 'Rysy od słowackiej strony',
        summary:
            'Łagodniejsza droga na najwyższy szczyt Tatr dostępny szlakiem, obok najwyżej położonego schroniska.',
    },
    dolinaChocholowska: {
        name: 'Dolina Chochołowska',
        summary:
            'Najdłuższa dolina polskich Tatr prowadzi na polanę, którą wiosną pokrywają krokusy.',
    },
    sarniaSkala: {
        name: 'Sarnia Skała',
        summary:
            'Dwie reglowe doliny na skraju Zakopanego, skała na wprost Giewontu i wodospad Siklawica.',
    },
    slavkovskyStit: {
        name: 'Sławkowski Szczyt',
        summary:
            'Długie, kamieniste podejście prosto ze Starego Smokowca, z widokiem na Kotlinę Popradzką.',
    },
    wolowiec: {
        name: 'Grześ, Rakoń i Wołowiec',
        summary:
            'Trzy graniczne szczyty na szerokim grzbiecie nad Doliną Chochołowską, z widokiem na Rohacze.',
    },
    priecneSedlo: {
        name: 'Czerwona Ławka',
        summary:
            'Dwie wysokie doliny i ich schroniska, połączone stromą, eksponowaną przełęczą z ubezpieczeniami.',
    },
    rysyPoland: {
        name: 'Rysy od polskiej strony',
        summary:
            'Najwyższy punkt Polski: bardzo długa trasa przez Morskie Oko, ze stromą skałą i łańcuchami nad Czarnym Stawem.',
    },
    rohace: {
        name: 'Grań Rohaczy',
        summary: 'Wąska, przepaścista grań z łańcuchami, przez Rohacz Ostry i Rohacz Płaczliwy.',
    },
    orlaPerc: {
        name: 'Orla Perć',
        summary:
            'Najtrudniejszy szlak Tatr: łańcuchy, drabinki i przepaście od Zawratu po Krzyżne.',
    },
};
