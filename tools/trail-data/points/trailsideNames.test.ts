import { searchPoints } from '../../../src/domain/search/searchPoints';
import {
    buildFixtureNetwork,
    createPlace,
    createWay,
    getPosition,
} from '../../../test/fixtures/trailSources';

function searchIds(query, places, ways = [createWay('0,0 1000,0')]) {
    const network = buildFixtureNetwork({ ways, places });
    return searchPoints(network, query, 'all').map(({ point }) => point.id);
}

describe('addTrailsideNames', () => {
    it('makes a crag on a section a search term of the nearer end', () => {
        expect(searchIds('Crag', [createPlace('Crag', 'peak', [700, 5])])).toEqual(['east']);
    });

    it('adds the translated name', () => {
        const crag = createPlace('Crag', 'peak', [300, 5], { namePl: 'Turnia' });

        expect(searchIds('Turnia', [crag])).toEqual(['west']);
    });

    it('measures the distance to a lake from its shore', () => {
        const pond = createPlace('Pond', 'lake', [300, 90], { outline: [getPosition([300, 10])] });

        expect(searchIds('Pond', [pond])).toEqual(['west']);
    });

    it('ignores a nearer point that is not an end of the section', () => {
        const ways = [createWay('0,0 1000,0'), createWay('0,0 700,150', { colors: ['blue'] })];
        const places = [
            createPlace('Crag', 'peak', [700, 5]),
            createPlace('North', 'locality', [700, 150]),
        ];

        expect(searchIds('Crag', places, ways)).toEqual(['east']);
    });
});
