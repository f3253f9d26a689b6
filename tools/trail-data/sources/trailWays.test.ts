import { parseTrailWays, parseWayAttributes } from './trailWays';
import { applyWayTagRows } from './wayTags';

const createExtract = (properties) => ({
    features: [
        {
            id: 'way/7',
            properties,
            geometry: {
                type: 'LineString',
                coordinates: [
                    [20, 49.2],
                    [20.01, 49.2],
                ],
            },
        },
    ],
});

describe('parseWayAttributes', () => {
    it('reads each marking from the first field of its symbol', () => {
        const symbols = ['green:white:green_bar', 'red:white:red_bar', 'green:white:black_corner'];
        const relations = symbols.map((symbol) => ({ reltags: { 'osmc:symbol': symbol } }));

        expect(parseWayAttributes({ '@relations': relations }).colors).toEqual(['red', 'green']);
    });

    it.each([
        [{ highway: 'residential', oneway: 'yes' }, false],
        [{ highway: 'track', 'oneway:foot': 'yes' }, true],
        [{ highway: 'path', oneway: 'yes' }, true],
        [{ highway: 'path', oneway: 'yes', 'oneway:foot': 'no' }, false],
    ])('reads %j as one-way for walkers: %s', (tags, expected) => {
        expect(parseWayAttributes(tags).isOneWay).toBe(expected);
    });

    it('rejects a reversed one-way path instead of making it two-way', () => {
        expect(() => parseWayAttributes({ highway: 'path', oneway: '-1' })).toThrow('"-1"');
    });

    it.each(['access:conditional', 'foot:conditional'])('reads a closure from %s', (key) => {
        expect(parseWayAttributes({ [key]: 'no @ (Nov 1-May 31)' }).closure).toEqual({
            from: '11-01',
            to: '05-31',
        });
    });

    it('counts an aid whose tag is a length or a number of rungs', () => {
        expect(parseWayAttributes({ safety_rope: '12' }).isAided).toBe(true);
    });
});

describe('parseTrailWays', () => {
    it('omits a way that is closed to everyone', () => {
        expect(parseTrailWays(createExtract({ access: 'no' }))).toEqual([]);
    });

    it('keeps a closed road that walkers may use', () => {
        expect(parseTrailWays(createExtract({ access: 'no', foot: 'yes' }))).toHaveLength(1);
    });

    it('names the way whose closure it cannot read', () => {
        expect(() => parseTrailWays(createExtract({ 'foot:conditional': 'no @ winter' }))).toThrow(
            /way\/7.*no @ winter/,
        );
    });
});

describe('applyWayTagRows', () => {
    const row = { way_id: '7', key: 'oneway', value: 'no', location: 'way-tags.csv:2' };

    it('overrides a tag', () => {
        const { features } = applyWayTagRows(createExtract({ oneway: 'yes' }), [row]);

        expect(features[0].properties.oneway).toBe('no');
    });

    it('names the line of a row that matches no way', () => {
        expect(() => applyWayTagRows(createExtract({}), [{ ...row, way_id: '8' }])).toThrow(
            'way-tags.csv:2',
        );
    });
});
