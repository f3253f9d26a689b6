import { range } from 'd3-array';

import { shiftPosition } from '../../dev/location/shiftPosition';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getRoutePosition } from '../../src/domain/profile/routePosition';
import { createRandom } from '../../tools/bench/random';
import { labelTrack } from '../../tools/replay-track/labelTrack';
import { replaySparseTrack, replayTrack } from '../../tools/replay-track/replayTrack';
import { createFix } from '../fixtures/hike';
import { computeTestRoute } from '../fixtures/routing';

const MAX_ERROR_M = 8;
const SUMMIT_REST_MIN = 25;

const network = loadBundledNetwork();

function generateTrack({ steps, totals }, paceFactor) {
    const random = createRandom(20_270_715);
    const drawErrorM = () => (2 * random() - 1) * MAX_ERROR_M;
    const createNoisyFix = (position, restMin) =>
        createFix(
            shiftPosition(position, drawErrorM(), drawErrorM()),
            position.timeMin * paceFactor + restMin,
        );
    const summitM = steps.find((step) => step.legIndex === 1).startDistanceM;
    return [
        ...range(0, summitM, 15).map((distanceM) =>
            createNoisyFix(getRoutePosition(steps, distanceM), 0),
        ),
        ...range(SUMMIT_REST_MIN).map((restMin) =>
            createNoisyFix(getRoutePosition(steps, summitM), restMin),
        ),
        ...range(summitM, totals.distanceM, 15).map((distanceM) =>
            createNoisyFix(getRoutePosition(steps, distanceM), SUMMIT_REST_MIN),
        ),
    ];
}

describe.each([
    ['palenica-bialczanska', 'rysy', 1],
    ['hrebienok', 'teryho-chata', 0.8],
    ['strbske-pleso', 'krivan', 1.2],
])(
    'a generated walk from %s to %s and back, at %d times the listed time',
    (startId, summitId, paceFactor) => {
        const route = computeTestRoute(network, [startId, summitId, startId]);
        const track = labelTrack(network, route, generateTrack(route, paceFactor));

        it('has 99% of its fixes matched to the right leg', () => {
            const { correctLegCount, fixCount } = replayTrack(route, track);

            expect(correctLegCount / fixCount).toBeGreaterThanOrEqual(0.99);
        });

        it('has 95% matched to the right leg with one fix every 30 minutes', () => {
            const { correctLegCount, fixCount } = replaySparseTrack(route, track, 30);

            expect(correctLegCount / fixCount).toBeGreaterThanOrEqual(0.95);
        });

        it('is never off route', () => {
            expect(replayTrack(route, track)).toMatchObject({
                fixCount: track.length,
                offRouteCount: 0,
            });
        });
    },
);
