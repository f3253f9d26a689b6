import { groups } from 'd3-array';

import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getPoint } from '../../src/domain/network/lookup';
import { isTrailPoint } from '../../src/domain/network/traversal';
import { searchPoints } from '../../src/domain/search/searchPoints';

const network = loadBundledNetwork();
const trailPoints = network.points.filter(({ id }) => isTrailPoint(network, id));

const getIds = (points) => points.map(({ id }) => id);
const searchIds = (query) => searchPoints(network, query, 'all').map(({ point }) => point.id);

describe('search', () => {
    it.each([
        ['Giewont', 'giewont'],
        ['Murowaniec', 'murowaniec'],
        ['Terinka', 'teryho-chata'],
        ['Brnčalka', 'chata-pri-zelenom-plese'],
        ['Morskie Oko', 'morskie-oko'],
        ['Rysy', 'rysy'],
        ['Gerlach', 'gerlachovsky-stit'],
        ['Dolina Pięciu Stawów', 'schronisko-w-dolinie-pieciu-stawow'],
        ['Dolina Kościeliska', 'kiry'],
        ['Kasprowy', 'kasprowy-wierch'],
        ['Czarny Staw', 'czarny-staw-gasienicowy'],
        ['Orla Perć', 'zawrat'],
        ['Czerwone Wierchy', 'malolaczniak'],
        ['Zakopane', 'zakopane'],
        ['Palenica', 'palenica-bialczanska'],
        ['Wierch Poroniec', 'wierch-poroniec'],
        ['Štrbské Pleso', 'strbske-pleso'],
        ['Popradské pleso', 'popradske-pleso'],
        ['Hrebienok', 'hrebienok'],
        ['Krywań', 'krivan'],
        ['Volovec', 'wolowiec'],
        ['Czerwona Ławka', 'priecne-sedlo'],
        ['rohatka', 'prielom'],
        ['prielom', 'prielom'],
        ['lomnica', 'lomnicky-stit'],
        ['ladovy', 'ladovy-stit'],
        ['koprovsky', 'koprovsky-stit'],
        ['kazalnica', 'kazalnica-mieguszowiecka'],
        ['kozia', 'kozia-przelecz'],
        ['zmarzly staw', 'zmarzly-staw-gasienicowy'],
        ['schronisko chocholowska', 'schronisko-na-polanie-chocholowskiej'],
        ['chata zelene pleso', 'chata-pri-zelenom-plese'],
        ['velka studena dolina', 'zbojnicka-chata'],
        ['Dolina Rohacka', 'tatliakova-chata'],
    ])('finds "%s" first as %s', (query, expectedId) => {
        expect(searchIds(query)[0]).toBe(expectedId);
    });

    it.each([
        ['Orla Baszta', 'skrajny-granat'],
        ['Mały Kościelec', 'karb'],
        ['Mały Staw Polski', 'przedni-staw-polski'],
        ['Modré pleso', 'razcestie-pod-sedielkom'],
    ])('finds the trailside feature "%s" as %s', (query, expectedId) => {
        expect(searchIds(query)[0]).toBe(expectedId);
    });

    it('finds each well-known point first by its own name', () => {
        const wellKnownPoints = network.points.filter(
            ({ importanceScore }) => importanceScore >= 70,
        );

        expect(wellKnownPoints.map(({ name }) => searchIds(name)[0])).toEqual(
            getIds(wellKnownPoints),
        );
    });
});

describe('names', () => {
    it('gives no two trail points the same name', () => {
        const duplicateGroups = groups(trailPoints, ({ name }) => name).filter(
            ([, points]) => points.length > 1,
        );

        expect(duplicateGroups).toEqual([]);
    });

    it('has no number, bracket or second language in a name', () => {
        expect(getIds(network.points.filter(({ name }) => /[\d(/]/.test(name)))).toEqual([]);
    });

    it('keeps names short enough for a map label', () => {
        expect(getIds(network.points.filter(({ name }) => name.length > 40))).toEqual([]);
    });
});

describe('points', () => {
    it('has one Rysy, on the border summit', () => {
        expect(network.points.filter(({ name }) => name === 'Rysy')).toMatchObject([
            { type: 'peak', elevationM: 2499, isOnBorder: true },
        ]);
    });

    it.each([
        ['morskie-oko', 'lake', 'PL'],
        ['siklawa', 'sight', 'PL'],
        ['krzyzne', 'pass', 'PL'],
        ['wierch-poroniec', 'trailhead', 'PL'],
        ['hotel-gorski-kalatowki', 'hut', 'PL'],
        ['sliezsky-dom', 'hut', 'SK'],
        ['majlathova-chata', 'hut', 'SK'],
        ['strbske-pleso', 'trailhead', 'SK'],
        ['krivan', 'peak', 'SK'],
    ])('has %s on a trail as a %s in %s', (id, type, country) => {
        expect(trailPoints.find((point) => point.id === id)).toMatchObject({ type, country });
    });

    it('has Gerlachovský štít with no trail to it', () => {
        expect(getPoint(network, 'gerlachovsky-stit').elevationM).toBe(2655);
        expect(isTrailPoint(network, 'gerlachovsky-stit')).toBe(false);
    });

    it('has every junction and trailhead on a trail', () => {
        const routePoints = network.points.filter(({ type }) =>
            ['junction', 'trailhead'].includes(type),
        );

        expect(getIds(routePoints).filter((id) => !isTrailPoint(network, id))).toEqual([]);
    });

    it('ranks few enough points at 90 or more to label the whole range', () => {
        const labelCount = network.points.filter(
            ({ importanceScore }) => importanceScore >= 90,
        ).length;

        expect(labelCount).toBeGreaterThanOrEqual(20);
        expect(labelCount).toBeLessThanOrEqual(30);
    });
});
