import { max } from 'd3-array';
import * as fc from 'fast-check';

import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { isTrailPoint, isTraversalAllowed } from '../../src/domain/network/traversal';
import { sampleElevationProfile } from '../../src/domain/profile/elevationProfile';
import { computeRoute } from '../../src/domain/routing/computeRoute';
import { findRouteDetours } from '../../src/domain/routing/routeDetours';
import { computeTestRoute, JANUARY_OPTIONS, JULY_OPTIONS } from '../fixtures/routing';

const network = loadBundledNetwork();
const trailPointIds = network.points.map(({ id }) => id).filter((id) => isTrailPoint(network, id));

async function assertForRandomLegs(check: (pointIds: string[]) => void) {
    const legArbitrary = fc
        .shuffledSubarray(trailPointIds, { minLength: 2, maxLength: 2 })
        .filter((pointIds) => computeRoute(network, pointIds, JULY_OPTIONS).status === 'found');
    await fc.assert(fc.property(legArbitrary, check), { seed: 2499, numRuns: 200 });
}

describe('routing on the bundled network', () => {
    it.each([JANUARY_OPTIONS.tripDate, JULY_OPTIONS.tripDate])(
        'never makes the shortest route longer than the quickest on %s',
        async (tripDate) => {
            await assertForRandomLegs((pointIds) => {
                const quickest = computeTestRoute(network, pointIds, { tripDate });
                const shortest = computeTestRoute(network, pointIds, {
                    tripDate,
                    goal: 'shortest',
                });
                expect(shortest.totals.distanceM).toBeLessThanOrEqual(quickest.totals.distanceM);
            });
        },
    );

    it('gives each profile the distance and highest point of its route', async () => {
        await assertForRandomLegs((pointIds) => {
            const { steps, totals } = computeTestRoute(network, pointIds);
            const samples = sampleElevationProfile(steps);
            expect(samples.at(-1)?.distanceM).toBe(totals.distanceM);
            expect(max(samples, (sample) => sample.elevationM)).toBe(totals.maxElevationM);
        });
    });

    it.each([
        ['palenica-bialczanska', false],
        ['strbske-pleso', true],
    ])('from %s to Rysy in January, uses a closed section: %s', (startPointId, expected) => {
        const { steps } = computeTestRoute(network, [startPointId, 'rysy'], JANUARY_OPTIONS);
        expect(steps.some((step) => step.isClosed)).toBe(expected);
    });

    it('takes a legal detour from Świnica to Zawrat and gives its cause', () => {
        const route = computeTestRoute(network, ['swinica', 'zawrat']);
        expect(route.steps.every(isTraversalAllowed)).toBe(true);
        expect(findRouteDetours(network, route, JULY_OPTIONS)).toMatchObject([{ cause: 'oneWay' }]);
    });
});
