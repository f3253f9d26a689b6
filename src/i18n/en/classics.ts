export const classics = {
    morskieOko: {
        name: 'Morskie Oko',
        summary: 'A paved road climbs through the forest to the largest lake in the Tatras.',
    },
    popradskePleso: {
        name: 'Popradské pleso',
        summary:
            'An easy stretch of the Tatranská magistrála, to a lake and the climbers’ memorial among stone pines.',
    },
    halaGasienicowa: {
        name: 'Hala Gąsienicowa',
        summary:
            'Shepherds’ huts, Murowaniec and a dark lake under Kościelec, with a return through Jaworzynka.',
    },
    rohacskePlesa: {
        name: 'The Roháče lakes',
        summary:
            'Four tarns and a waterfall on one circuit, under the rockiest ridge of the Western Tatras.',
    },
    dolinaKoscieliska: {
        name: 'Dolina Kościeliska',
        summary:
            'A streamside walk through limestone gates, to the hut on Hala Ornak and a forest lake.',
    },
    studenyPotok: {
        name: 'Studený potok waterfalls',
        summary:
            'From the top of the funicular past cascades and the oldest Tatra hut, to Zamkovského chata.',
    },
    giewont: {
        name: 'Giewont',
        summary:
            'The cross-topped summit above Zakopane, with chains at the top and a descent through Dolina Strążyska.',
    },
    krivan: {
        name: 'Kriváň',
        summary: 'Slovakia’s national mountain: a long, steady climb that ends in a scramble.',
    },
    piecStawow: {
        name: 'Valley of the Five Lakes',
        summary:
            'Past Poland’s highest waterfall to a valley of lakes, then over Świstówka to Morskie Oko.',
    },
    teryhoChata: {
        name: 'Téryho chata',
        summary: 'Up Malá Studená dolina to a hut above 2000\u00a0m, among the five Spiš tarns.',
    },
    rusinowaPolana: {
        name: 'Rusinowa Polana',
        summary:
            'A gentle path to a sheep pasture that faces the High Tatras, then steps up to Gęsia Szyja.',
    },
    zelenePleso: {
        name: 'Zelené pleso',
        summary:
            'A gradual valley walk to a green lake and its hut, under the north face of Malý Kežmarský štít.',
    },
    czerwoneWierchy: {
        name: 'Czerwone Wierchy',
        summary: 'Four grassy summits on the border ridge, whose slopes turn red in autumn.',
    },
    vodopadSkok: {
        name: 'Skok waterfall',
        summary: 'A short walk up Mlynická dolina, to where the stream drops over a rock step.',
    },
    kasprowyWierch: {
        name: 'Kasprowy Wierch',
        summary: 'On foot to the cable car’s summit on the border, and down by Hala Gąsienicowa.',
    },
    rysySlovakia: {
        name: 'Rysy from Slovakia',
        summary:
            'The gentler way up the highest Tatra summit with a marked trail, past the highest hut.',
    },
    dolinaChocholowska: {
        name: 'Dolina Chochołowska',
        summary:
            'The longest valley of the Polish Tatras leads to a meadow that crocuses cover in spring.',
    },
    sarniaSkala: {
        name: 'Sarnia Skała',
        summary:
            'Two wooded valleys on the edge of Zakopane, a crag that faces Giewont and the Siklawica waterfall.',
    },
    slavkovskyStit: {
        name: 'Slavkovský štít',
        summary:
            'A long, stony climb straight from Starý Smokovec, with a view over the Poprad basin.',
    },
    wolowiec: {
        name: 'Grześ, Rakoń and Wołowiec',
        summary:
            'Three border summits on a broad ridge above Dolina Chochołowska, facing the Roháče.',
    },
    priecneSedlo: {
        name: 'Priečne sedlo',
        summary:
            'Two high valleys and their huts, joined by a steep, exposed pass with fixed aids.',
    },
    rysyPoland: {
        name: 'Rysy from Poland',
        summary:
            'Poland’s highest point: a very long day by Morskie Oko, with steep rock and chains above Czarny Staw.',
    },
    rohace: {
        name: 'The Roháče ridge',
        summary: 'A narrow, airy crest with chains, over Ostrý Roháč and Plačlivé.',
    },
    orlaPerc: {
        name: 'Orla Perć',
        summary:
            'The hardest marked trail in the Tatras: chains, ladders and sheer drops from Zawrat to Krzyżne.',
    },
};
