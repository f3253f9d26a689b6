export const LICENSE_URLS = {
    'Apache 2.0': 'https://www.apache.org/licenses/LICENSE-2.0',
    'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
    'CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
    'ODbL 1.0': 'https://opendatacommons.org/licenses/odbl/1-0/',
    'OFL 1.1': 'https://openfontlicense.org/',
} as const;

/** Attribution is worded by its source and is not translated. */
export interface Credit {
    name: string;
    license?: keyof typeof LICENSE_URLS;
}

export const MAP_CREDITS: Credit[] = [
    { name: '© OpenStreetMap contributors', license: 'ODbL 1.0' },
];

export const ELEVATION_CREDITS: Credit[] = [
    { name: 'NMT, GUGiK' },
    { name: 'DMR 5.0, DMR 3.5, ÚGKK SR / GKÚ Bratislava', license: 'CC BY 4.0' },
    { name: 'Jaskiniowy Kataster Tatr Zachodnich', license: 'CC BY-SA 4.0' },
    {
        name: 'Copernicus WorldDEM-30 © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH 2014-2018, provided under COPERNICUS by the European Union and ESA',
    },
    { name: 'Mapzen Terrain Tiles (EU-DEM, USGS SRTM)' },
];

export const TRACK_CREDITS: Credit[] = [{ name: 'zszurman/caminozs, GitHub' }];

export const FONT_CREDITS: Credit[] = [
    { name: 'DM Sans © The DM Sans Project Authors', license: 'OFL 1.1' },
    { name: 'Material Design Icons, Pictogrammers', license: 'Apache 2.0' },
];

/** The `publisher` column of tools/trail-data/tables/time-sources.csv. A test compares the two. */
export const WALKING_TIME_PUBLISHERS = `
    66ty bingobongo cezhory czystetatry eurogory everestexpedition goat gory-poezja gory-szlaki
    gorydlaciebie goryiludzie hikingtrails hotel-ferie idnes infotatry kalejdoskop
    klubpodroznikow lifestyle magas-tatra mozgasvilag naszeszlaki natatry pluska
    podrozniczeretrospekcje portaltatrzanski poslovensku projektyprzygodowe pttk rafalkubik
    relaxmagazin restartnisa severovychod sliezskydom slonecznygrodek72 slovakia-travel somkutin
    studylibpl summitpost szlakiery tatromaniak tatry-info tatry-info-pl tatryportal
    topografia-tatr travelportal turisticky tyger visitliptov wgory57 widefoxcub wikibooks
    wikipedia willagrandeus worldtour wzakopanem zakopane zakopanego zdobadz-tatry
`
    .trim()
    .split(/\s+/);
