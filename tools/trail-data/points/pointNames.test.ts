import { createPoint } from '../../../test/fixtures/network';
import { border, BORDER_NORTH_M, getPosition } from '../../../test/fixtures/trailSources';
import { applyPointSearchRows, resolveNames } from './pointNames';

const BORDER_POSITION = getPosition([0, BORDER_NORTH_M - 5]);

describe('resolveNames', () => {
    it.each([
        [BORDER_NORTH_M + 200, 'PL'],
        [BORDER_NORTH_M - 200, 'SK'],
    ])('puts a point %d m north in %s', (northM, country) => {
        expect(
            resolveNames({ names: ['Kopa'], altNames: [] }, getPosition([0, northM]), border),
        ).toEqual({ name: 'Kopa', altNames: [], country });
    });

    it.each([
        ['Volovec', 'Wołowiec'],
        ['Wołowiec', 'Volovec'],
    ])('detects the language of each part of "%s / %s"', (...names) => {
        expect(resolveNames({ names, altNames: [] }, BORDER_POSITION, border)).toEqual({
            name: 'Wołowiec',
            nameSk: 'Volovec',
            altNames: [],
            country: 'PL',
            isOnBorder: true,
        });
    });

    it('makes a border point Slovak when its row has the Slovak name', () => {
        const place = { names: ['Gładka Przełęcz', 'Hladké sedlo'], altNames: [] };

        expect(resolveNames(place, BORDER_POSITION, border, 'Hladké sedlo')).toMatchObject({
            name: 'Hladké sedlo',
            namePl: 'Gładka Przełęcz',
            country: 'SK',
        });
    });

    it('keeps the mapped name searchable when a row shortens it', () => {
        const place = { names: ['Wielki Giewont'], namePl: 'Wielki Giewont', altNames: [] };

        expect(resolveNames(place, getPosition([0, 5000]), border, 'Giewont')).toEqual({
            name: 'Giewont',
            altNames: ['Wielki Giewont'],
            country: 'PL',
        });
    });
});

describe('applyPointSearchRows', () => {
    it('changes only what the row fills in', () => {
        const hut = createPoint('hut', { namePl: 'Schronisko', altNames: ['Hütte'] });

        expect(
            applyPointSearchRows(
                [hut],
                [{ point_id: 'hut', importance: 92, alt_names: ['Terinka', 'Hütte'] }],
            ),
        ).toEqual([{ ...hut, importanceScore: 92, altNames: ['Terinka', 'Hütte'] }]);
    });
});
