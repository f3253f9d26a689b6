import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getTraversalsFrom } from '../../src/domain/network/traversal';
import { createSegmentGraph } from '../../tools/trail-data/annotate/segmentGraph';

const network = loadBundledNetwork();
const graph = createSegmentGraph(network.sections);

function findSections(path) {
    return graph.findPath(path.split(' > ')).map(({ segment }) => segment.section);
}

function findSectionIds(predicate) {
    return network.sections.filter(predicate).map((section) => section.id);
}

describe('difficulty of the bundled network', () => {
    it.each([
        'zmarzly-staw-gasienicowy > zawrat',
        'zawrat > swinica',
        'swinicka-przelecz > swinica',
        'zmarzly-staw-gasienicowy > kozia-przelecz',
        'wielki-staw-polski > wyznie-solnisko > kozia-przelecz',
        'kozia-dolinka > nad-zlebem-kulczynskiego',
        'czarny-staw-pod-rysami > rysy',
        'czarny-staw-pod-rysami > przelecz-pod-chlopkiem',
        'wielki-staw-polski > szpiglasowa-przelecz',
        'kondracka-przelecz > giewont',
        'przyslop-mietusi > malolaczniak',
        'wawoz-krakow > wawoz-krakow--polana-pisana > polana-pisana',
        'teryho-chata > priecne-sedlo',
        'polsky-hreben > prielom',
        'popradske-pleso > chata-pod-rysmi',
        'capie-pleso > bystra-lavka',
        'vodopad-skok > capie-pleso',
        'sliezsky-dom > polsky-hreben',
        'polsky-hreben > vychodna-vysoka',
        'chata-pri-zelenom-plese > jahnaci-stit',
        'sedlo-pod-svistovkou > zelene-pleso',
        'hrebienok > zbojnicka-chata',
        'jamnicke-sedlo > ostry-rohac',
        'tri-kopy > banikov',
        'biele-sedlo > sivy-vrch',
        'sedlo-palenica > sivy-vrch',
    ])('marks the chains on %s', (path) => {
        expect(findSections(path).some((section) => section.hasChains)).toBe(true);
    });

    it.each(['krivan', 'koscielec'])('grades %s as a scramble with no chains', (pointId) => {
        expect(getTraversalsFrom(network, pointId)).toMatchObject([
            { section: { difficulty: 4, hasChains: false } },
        ]);
    });

    it.each(['stary-smokovec > slavkovsky-stit', 'hrebienok > teryho-chata'])(
        'marks no chains on %s',
        (path) => {
            expect(findSections(path).some((section) => section.hasChains)).toBe(false);
        },
    );

    it('grades every section of Orla Perć 5', () => {
        const sections = findSections('zawrat > kozi-wierch > skrajny-granat > krzyzne');

        expect(new Set(sections.map((section) => section.difficulty))).toEqual(new Set([5]));
    });

    it('grades Kozia Przełęcz 5 from every side', () => {
        const traversals = getTraversalsFrom(network, 'kozia-przelecz');

        expect(new Set(traversals.map(({ section }) => section.difficulty))).toEqual(new Set([5]));
    });

    it.each([
        'palenica-bialczanska > morskie-oko',
        'siwa-polana > schronisko-na-polanie-chocholowskiej',
        'wylot-doliny-strazyskiej > polana-strazyska',
        'popradske-pleso-zastavka > razcestie-nad-popradskym-plesom > popradske-pleso',
    ])('grades the valley road %s easy', (path) => {
        expect(new Set(findSections(path).map(({ difficulty }) => difficulty))).toEqual(
            new Set([1]),
        );
    });

    it('grades every chained section at least 4', () => {
        expect(findSectionIds(({ hasChains, difficulty }) => hasChains && difficulty < 4)).toEqual(
            [],
        );
    });

    it('grades no section above 1,700 m as easy', () => {
        const easyIds = findSectionIds(
            ({ difficulty, geometry }) =>
                difficulty === 1 && geometry.some((vertex) => vertex[2] > 1700),
        );

        expect(easyIds).toEqual([]);
    });
});
