import { createNetwork, createSection } from '../../../test/fixtures/network';
import { METERS_PER_DEGREE_LON } from '../geo/geometry';
import { findNearestSection, findSectionsInBounds } from './nearestSection';

const straight = createSection('a', 'b', {
    distanceM: 1200,
    geometry: [
        [49.2, 20, 0],
        [49.202, 20, 0],
        [49.21, 20, 0],
    ],
});
/** Its bounding box contains `POSITION`, but its line passes further off. */
const bent = createSection('c', 'd', {
    geometry: [
        [49.2, 20.0001, 0],
        [49.2, 20.003, 0],
        [49.21, 20.003, 0],
    ],
});
const network = createNetwork([bent, straight]);
const POSITION = { lat: 49.205, lon: 20 + 40 / METERS_PER_DEGREE_LON };

describe('findNearestSection', () => {
    it('returns the nearest line, with the offset scaled to its listed distance', () => {
        expect(findNearestSection(network, POSITION, 500)).toEqual({
            section: straight,
            distanceM: expect.closeTo(40),
            offsetM: expect.closeTo(600),
        });
    });

    it('stops at the end of a section', () => {
        expect(findNearestSection(network, { lat: 49.211, lon: 20 }, 500)?.offsetM).toBe(1200);
    });

    it('finds nothing beyond maxDistanceM', () => {
        expect(findNearestSection(network, POSITION, 39)).toBeUndefined();
    });
});

describe('findSectionsInBounds', () => {
    it('omits a section whose bounding box lies outside', () => {
        const bounds = { south: 49.2, north: 49.21, west: 20.002, east: 20.01 };

        expect(findSectionsInBounds(network, bounds)).toEqual([bent]);
    });
});
