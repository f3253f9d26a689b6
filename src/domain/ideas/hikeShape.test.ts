import { createNetwork, createSection } from '../../../test/fixtures/network';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { getHikeShape } from './hikeShape';

const network = createNetwork([
    createSection('town', 'start', { distanceM: 5000 }),
    createSection('start', 'fork'),
    createSection('fork', 'peak'),
    createSection('peak', 'lake'),
    createSection('lake', 'fork'),
]);

describe('getHikeShape', () => {
    it.each([
        ['start peak', 'pointToPoint'],
        ['start peak start', 'outAndBack'],
        ['start peak lake start', 'loop'],
        ['town peak lake town', 'outAndBack'],
    ])('classifies "%s" as %s', (waypoints, expected) => {
        expect(getHikeShape(computeTestRoute(network, waypoints.split(' ')).steps)).toBe(expected);
    });
});
