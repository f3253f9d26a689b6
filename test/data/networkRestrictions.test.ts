import { sum } from 'd3-array';

import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { isSectionClosed } from '../../src/domain/network/closure';
import { getPoint } from '../../src/domain/network/lookup';
import { getTraversalsFrom } from '../../src/domain/network/traversal';
import { findPath } from '../../src/domain/routing/findPath';
import { JANUARY_OPTIONS, JULY_OPTIONS } from '../fixtures/routing';

const network = loadBundledNetwork();

const findSections = (fromId, toId, options) =>
    findPath(network, fromId, toId, options).map(({ section }) => section);
const sumDistanceM = (sections) => sum(sections, ({ distanceM }) => distanceM);
const isClosedInJanuary = (section) => isSectionClosed(section, JANUARY_OPTIONS.tripDate);

describe('seasonal closures', () => {
    it.each([
        ['sedlo-vaha', 'rysy', '11-01', '05-31'],
        ['maly-krivan', 'krivan', '11-01', '05-31'],
        ['popradska-polana', 'symbolicky-cintorin', '12-15', '04-30'],
        ['ustie-juranovej-doliny', 'juranova-dolina-tiesnavy', '11-01', '04-30'],
        ['przelecz-w-grzybowcu', 'wyznia-kondracka-przelecz', '12-01', '05-15'],
        ['polana-tomanowa', 'chuda-przelaczka', '12-01', '05-15'],
        ['schronisko-w-dolinie-pieciu-stawow', 'swistowa-kopa', '12-01', '05-15'],
        ['swistowa-kopa', 'rozstaj-pod-swistowka', '12-01', '05-15'],
        ['lodowe-zrodlo', 'jaskinia-mrozna', '11-01', '04-25'],
    ])('closes %s - %s from %s to %s', (fromId, toId, from, to) => {
        const traversal = getTraversalsFrom(network, fromId).find(
            ({ toPointId }) => toPointId === toId,
        );

        expect(traversal.section.seasonalClosure).toEqual({ from, to });
    });

    it('has no outdated period', () => {
        const periods = network.sections.flatMap(({ seasonalClosure }) =>
            seasonalClosure ? `${seasonalClosure.from} ${seasonalClosure.to}` : [],
        );

        expect(new Set(periods)).toEqual(
            new Set(['11-01 05-31', '12-15 04-30', '11-01 04-30', '12-01 05-15', '11-01 04-25']),
        );
    });
});

