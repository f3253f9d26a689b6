import { getPoint } from '../../../src/domain/network/lookup';
import { isTrailPoint } from '../../../src/domain/network/traversal';
import {
    buildFixtureNetwork,
    createPlace,
    createTrailPointRow,
    createWay,
} from '../../../test/fixtures/trailSources';

const STRAIGHT_WAYS = [createWay('0,0 500,0 520,0 1000,0')];
const FORKED_WAYS = [...STRAIGHT_WAYS, createWay('500,0 500,600')];
const NORTH = createPlace('North', 'locality', [500, 600]);

const getNames = (network) => network.points.map((point) => point.name);

describe('trail points', () => {
    it('merges a summit, its guidepost and the fork below it', () => {
        const places = [
            NORTH,
            createPlace('Top', 'guidepost', [500, 0]),
            createPlace('Top', 'peak', [540, 5]),
        ];

        const network = buildFixtureNetwork({ ways: FORKED_WAYS, places });

        expect(getNames(network)).toEqual(['East', 'North', 'Top', 'West']);
        expect(getPoint(network, 'top').type).toBe('peak');
    });

    it('merges two forks 20 m apart', () => {
        const ways = [...FORKED_WAYS, createWay('520,0 520,-600')];

        expect(buildFixtureNetwork({ ways }).sections).toHaveLength(4);
    });

    it('names a fork after a pass in preference to a nearer guidepost', () => {
        const places = [
            NORTH,
            createPlace('Sign', 'guidepost', [500, 0]),
            createPlace('Col', 'pass', [530, 0]),
        ];

        expect(getNames(buildFixtureNetwork({ ways: FORKED_WAYS, places }))).toEqual([
            'Col',
            'East',
            'North',
            'West',
        ]);
    });

    it('names a fork with no feature after the nearest locality', () => {
        const places = [NORTH, createPlace('Meadow', 'locality', [500, -200])];

        expect(getPoint(buildFixtureNetwork({ ways: FORKED_WAYS, places }), 'meadow').type).toBe(
            'junction',
        );
    });

    it('makes a trail end in a village a trailhead with its name', () => {
        const places = [createPlace('Village', 'settlement', [-300, 0])];

        const network = buildFixtureNetwork({
            ways: STRAIGHT_WAYS,
            places,
            getElevationM: () => 800,
        });

        expect(getPoint(network, 'village').type).toBe('trailhead');
    });

    it('splits a trail at a hut beside it', () => {
        const places = [createPlace('Hut', 'hut', [300, 40])];

        expect(isTrailPoint(buildFixtureNetwork({ ways: STRAIGHT_WAYS, places }), 'hut')).toBe(
            true,
        );
    });

    it('does not split a trail at a crag', () => {
        const places = [createPlace('Crag', 'peak', [300, 5])];

        expect(getNames(buildFixtureNetwork({ ways: STRAIGHT_WAYS, places }))).toEqual([
            'East',
            'West',
        ]);
    });

    it('moves a lake from its centre to the shore position of its row', () => {
        const network = buildFixtureNetwork({
            ways: STRAIGHT_WAYS,
            places: [createPlace('Tarn', 'lake', [300, 200], { namePl: 'Staw' })],
            trailPoints: [createTrailPointRow('Tarn', 'lake', [300, 0])],
        });

        expect(network.points.filter(({ type }) => type === 'lake')).toMatchObject([
            { lat: 49.2, namePl: 'Staw' },
        ]);
    });

    it.each([
        [1512, 1512],
        [1912, 1500],
    ])(
        'gives a summit tagged %d m on ground at 1500 m the elevation %d m',
        (elevationM, expectedM) => {
            const places = [createPlace('Top', 'peak', [1000, 0], { elevationM })];

            expect(
                getPoint(buildFixtureNetwork({ ways: STRAIGHT_WAYS, places }), 'top').elevationM,
            ).toBe(expectedM);
        },
    );
});

describe('off-trail points', () => {
    const places = [createPlace('Tower', 'peak', [300, 400])];

    it('keeps a summit that no trail reaches', () => {
        const network = buildFixtureNetwork({ ways: STRAIGHT_WAYS, places });

        expect(getNames(network)).toContain('Tower');
        expect(isTrailPoint(network, 'tower')).toBe(false);
    });

    it('omits an ignored place', () => {
        const network = buildFixtureNetwork({
            ways: STRAIGHT_WAYS,
            places,
            ignoredPlaces: [{ name: 'Tower' }],
        });

        expect(getNames(network)).toEqual(['East', 'West']);
    });
});

describe('a row that matches nothing', () => {
    it.each([
        ['trail-points.csv:2', { trailPoints: [createTrailPointRow('Far', 'peak', [300, 400])] }],
        [
            'ignored-places.csv:3',
            { ignoredPlaces: [{ name: 'Gone', location: 'ignored-places.csv:3' }] },
        ],
        [
            'point-search.csv:4',
            { pointSearch: [{ point_id: 'gone', location: 'point-search.csv:4' }] },
        ],
    ])('fails the build at %s', (location, tables) => {
        expect(() => buildFixtureNetwork({ ways: STRAIGHT_WAYS, ...tables })).toThrow(location);
    });
});
