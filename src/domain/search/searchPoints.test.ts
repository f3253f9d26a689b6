import { range } from 'd3-array';

import { createNetwork, createPoint } from '../../../test/fixtures/network';
import { POINT_TYPES, type Point } from '../network/types';
import type { SearchMode } from './searchMode';
import { searchPoints } from './searchPoints';

function searchNames(points: Point[], query: string, searchMode: SearchMode = 'all') {
    return searchPoints(createNetwork([], points), query, searchMode).map(
        (result) => result.matchedName,
    );
}

describe('searchPoints', () => {
    it.each([
        ['przelecz', 'Przełęcz'],
        ['lomnica', 'Łomnica'],
        ['ladovy', 'Ľadový'],
        ['koprovsky', 'Kôprovský'],
        ['weisse', 'Weiße'],
        ['RYSY', 'Rysy'],
        ['Świnica', 'Svinica Swinica'],
        ['S\u0301winica', 'Świnica'],
    ])('folds case and diacritics: %s finds %s', (query, name) => {
        expect(searchNames([createPoint('Other'), createPoint(name)], query)).toEqual([name]);
    });

    it('applies isCandidate before the result limit', () => {
        const hut = createPoint('Chata pod Rysmi', { type: 'hut' });
        const points = [...range(40).map((index) => createPoint(`Rys ${index}`)), hut];
        const isHut = (point: Point) => point.type === 'hut';
        expect(searchPoints(createNetwork([], points), 'rys', 'all', isHut)).toMatchObject([
            { point: hut },
        ]);
    });

    it('matches words in any order', () => {
        expect(searchNames([createPoint('Morskie Oko')], 'oko mors')).toEqual(['Morskie Oko']);
    });

    it('requires all words in the same name', () => {
        expect(
            searchNames([createPoint('Prielom', { altNames: ['Rohatka'] })], 'prielom rohatka'),
        ).toEqual([]);
    });

    it('ignores punctuation and extra whitespace', () => {
        expect(
            searchNames([createPoint('"Murowaniec" (PTTK)')], ' murowaniec,\n pttk '),
        ).toHaveLength(1);
    });

    it.each(['', '  ', '.*', '🏔', 'x'.repeat(10_000)])(
        'finds nothing for non-name query %#',
        (query) => {
            expect(searchNames([createPoint('Rysy')], query)).toEqual([]);
        },
    );

    it('orders exact, prefix, word prefix and substring matches before importance', () => {
        const names = ['Kopa', 'Kopa Magury', 'Mała Kopa', 'Zakopane'];
        const points = names.map((name, index) => createPoint(name, { importanceScore: index }));
        expect(searchNames(points, 'kopa')).toEqual(names);
    });

    it('orders equal matches by descending importance', () => {
        const points = [createPoint('Rysia skala'), createPoint('Rysy', { importanceScore: 100 })];
        expect(searchNames(points, 'rys')).toEqual(['Rysy', 'Rysia skala']);
    });

    it('ranks a point by its best matching name', () => {
        const points = [
            createPoint('Giewontowa Turnia', { importanceScore: 50 }),
            createPoint('Wielki Giewont', { altNames: ['Giewont'] }),
        ];
        expect(searchNames(points, 'giewont')).toEqual(['Giewont', 'Giewontowa Turnia']);
    });

    it.each([
        ['prielom', 'Prielom'],
        ['rohatka', 'Rohatka'],
        ['sedlo', 'Sedlo Prielom'],
        ['kerb', 'Kerbchen'],
        ['r', 'Rohatka'],
    ])('lists a point with several names once for %s', (query, expectedName) => {
        const pass = createPoint('Prielom', {
            namePl: 'Rohatka',
            nameSk: 'Sedlo Prielom',
            altNames: ['Kerbchen', 'Rohatka'],
        });
        expect(searchNames([pass], query)).toEqual([expectedName]);
    });

    it('lists every point that has the same name', () => {
        const points = ['first', 'second'].map((id) => createPoint(id, { name: 'Kopa' }));
        expect(searchNames(points, 'kopa')).toEqual(['Kopa', 'Kopa']);
    });

    it('returns the 30 best matches', () => {
        const points = range(50).map((index) =>
            createPoint(`Staw ${index}`, { importanceScore: index }),
        );
        expect(searchNames(points, 'staw')).toEqual(
            range(49, 19, -1).map((index) => `Staw ${index}`),
        );
    });

    it.each([
        ['all', POINT_TYPES],
        ['peaks', ['peak']],
        ['passes', ['pass']],
        ['lakesAndSights', ['lake', 'sight']],
        ['junctions', ['junction']],
    ] as const)('limits mode %s to %j', (searchMode, expectedTypes) => {
        const points = POINT_TYPES.map((type) => createPoint(`Tatra ${type}`, { type }));
        expect(searchNames(points, 'tatra', searchMode)).toEqual(
            expectedTypes.map((type) => `Tatra ${type}`),
        );
    });
});
