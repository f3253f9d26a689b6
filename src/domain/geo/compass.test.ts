import { getGridPosition } from '../../../test/fixtures/hike';
import { computeDisplacement } from './compass';

it.each([
    [100, -20, 'n'],
    [100, 100, 'ne'],
    [-20, 100, 'e'],
    [-100, -100, 'sw'],
])('names %d m north and %d m east "%s"', (northM, eastM, direction) => {
    expect(computeDisplacement(getGridPosition(0), getGridPosition(northM, eastM))).toEqual({
        direction,
        distanceM: expect.closeTo(Math.hypot(northM, eastM)),
    });
});
