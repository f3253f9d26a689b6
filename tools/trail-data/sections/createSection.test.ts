import { max } from 'd3-array';

import {
    buildFixtureNetwork,
    buildFixtureTopology,
    createPlace,
    createWay,
} from '../../../test/fixtures/trailSources';

const WINTER = { from: '11-01', to: '05-31' };

const buildSections = (ways, input = {}) => buildFixtureNetwork({ ways, ...input }).sections;

describe('markings', () => {
    it('lists both markings of a shared path on one section', () => {
        expect(
            buildSections([createWay('0,0 1000,0', { colors: ['red', 'green'] })]),
        ).toMatchObject([{ markColor: 'red', extraMarkColors: ['green'], distanceM: 1000 }]);
    });

    it('starts a new section where a marked trail becomes an unmarked link', () => {
        const sections = buildSections([
            createWay('0,0 400,0'),
            createWay('400,0 1000,0', { colors: [] }),
        ]);

        expect(sections.map(({ markColor }) => markColor).sort()).toEqual(['none', 'red']);
    });
});

describe('direction', () => {
    const risingEastward = { getElevationM: (eastM) => 1500 + eastM / 10 };

    it('runs a two-way section uphill', () => {
        expect(buildSections([createWay('1000,0 0,0')], risingEastward)).toMatchObject([
            { fromPointId: 'west', ascentM: 100, isOneWay: undefined },
        ]);
    });

    it('runs a section with a one-way part in the allowed direction', () => {
        const ways = [createWay('0,0 900,0'), createWay('1000,0 900,0', { isOneWay: true })];

        expect(buildSections(ways, risingEastward)).toMatchObject([
            { fromPointId: 'east', descentM: 100, isOneWay: true },
        ]);
    });

    it('rejects one-way parts that oppose each other', () => {
        const ways = ['0,0 500,0', '1000,0 500,0'].map((line) =>
            createWay(line, { isOneWay: true }),
        );

        expect(() => buildSections(ways)).toThrow('oppose each other');
    });

    it('rejects a loop without a point, which would otherwise be lost', () => {
        const ways = [createWay('0,0 1000,0'), createWay('1000,0 1300,200 1300,-200 1000,0')];

        expect(() => buildSections(ways)).toThrow('needs a row in trail-points.csv');
    });
});

describe('geometry', () => {
    it('drops a vertex 1 m off the line and keeps a bend', () => {
        const [{ geometry }] = buildSections([createWay('0,0 250,1 500,0 1000,300')]);

        expect(geometry).toHaveLength(3);
    });

    it('keeps the top of a hill on a straight path', () => {
        const getElevationM = (eastM) => Math.min(1580, 1600 - Math.abs(eastM - 500) / 5);

        expect(buildSections([createWay('0,0 1000,0')], { getElevationM })).toMatchObject([
            { ascentM: 80, descentM: 80 },
        ]);
    });

    it('does not climb over the ground above a cave', () => {
        const ways = [
            createWay('0,0 300,0'),
            createWay('300,0 700,0', { isOnGround: false }),
            createWay('700,0 1000,0'),
        ];
        const getElevationM = (eastM) => (Math.abs(eastM - 500) < 150 ? 1700 : 1500);

        expect(buildSections(ways, { getElevationM })).toMatchObject([{ ascentM: 0 }]);
    });

    it('stays below a summit that the elevation model puts 50 m too early', () => {
        const [{ geometry }] = buildSections([createWay('0,0 1000,0')], {
            places: [createPlace('Top', 'peak', [1000, 0], { elevationM: 2000 })],
            getElevationM: (eastM) => 2000 - Math.abs(eastM - 950) / 2,
        });

        expect(max(geometry, ([, , elevationM]) => elevationM)).toBe(2000);
    });
});

describe('section facts', () => {
    const buildFacts = (...ways) => buildFixtureTopology({ ways }).facts;

    it('closes a section when a substantial part of it is closed', () => {
        const facts = buildFacts(
            createWay('0,0 800,0'),
            createWay('800,0 1000,0', { closure: WINTER }),
        );

        expect(facts.mappedClosures).toEqual([{ section_id: 'west--east', ...WINTER }]);
    });

    it('ignores a stray closed piece 5 m long', () => {
        expect(
            buildFacts(createWay('0,0 995,0'), createWay('995,0 1000,0', { closure: WINTER }))
                .mappedClosures,
        ).toEqual([]);
    });

    it('takes the period that covers most of the closed part', () => {
        const facts = buildFacts(
            createWay('0,0 200,0', { closure: { from: '11-01', to: '06-14' } }),
            createWay('200,0 1000,0', { closure: WINTER }),
        );

        expect(facts.mappedClosures).toMatchObject([WINTER]);
    });

    it('measures each kind of terrain', () => {
        const facts = buildFacts(
            createWay('0,0 700,0', { isRoad: true }),
            createWay('700,0 1000,0', { sacGrade: 4, isAided: true }),
        );

        expect(facts.terrain).toMatchObject([
            { untagged_m: 700, t3_m: 0, t4_m: 300, road_m: 700, aided_m: 300 },
        ]);
    });
});
