import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { computeRoute } from '../../src/domain/routing/computeRoute';

/** Each time is a row of published-times.csv, or the sum of consecutive rows. */
const CLASSIC_ROUTES = [
    ['palenica-bialczanska > schronisko-nad-morskim-okiem', 140, 7.7, 1],
    ['palenica-bialczanska > siklawa > schronisko-w-dolinie-pieciu-stawow', 175, 8.2, 2],
    ['palenica-bialczanska > rysy', 370, 12.3, 5],
    ['czarny-staw-pod-rysami > przelecz-pod-chlopkiem', 150, 1.8, 5],
    ['schronisko-nad-morskim-okiem > szpiglasowa-przelecz', 135, 4.2, 3],
    ['kuznice > giewont', 180, 5.8, 4],
    ['kuznice > kasprowy-wierch', 183, 6.3, 2],
    ['kasprowy-wierch > swinica', 110, 3.2, 4],
    ['murowaniec > czarny-staw-gasienicowy > koscielec', 120, 3.2, 4],
    ['zawrat > kozia-przelecz > kozi-wierch > skrajny-granat > krzyzne', 400, 3.9, 5],
    ['kiry > ciemniak > kopa-kondracka', 315, 8.8, 3],
    ['schronisko-na-polanie-chocholowskiej > grzes > wolowiec', 210, 6.4, 3],
    ['kiry > schronisko-na-hali-ornak', 95, 5.5, 1],
    ['strbske-pleso > rysy', 270, 10.1, 4],
    ['tri-studnicky > krivan', 255, 5.8, 4],
    ['stary-smokovec > slavkovsky-stit', 315, 7.3, 3],
    ['hrebienok > teryho-chata', 180, 6.4, 3],
    ['teryho-chata > zbojnicka-chata', 195, 4.9, 5],
    ['strbske-pleso > vodopad-skok > bystra-lavka', 225, 7.5, 4],
    ['tatranska-polianka > vychodna-vysoka', 275, 8.1, 4],
    ['kezmarska-biela-voda > jahnaci-stit', 325, 10.1, 4],
    ['popradske-pleso > batizovske-pleso > sliezsky-dom', 240, 10, 3],
    ['wolowiec > ostry-rohac > placlive > tri-kopy > banikov > salatin > brestova', 505, 10.1, 5],
    ['ustie-ziarskej-doliny > baranec', 210, 6.3, 3],
    ['ustie-uzkej-doliny > bystra', 315, 9.9, 3],
] as const;

describe.each(CLASSIC_ROUTES)('%s', (path, publishedMin, distanceKm, difficulty) => {
    const { totals } = computeRoute(loadBundledNetwork(), path.split(' > '), {
        goal: 'quickest',
        tripDate: '2027-08-01',
    }).route;

    it(`takes from 5% less to 15% more than the published ${publishedMin} minutes`, () => {
        expect(totals.timeMin).toBeGreaterThanOrEqual(0.95 * publishedMin);
        expect(totals.timeMin).toBeLessThanOrEqual(1.15 * publishedMin);
    });

    it(`is within 5% of ${distanceKm} km`, () => {
        expect(Math.abs(totals.distanceM / (1000 * distanceKm) - 1)).toBeLessThan(0.05);
    });

    it(`has difficulty ${difficulty}`, () => {
        expect(totals.difficulty).toBe(difficulty);
    });
});
