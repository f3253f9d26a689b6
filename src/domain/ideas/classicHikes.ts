export const CLASSIC_CATEGORIES = ['valleys', 'lakes', 'summits', 'ridges'] as const;
type ClassicCategory = (typeof CLASSIC_CATEGORIES)[number];

interface ClassicHike {
    category: ClassicCategory;
    /** The waypoint that the picture marks. */
    destinationId: string;
    pointIds: string[];
}

/** In summer display order. Each key has a name and a sentence in the `classics` catalogues. */
export const CLASSIC_HIKES = {
    morskieOko: {
        category: 'lakes',
        destinationId: 'morskie-oko',
        pointIds: ['palenica-bialczanska', 'morskie-oko', 'palenica-bialczanska'],
    },
    popradskePleso: {
        category: 'lakes',
        destinationId: 'popradske-pleso',
        pointIds: ['strbske-pleso', 'popradske-pleso', 'symbolicky-cintorin', 'strbske-pleso'],
    },
    halaGasienicowa: {
        category: 'lakes',
        destinationId: 'czarny-staw-gasienicowy',
        pointIds: [
            'kuznice',
            'boczan',
            'murowaniec',
            'czarny-staw-gasienicowy',
            'dolina-jaworzynka',
            'kuznice',
        ],
    },
    rohacskePlesa: {
        category: 'lakes',
        destinationId: 'velke-rohacske-pleso',
        pointIds: [
            'chata-zverovka',
            'tatliakova-chata',
            'velke-rohacske-pleso',
            'stvrte-rohacske-pleso',
            'rohacsky-vodopad',
            'chata-zverovka',
        ],
    },
    dolinaKoscieliska: {
        category: 'valleys',
        destinationId: 'smreczynski-staw',
        pointIds: ['kiry', 'schronisko-na-hali-ornak', 'smreczynski-staw', 'kiry'],
    },
    studenyPotok: {
        category: 'valleys',
        destinationId: 'vodopady-studeneho-potoka',
        pointIds: [
            'hrebienok',
            'vodopady-studeneho-potoka',
            'rainerova-chata',
            'zamkovskeho-chata',
            'hrebienok',
        ],
    },
    giewont: {
        category: 'summits',
        destinationId: 'giewont',
        pointIds: [
            'kuznice',
            'schronisko-na-hali-kondratowej',
            'giewont',
            'przelecz-w-grzybowcu',
            'wylot-doliny-strazyskiej',
        ],
    },
    krivan: {
        category: 'summits',
        destinationId: 'krivan',
        pointIds: ['tri-studnicky', 'krivan', 'tri-studnicky'],
    },
    piecStawow: {
        category: 'lakes',
        destinationId: 'wielki-staw-polski',
        pointIds: [
            'palenica-bialczanska',
            'siklawa',
            'wielki-staw-polski',
            'schronisko-w-dolinie-pieciu-stawow',
            'morskie-oko',
            'palenica-bialczanska',
        ],
    },
    teryhoChata: {
        category: 'lakes',
        destinationId: 'teryho-chata',
        pointIds: ['hrebienok', 'teryho-chata', 'hrebienok'],
    },
    rusinowaPolana: {
        category: 'valleys',
        destinationId: 'rusinowa-polana',
        pointIds: ['wierch-poroniec', 'rusinowa-polana', 'gesia-szyja', 'wierch-poroniec'],
    },
    zelenePleso: {
        category: 'lakes',
        destinationId: 'zelene-pleso',
        pointIds: [
            'kezmarska-biela-voda',
            'zelene-pleso',
            'velke-biele-pleso',
            'kezmarska-biela-voda',
        ],
    },
    czerwoneWierchy: {
        category: 'ridges',
        destinationId: 'krzesanica',
        pointIds: ['kiry', 'ciemniak', 'krzesanica', 'kopa-kondracka', 'kuznice'],
    },
    vodopadSkok: {
        category: 'valleys',
        destinationId: 'vodopad-skok',
        pointIds: ['strbske-pleso', 'vodopad-skok', 'strbske-pleso'],
    },
    kasprowyWierch: {
        category: 'summits',
        destinationId: 'kasprowy-wierch',
        pointIds: ['kuznice', 'myslenickie-turnie', 'kasprowy-wierch', 'murowaniec', 'kuznice'],
    },
    rysySlovakia: {
        category: 'summits',
        destinationId: 'rysy',
        pointIds: ['strbske-pleso', 'rysy', 'strbske-pleso'],
    },
    dolinaChocholowska: {
        category: 'valleys',
        destinationId: 'polana-chocholowska',
        pointIds: [
            'siwa-polana',
            'polana-chocholowska',
            'schronisko-na-polanie-chocholowskiej',
            'siwa-polana',
        ],
    },
    sarniaSkala: {
        category: 'summits',
        destinationId: 'sarnia-skala',
        pointIds: [
            'wylot-doliny-bialego',
            'sarnia-skala',
            'siklawica',
            'wylot-doliny-strazyskiej',
            'wylot-doliny-bialego',
        ],
    },
    slavkovskyStit: {
        category: 'summits',
        destinationId: 'slavkovsky-stit',
        pointIds: ['stary-smokovec', 'slavkovsky-stit', 'stary-smokovec'],
    },
    wolowiec: {
        category: 'ridges',
        destinationId: 'wolowiec',
        pointIds: [
            'schronisko-na-polanie-chocholowskiej',
            'grzes',
            'wolowiec',
            'schronisko-na-polanie-chocholowskiej',
        ],
    },
    priecneSedlo: {
        category: 'ridges',
        destinationId: 'priecne-sedlo',
        pointIds: ['hrebienok', 'teryho-chata', 'priecne-sedlo', 'zbojnicka-chata', 'hrebienok'],
    },
    rysyPoland: {
        category: 'summits',
        destinationId: 'rysy',
        pointIds: ['palenica-bialczanska', 'rysy', 'palenica-bialczanska'],
    },
    rohace: {
        category: 'ridges',
        destinationId: 'ostry-rohac',
        pointIds: [
            'chata-zverovka',
            'tatliakova-chata',
            'wolowiec',
            'ostry-rohac',
            'placlive',
            'smutne-sedlo',
            'chata-zverovka',
        ],
    },
    orlaPerc: {
        category: 'ridges',
        destinationId: 'kozi-wierch',
        pointIds: [
            'murowaniec',
            'zawrat',
            'kozia-przelecz',
            'kozi-wierch',
            'skrajny-granat',
            'krzyzne',
            'murowaniec',
        ],
    },
} satisfies Record<string, ClassicHike>;

export type ClassicId = keyof typeof CLASSIC_HIKES;

export const CLASSIC_IDS = Object.keys(CLASSIC_HIKES) as ClassicId[];
