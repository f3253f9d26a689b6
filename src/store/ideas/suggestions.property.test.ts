import { cross } from 'd3-array';
import * as fc from 'fast-check';

import { startStore } from '../../../test/support/startStore';
import { getDaylightStatus } from '../../domain/calendar/daylightStatus';
import { isStartPoint } from '../../domain/ideas/startPoints';
import { MAX_SUGGESTION_COUNT, suggestHikes } from '../../domain/ideas/suggestHikes';
import { loadBundledNetwork } from '../../domain/network/bundledNetwork';
import { isSectionClosed } from '../../domain/network/closure';
import { isTraversalAllowed } from '../../domain/network/traversal';
import { WINTER_WARNING_ELEVATION_M } from '../../domain/routing/routeWarnings';
import { planningExited } from '../planning/planningSlice';
import { selectPlannedRoute } from '../planning/routeSelectors';
import { settingsChanged } from '../settings/settingsSlice';
import { openIdea } from './openIdea';

const BUDGETS_MIN = [180, 360, 540];
// Both dates are later than the fake clock's, since a past date counts as today.
const JANUARY_DATE = '2028-01-08';
const JULY_DATE = '2028-07-15';

const network = loadBundledNetwork();
let results;

/** Every start, budget and date, each with a random limit and pace. */
async function generateRequests() {
    const startPoints = network.points.filter((point) => isStartPoint(network, point));
    const combinations = cross(startPoints, BUDGETS_MIN, [JANUARY_DATE, JULY_DATE]);
    const preferences = await fc.sample(
        fc.record({
            maxDifficulty: fc.constantFrom(3, undefined, 1, 2, 4),
            pacePercent: fc.constantFrom(100, 70, 90, 110, 150),
        }),
        { seed: 1395, numRuns: combinations.length },
    );
    return combinations.map(([{ id }, maxTimeMin, tripDate], index) => ({
        startPointId: id,
        maxTimeMin,
        tripDate,
        ...preferences[index],
    }));
}

/** Returns the request and waypoints of each suggestion whose route fails `isValid`. */
function listViolations(isValid) {
    return results.flatMap(({ request, ideas }) =>
        ideas
            .filter((idea) => !isValid(idea.route, request, idea))
            .map(({ route }) => ({ request, pointIds: route.pointIds })),
    );
}

function listFailingRequests(isValid) {
    return results.filter((result) => !isValid(result)).map(({ request }) => request);
}

beforeAll(async () => {
    const requests = await generateRequests();
    results = requests.map((request) => ({ request, ideas: suggestHikes(network, request) }));
});

describe('suggestions from every trailhead and hut', () => {
    it('exist for most requests', () => {
        const emptyRequests = listFailingRequests(({ ideas }) => ideas.length > 0);
        expect(emptyRequests.length).toBeLessThan(results.length / 3);
    });

    it.each([
        ['stay within the budget', ({ totals }, { maxTimeMin }) => totals.timeMin <= maxTimeMin],
        [
            'obey the limit',
            ({ totals }, { maxDifficulty = 5 }) => totals.difficulty <= maxDifficulty,
        ],
        ['obey one-way trails', ({ steps }) => steps.every(isTraversalAllowed)],
        [
            'use no closed section',
            ({ steps }, { tripDate }) =>
                !steps.some((step) => isSectionClosed(step.section, tripDate)),
        ],
        [
            'fit the daylight',
            ({ totals }, { tripDate }) =>
                getDaylightStatus(totals.timeMin, tripDate, 0).kind === 'startBy',
        ],
        [
            'return to the start',
            ({ steps }, { startPointId }) =>
                steps[0].fromPointId === startPointId && steps.at(-1).toPointId === startPointId,
        ],
    ])('%s', (_title, isValid) => {
        expect(listViolations(isValid)).toEqual([]);
    });

    it('have up to five different destinations', () => {
        const failingRequests = listFailingRequests(({ ideas }) => {
            const destinationCount = new Set(ideas.map((idea) => idea.destination)).size;
            return destinationCount === ideas.length && destinationCount <= MAX_SUGGESTION_COUNT;
        });
        expect(failingRequests).toEqual([]);
    });

    it('rank low-level walks first in January', () => {
        const isHighLevel = ({ route }) => route.totals.maxElevationM > WINTER_WARNING_ELEVATION_M;
        const failingRequests = listFailingRequests(({ request, ideas }) => {
            const lowLevelCount = ideas.filter((idea) => !isHighLevel(idea)).length;
            return (
                request.tripDate === JULY_DATE || !ideas.slice(0, lowLevelCount).some(isHighLevel)
            );
        });
        expect(failingRequests).toEqual([]);
    });

    it('equal the route that planning mode computes from their points', async () => {
        const { store } = await startStore();
        const serializeRoute = ({ legs, totals }) => JSON.stringify([legs, totals]);
        const violations = listViolations((route, { pacePercent }, idea) => {
            store.dispatch(planningExited());
            store.dispatch(settingsChanged({ pacePercent, goal: 'shortest' }));
            store.dispatch(openIdea(idea));
            return serializeRoute(selectPlannedRoute(store.getState())) === serializeRoute(route);
        });
        expect(violations).toEqual([]);
    });
});
