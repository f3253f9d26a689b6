export const about = {
    overline: 'Legend, sources and licences',
    title: 'About data',
    appVersion: 'Limba {{version}}',
    dataVersion: 'Data {{version}}',
    count: {
        distance: 'Trails',
        sections: 'Sections',
        points: 'Places',
    },
    safety: {
        title: 'Before you set off',
        message:
            'Limba knows nothing of today’s weather, snow, avalanche risk or temporary closures. Check them first, keep to marked trails, and follow the signs where they differ from this map.',
    },
    markings: {
        title: 'Trail markings',
        note: 'A colour only identifies a trail. It says nothing about its difficulty.',
    },
    lines: {
        title: 'Lines',
        open: 'Marked trail',
        closed: 'Seasonally closed on the trip date',
        unmarked: 'Unmarked link between trails',
        route: 'Your route',
        closedRoute: 'A closed part of your route',
        walked: 'The part you have walked',
    },
    symbols: { title: 'Map symbols', location: 'Your position' },
    difficulty: {
        note: 'A grade describes the hardest passage of a section, in dry summer weather.',
        level1: 'Valley roads and gentle paths.',
        level2: 'Mountain paths, steep or stony in places.',
        level3: 'Steep, rocky or high ground. You need a sure step.',
        level4: 'You need your hands: chains, rungs and ladders, or scrambling without them.',
        level5: 'Long exposed passages on rock, where a slip can be fatal.',
    },
    accuracy: {
        title: 'How reliable it is',
        times: 'Times based on published figures cover {{percent}}% of the trails by length. The others are estimated from distance and height, and marked ≈.',
        modelWritten:
            'Place descriptions and translations are model-written. Difficulty grades are computed from the terrain, with model-labelled corrections. This is the work of an AI model, and no mountain guide has checked it.',
        regulations:
            'Closures and one-way trails come from OpenStreetMap, guidebooks and press reports. The national parks’ own regulations were not read.',
    },
    credits: {
        title: 'Credits and licences',
        map: 'Trails, places and base map',
        elevation: 'Elevation, resampled and merged',
        derived: 'Data derived from these',
        network: 'Limba’s trail network',
        relief: 'Limba’s terrain map',
        times: 'Walking times',
        timesNote: 'Figures only, reconciled from these publishers:',
        tracks: 'GPS recordings used to check the trails',
        provider: 'Trail map and Satellite backgrounds',
        providerNames: 'Apple Maps on iPhone, Google Maps on Android',
        fonts: 'Font and icons',
        openLicense: 'Read the licence {{license}}',
    },
};
