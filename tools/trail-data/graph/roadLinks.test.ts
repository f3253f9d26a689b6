import {
    buildFixtureNetwork,
    createPlace,
    createWay,
    getPosition,
} from '../../../test/fixtures/trailSources';

const TRAILS = [createWay('0,0 500,2000'), createWay('500,2000 1000,0', { colors: ['blue'] })];
const LINK_ROW = {
    from: getPosition([0, 0]),
    to: getPosition([1000, 0]),
    location: 'road-links.csv:2',
};

function buildSections(roadLines, row = LINK_ROW) {
    return buildFixtureNetwork({
        ways: TRAILS,
        roads: roadLines.map((line) => createWay(line)),
        places: [createPlace('North', 'locality', [500, 2000])],
        roadLinks: [row],
    }).sections;
}

const findLink = (sections) => sections.find(({ markColor }) => markColor === 'none');

describe('addRoadLinks', () => {
    it('joins two trail ends by the shortest road', () => {
        const sections = buildSections(['0,0 500,-600 1000,0', '0,0 0,-100 1000,-100 1000,0']);

        expect(findLink(sections).distanceM).toBeCloseTo(1200, -1);
    });

    it('continues along a road that another road ends just beside', () => {
        const sections = buildSections(['0,0 0,-100 996,-100', '1000,-300 1000,0']);

        expect(findLink(sections).distanceM).toBeCloseTo(1200, -1.5);
    });

    it('does not split a trail that the road shares positions with', () => {
        expect(buildSections(['0,0 500,2000', '100,400 1000,0'])).toHaveLength(3);
    });

    it('fails for a row whose ends no road joins', () => {
        expect(() => buildSections(['0,0 400,0', '600,0 1000,0'])).toThrow(
            'road-links.csv:2: no road path',
        );
    });

    it('fails for a row that ends away from the trails', () => {
        const row = { ...LINK_ROW, to: getPosition([500, 0]) };

        expect(() => buildSections(['0,0 1000,0'], row)).toThrow('road-links.csv:2: no trail');
    });
});