describe('in January', () => {
    const HUT_APPROACHES = [
        ['siwa-polana', 'schronisko-na-polanie-chocholowskiej'],
        ['kiry', 'schronisko-na-hali-ornak'],
        ['kuznice', 'schronisko-na-hali-kondratowej'],
        ['kuznice', 'hotel-gorski-kalatowki'],
        ['kuznice', 'murowaniec'],
        ['palenica-bialczanska', 'schronisko-w-dolinie-roztoki'],
        ['palenica-bialczanska', 'schronisko-w-dolinie-pieciu-stawow'],
        ['palenica-bialczanska', 'schronisko-nad-morskim-okiem'],
        ['bobrovecka-vapenica', 'chata-pod-naruzim'],
        ['ustie-ziarskej-doliny', 'ziarska-chata'],
        ['pod-spalenou', 'chata-zverovka'],
        ['pod-spalenou', 'tatliakova-chata'],
        ['strbske-pleso', 'chata-pod-soliskom'],
        ['strbske-pleso', 'chata-pri-popradskom-plese'],
        ['popradske-pleso-zastavka', 'majlathova-chata'],
        ['tatranska-polianka', 'sliezsky-dom'],
        ['stary-smokovec', 'bilikova-chata'],
        ['hrebienok', 'rainerova-chata'],
        ['hrebienok', 'zbojnicka-chata'],
        ['hrebienok', 'zamkovskeho-chata'],
        ['hrebienok', 'teryho-chata'],
        ['tatranska-lomnica', 'skalnata-chata'],
        ['kezmarska-biela-voda', 'chata-pri-zelenom-plese'],
        ['tatranska-kotlina', 'chata-plesnivec'],
    ];

    it.each([
        ...HUT_APPROACHES,
        ['palenica-bialczanska', 'rysy'],
        ['strbske-pleso', 'predne-solisko'],
        ['strbske-pleso', 'popradske-pleso'],
        ['kuznice', 'giewont'],
        ['morskie-oko', 'szpiglasowa-przelecz'],
        ['szpiglasowa-przelecz', 'schronisko-w-dolinie-pieciu-stawow'],
    ])('has an open route from %s to %s, about as long as in summer', (fromId, toId) => {
        const sections = findSections(fromId, toId, JANUARY_OPTIONS);

        expect(sections.filter(isClosedInJanuary)).toEqual([]);
        expect(
            sumDistanceM(sections) / sumDistanceM(findSections(fromId, toId, JULY_OPTIONS)),
        ).toBeLessThan(1.1);
    });

    it('has no open section that only closed sections lead to', () => {
        const isClosedBeyond = (section, pointId) => {
            const adjacentSections = getTraversalsFrom(network, pointId)
                .map((traversal) => traversal.section)
                .filter((other) => other !== section);
            return (
                getPoint(network, pointId).type !== 'trailhead' &&
                adjacentSections.length > 0 &&
                adjacentSections.every(isClosedInJanuary)
            );
        };

        const enclosedSections = network.sections.filter(
            (section) =>
                !isClosedInJanuary(section) &&
                isClosedBeyond(section, section.fromPointId) &&
                isClosedBeyond(section, section.toPointId),
        );

        expect(enclosedSections.map(({ id }) => id)).toEqual([]);
    });

    it.each(['chata-pod-rysmi', 'rysy'])('has no open route from Štrbské Pleso to %s', (toId) => {
        const sections = findSections('strbske-pleso', toId, JANUARY_OPTIONS);

        expect(sections.some(isClosedInJanuary)).toBe(true);
        expect(sumDistanceM(sections)).toBeLessThan(11_000);
    });
});

describe('one-way trails', () => {
    const oneWaySections = network.sections.filter(({ isOneWay }) => isOneWay);

    it('are exactly those that the parks set', () => {
        const directions = oneWaySections.map(
            ({ fromPointId, toPointId }) => `${fromPointId} > ${toPointId}`,
        );

        expect(directions.sort()).toEqual([
            'giewont > pod-giewontem',
            'jaskinia-mrozna > skala-sowa',
            'jaskinia-mylna > wylot-wawozu-krakow',
            'kozia-przelecz > kozie-czuby',
            'kozie-czuby > kozi-wierch',
            'lodowe-zrodlo > jaskinia-mrozna',
            'maly-kozi-wierch > kozia-przelecz',
            'pod-giewontem > giewont',
            'wawoz-krakow > polana-pisana',
            'zawrat > maly-kozi-wierch',
            'zawrat > swinica',
        ]);
    });

    it('never lead into a dead end', () => {
        const deadEnds = oneWaySections.filter(
            ({ fromPointId, toPointId }) =>
                !findPath(network, toPointId, fromPointId, JULY_OPTIONS),
        );

        expect(deadEnds).toEqual([]);
    });

    it.each([
        ['kozia-dolinka', 'kozia-przelecz', 'wyznie-solnisko'],
        ['razcestie-pod-sedielkom', 'priecne-sedlo', 'sive-plesa'],
        ['capie-pleso', 'bystra-lavka', 'vysne-wahlenbergovo-pleso'],
    ])('leave the crossing %s - %s - %s open both ways', (firstId, passId, secondId) => {
        const crossesPass = (fromId, toId) =>
            findPath(network, fromId, toId, { ...JULY_OPTIONS, goal: 'shortest' }).some(
                ({ toPointId }) => toPointId === passId,
            );

        expect([crossesPass(firstId, secondId), crossesPass(secondId, firstId)]).toEqual([
            true,
            true,
        ]);
    });
});
