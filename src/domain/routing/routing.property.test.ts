import { sum } from 'd3-array';
import * as fc from 'fast-check';
import { pre } from 'fast-check';

import { createNetwork, createSection } from '../../../test/fixtures/network';
import { JANUARY_OPTIONS, JULY_OPTIONS, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { DIFFICULTIES, type Section } from '../network/types';
import { computeRoute } from './computeRoute';
import { findReachablePoints } from './reachablePoints';
import { findRouteDetours } from './routeDetours';
import { ROUTE_GOALS, type ComputedRoute, type RoutingOptions } from './types';

const POINT_IDS = [...'ABCDEFGHIJ'];

// Small costs make ties frequent.
const cost = fc.integer({ min: 1, max: 3 });
const isRare = fc.integer({ min: 0, max: 3 }).map((value) => value === 3);
const sectionsArbitrary = fc
    .array(
        fc.record({
            fromPointId: fc.constantFrom(...POINT_IDS),
            toPointId: fc.constantFrom(...POINT_IDS),
            distanceM: cost,
            timeForwardMin: cost,
            timeBackwardMin: cost,
            ascentM: fc.nat(9),
            descentM: fc.nat(9),
            difficulty: fc.constantFrom(...DIFFICULTIES),
            isOneWay: isRare,
            seasonalClosure: isRare.map((isSeasonal) => (isSeasonal ? WINTER_CLOSURE : undefined)),
        }),
        { minLength: 8, maxLength: 24, size: 'max' },
    )
    .map((records) =>
        records.map((record, index) => createSection('', '', { ...record, id: `s${index}` })),
    );

const optionsArbitrary = fc.record({
    goal: fc.constantFrom(...ROUTE_GOALS),
    tripDate: fc.constantFrom(JANUARY_OPTIONS.tripDate, JULY_OPTIONS.tripDate),
    maxDifficulty: fc.constantFrom(undefined, 3 as const, 4 as const),
    avoidedSectionIds: fc.subarray(['s0', 's1', 's2']),
});

/** Bellman-Ford over (cost, ascent) pairs from A to B. It shares no code with the router. */
function runBellmanFord(sections: Section[], goal: string) {
    const labels: Record<string, { cost: number; ascentM: number }> = {
        A: { cost: 0, ascentM: 0 },
    };
    const relaxEdge = (from: string, to: string, edgeCost: number, edgeAscentM: number) => {
        if (!labels[from]) {
            return;
        }
        const label = {
            cost: labels[from].cost + edgeCost,
            ascentM: labels[from].ascentM + edgeAscentM,
        };
        if (
            !labels[to] ||
            (label.cost - labels[to].cost || label.ascentM - labels[to].ascentM) < 0
        ) {
            labels[to] = label;
        }
    };
    for (let iteration = 0; iteration < POINT_IDS.length; iteration++) {
        for (const section of sections) {
            const { fromPointId, toPointId, distanceM } = section;
            const forwardCost = goal === 'quickest' ? section.timeForwardMin : distanceM;
            const backwardCost = goal === 'quickest' ? section.timeBackwardMin : distanceM;
            relaxEdge(fromPointId, toPointId, forwardCost, section.ascentM);
            if (!section.isOneWay) {
                relaxEdge(toPointId, fromPointId, backwardCost, section.descentM);
            }
        }
    }
    return labels.B;
}

function findExpectedLeg(sections: Section[], options: RoutingOptions) {
    const permittedSections = sections.filter(
        ({ id, difficulty }) =>
            difficulty <= (options.maxDifficulty ?? 5) && !options.avoidedSectionIds?.includes(id),
    );
    const openSections = permittedSections.filter(
        (section) => !section.seasonalClosure || options.tripDate === JULY_OPTIONS.tripDate,
    );
    const openLabel = runBellmanFord(openSections, options.goal);
    const label = openLabel ?? runBellmanFord(permittedSections, options.goal);
    return label && { ...label, isClosed: !openLabel };
}

function findRoute(sections: Section[], options: RoutingOptions) {
    const result = computeRoute(createNetwork(sections), ['A', 'B'], options);
    return result.status === 'found' ? result.route : undefined;
}

function getRouteCost({ totals }: ComputedRoute, { goal }: RoutingOptions) {
    return goal === 'quickest' ? totals.timeMin : totals.distanceM;
}

async function assertProperty(check: (sections: Section[], options: RoutingOptions) => void) {
    await fc.assert(fc.property(sectionsArbitrary, optionsArbitrary, check), {
        seed: 2499,
        numRuns: 600,
    });
}

describe('routing on random networks with parallel, one-way and closed sections', () => {
    it('equals Bellman-Ford in cost, ascent and use of closed sections', async () => {
        await assertProperty((sections, options) => {
            const route = findRoute(sections, options);
            const actual = route && {
                cost: getRouteCost(route, options),
                ascentM: route.totals.ascentM,
                isClosed: route.steps.some((step) => step.isClosed),
            };
            expect(actual).toEqual(findExpectedLeg(sections, options));
        });
    });

    it('returns contiguous steps from the start to the destination', async () => {
        await assertProperty((sections, options) => {
            const steps = findRoute(sections, options)?.steps;
            pre(steps !== undefined);
            expect([...steps.map((step) => step.fromPointId), 'B']).toEqual([
                'A',
                ...steps.map((step) => step.toPointId),
            ]);
        });
    });

    it('never makes the shortest route longer than the quickest', async () => {
        await assertProperty((sections, options) => {
            const quickest = findRoute(sections, { ...options, goal: 'quickest' });
            pre(quickest !== undefined);
            const shortest = findRoute(sections, { ...options, goal: 'shortest' });
            expect(shortest?.totals.distanceM).toBeLessThanOrEqual(quickest.totals.distanceM);
        });
    });

    it('attributes all the added cost of an open route to detours', async () => {
        await assertProperty((sections, options) => {
            const route = findRoute(sections, options);
            pre(route !== undefined && route.steps.every((step) => !step.isClosed));
            const twoWaySections = sections.map((section) => ({ ...section, isOneWay: false }));
            const detours = findRouteDetours(createNetwork(sections), route, options);
            const addedCost = sum(detours, (detour) =>
                options.goal === 'quickest' ? detour.addedTimeMin : detour.addedDistanceM,
            );
            expect(runBellmanFord(twoWaySections, options.goal).cost + addedCost).toBe(
                getRouteCost(route, options),
            );
        });
    });

    it('finds a route once the blocking constraints are lifted', async () => {
        await assertProperty((sections, { goal, tripDate }) => {
            const options: RoutingOptions = {
                goal,
                tripDate,
                maxDifficulty: 1,
                avoidedSectionIds: ['s0', 's1', 's2'],
            };
            const result = computeRoute(createNetwork(sections), ['A', 'B'], options);
            pre(result.status === 'failed' && runBellmanFord(sections, goal) !== undefined);
            const { blockingConstraints, requiredDifficulty } = result.failure;
            const liftedOptions = {
                ...options,
                maxDifficulty: requiredDifficulty ?? options.maxDifficulty,
                avoidedSectionIds: blockingConstraints.includes('avoidedSections')
                    ? []
                    : options.avoidedSectionIds,
            };
            expect(findRoute(sections, liftedOptions)).toBeDefined();
        });
    });

    it.each([
        ['outbound', 'A', 'B'],
        ['inbound', 'B', 'A'],
    ] as const)(
        'gives the quickest open time to %s queries',
        async (direction, originId, pointId) => {
            await assertProperty((sections, options) => {
                const expectedLeg = findExpectedLeg(sections, { ...options, goal: 'quickest' });
                const reachablePoints = findReachablePoints(createNetwork(sections), originId, {
                    ...options,
                    direction,
                    maxTimeMin: Infinity,
                });
                expect(reachablePoints.get(pointId)?.timeMin).toBe(
                    expectedLeg?.isClosed ? undefined : expectedLeg?.cost,
                );
            });
        },
    );
});
