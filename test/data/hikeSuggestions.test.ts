import { listViaPoints } from '../../src/domain/ideas/highlights';
import { isStartPoint, POPULAR_START_POINT_IDS } from '../../src/domain/ideas/startPoints';
import { suggestHikes } from '../../src/domain/ideas/suggestHikes';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getPoint } from '../../src/domain/network/lookup';
import { computeTestRoute, JANUARY_OPTIONS, JULY_OPTIONS } from '../fixtures/routing';

const network = loadBundledNetwork();
const TRIP_DATES = { July: JULY_OPTIONS.tripDate, January: JANUARY_OPTIONS.tripDate };

function listDestinationIds(startPointId, hours, month) {
    const ideas = suggestHikes(network, {
        startPointId,
        maxTimeMin: 60 * hours,
        maxDifficulty: 3,
        tripDate: TRIP_DATES[month],
        pacePercent: 100,
    });
    return ideas.map((idea) => idea.destination.id);
}

describe('suggestions on the bundled network', () => {
    it.each([
        ['palenica-bialczanska', 6, 'July', 'morskie-oko'],
        ['palenica-bialczanska', 6, 'January', 'morskie-oko'],
        ['palenica-bialczanska', 9, 'July', 'szpiglasowy-wierch'],
        ['kuznice', 3, 'July', 'nosal'],
        ['kuznice', 6, 'July', 'kasprowy-wierch'],
        ['kiry', 6, 'July', 'schronisko-na-hali-ornak'],
        ['kiry', 9, 'July', 'malolaczniak'],
        ['strbske-pleso', 3, 'July', 'popradske-pleso'],
        ['strbske-pleso', 9, 'July', 'koprovsky-stit'],
        ['stary-smokovec', 6, 'January', 'zamkovskeho-chata'],
        ['stary-smokovec', 9, 'July', 'teryho-chata'],
        ['chata-zverovka', 6, 'July', 'velke-rohacske-pleso'],
        ['chata-zverovka', 9, 'July', 'wolowiec'],
    ])('from %s for %i hours in %s include %s', (startPointId, hours, month, expectedId) => {
        expect(listDestinationIds(startPointId, hours, month)).toContain(expectedId);
    });

    it.each([
        ['kiry', 6, 'January', 'gubalowka'],
        ['kiry', 6, 'July', 'piec'],
        ['kiry', 9, 'January', 'malolaczniak'],
        ['strbske-pleso', 6, 'January', 'predne-solisko'],
    ])('from %s for %i hours in %s exclude %s', (startPointId, hours, month, excludedId) => {
        const { id } = getPoint(network, excludedId);
        expect(listDestinationIds(startPointId, hours, month)).not.toContain(id);
    });

    it.each(POPULAR_START_POINT_IDS)('can start at the popular start %s', (pointId) => {
        expect(isStartPoint(network, getPoint(network, pointId))).toBe(true);
    });

    it('name the well-known points on the way in walking order', () => {
        const { steps } = computeTestRoute(network, ['kiry', 'ciemniak', 'malolaczniak']);
        const viaPoints = listViaPoints(network, steps, getPoint(network, 'malolaczniak'));
        expect(viaPoints.map((point) => point.id)).toEqual(['ciemniak', 'krzesanica']);
    });
});
