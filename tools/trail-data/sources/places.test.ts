import { getPosition } from '../../../test/fixtures/trailSources';
import { parsePlaces } from './places';

function parseTagSets(...tagSets) {
    const features = tagSets.map(({ eastM = 0, ...properties }) => {
        const { lat, lon } = getPosition([eastM, 0]);
        return { properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
    });
    return parsePlaces({ features }, { features: [] });
}

describe('parsePlaces', () => {
    it('splits a bilingual name', () => {
        const [place] = parseTagSets({ natural: 'peak', name: 'Volovec / Wołowiec' });

        expect(place.names).toEqual(['Volovec', 'Wołowiec']);
    });

    it('capitalises a name', () => {
        expect(parseTagSets({ natural: 'saddle', name: 'sedlo Váha' })[0].names).toEqual([
            'Sedlo Váha',
        ]);
    });

    it('collects alternative and foreign names', () => {
        const [place] = parseTagSets({
            natural: 'peak',
            name: 'A',
            alt_name: 'B; C',
            'name:de': 'D',
        });

        expect(place.altNames).toEqual(['B', 'C', 'D']);
    });

    it.each([
        ['a spot height', { natural: 'peak', name: '2174' }],
        ['an ice climb', { waterway: 'waterfall', name: 'Lomnický ľad' }],
        ['a cave', { natural: 'cave_entrance', name: 'Jaskinia Zimna' }],
    ])('omits %s', (_, tags) => {
        expect(parseTagSets(tags)).toEqual([]);
    });

    it('keeps the highest of neighbouring summits with one name', () => {
        const places = parseTagSets(
            { natural: 'peak', name: 'Tri kopy', ele: '2129' },
            { natural: 'peak', name: 'Tri kopy', ele: '2136', eastM: 150 },
        );

        expect(places).toMatchObject([{ elevationM: 2136 }]);
    });

    it('keeps distant summits with one name apart', () => {
        const tags = { natural: 'peak', name: 'Kopa' };

        expect(parseTagSets(tags, { ...tags, eastM: 3000 })).toHaveLength(2);
    });
});
