import { CLIMB_NETWORK } from '../../../test/fixtures/chart';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { sliceTraversal } from '../profile/sliceTraversal';
import { listRoutePoints } from './routePoints';

function listPoints(pointIds: string[]) {
    return listRoutePoints(CLIMB_NETWORK, computeTestRoute(CLIMB_NETWORK, pointIds).steps);
}

describe('listRoutePoints', () => {
    it('gives each point its distance and time from the start', () => {
        expect(listPoints(['valley', 'pass'])).toMatchObject([
            { point: { id: 'valley' }, distanceM: 0, timeMin: 0 },
            { point: { id: 'hut' }, distanceM: 4000, timeMin: 20 },
            { point: { id: 'pass' }, distanceM: 6000, timeMin: 40 },
        ]);
    });

    it('does not name a start in mid-section after the point behind it', () => {
        const [step] = computeTestRoute(CLIMB_NETWORK, ['hut', 'valley']).steps;

        const [start] = listRoutePoints(CLIMB_NETWORK, [sliceTraversal(step, 2000)]);

        expect(start).toMatchObject({ isMidSection: true, point: { name: '', elevationM: 1260 } });
    });

    it('numbers a point only on the visit at which it is a waypoint', () => {
        const points = listPoints(['valley', 'pass', 'hut', 'valley']);

        expect(points.map((point) => point.waypointNumber)).toEqual([1, undefined, 2, 3, 4]);
    });
});
