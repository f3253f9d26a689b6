import { createKilometerSection } from '../../../test/fixtures/hike';
import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import { JANUARY_OPTIONS, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { POSITION_WAYPOINT_ID } from './hikePath';
import { findRouteChoices } from './routeChoices';
import { findRouteFromPosition } from './routeFromPosition';

const NEAREST_HUT = { type: 'nearest', pointType: 'hut' };
const CHAINS = { hasChains: true, difficulty: 4 };

function createDestination(...pointIds) {
    return { type: 'waypoints', pointIds };
}

/** The hiker is on a-b, a side of the ring a, b, nearHut, farHut. `overrides` are by section id. */
function createArguments(offsetM, destination, overrides = {}, options = {}) {
    const sections = [
        createKilometerSection('a', 'b', 0),
        createSection('b', 'nearHut'),
        createSection('nearHut', 'farHut', { timeForwardMin: 500, timeBackwardMin: 500 }),
        createSection('a', 'farHut', { timeForwardMin: 90, timeBackwardMin: 90 }),
    ].map((section) => ({ ...section, ...overrides[section.id] }));
    const huts = ['nearHut', 'farHut'].map((id) => createPoint(id, { type: 'hut' }));
    const position = { section: sections[0], offsetM };
    return [
        createNetwork(sections, huts),
        position,
        destination,
        { ...JANUARY_OPTIONS, ...options },
    ];
}

function findRoute(...parameters) {
    return findRouteFromPosition(...createArguments(...parameters));
}

function findHutChoices(overrides, options) {
    return findRouteChoices(...createArguments(500, NEAREST_HUT, overrides, options));
}

function listVisitedIds({ route }) {
    return route.steps.map((step) => step.toPointId);
}

describe('findRouteFromPosition', () => {
    it('counts the rest of the current section', () => {
        expect(findRoute(250, createDestination('nearHut')).route.totals).toMatchObject({
            distanceM: 1750,
            timeMin: 35,
        });
    });

    it('turns back when that is quicker', () => {
        expect(findRoute(250, createDestination('a')).route.totals.distanceM).toBe(250);
    });

    it('starts at the position, not at a point', () => {
        expect(findRoute(250, createDestination('b', 'a')).route.pointIds).toEqual([
            POSITION_WAYPOINT_ID,
            'b',
            'a',
        ]);
    });

    it('does not turn back on a one-way section', () => {
        const result = findRoute(250, createDestination('a'), { 'a-b': { isOneWay: true } });

        expect(listVisitedIds(result)).toEqual(['b', 'nearHut', 'farHut', 'a']);
    });

    it('does not force a hiker at a junction onto its one-way section', () => {
        const result = findRoute(10, createDestination('farHut'), { 'a-b': { isOneWay: true } });

        expect(listVisitedIds(result)).toEqual(['farHut']);
    });

    it('prefers an open way to a quicker closed one', () => {
        const result = findRoute(500, NEAREST_HUT, {
            'b-nearHut': { seasonalClosure: WINTER_CLOSURE },
        });

        expect(listVisitedIds(result)).toEqual(['a', 'farHut']);
    });

    it('takes the quickest way from a section that is itself closed', () => {
        const closure = { seasonalClosure: WINTER_CLOSURE };

        expect(
            listVisitedIds(findRoute(500, NEAREST_HUT, { 'a-b': closure, 'b-nearHut': closure })),
        ).toEqual(['b', 'nearHut']);
    });

    it('does not lead to a hut all of whose trails are closed', () => {
        const closure = { seasonalClosure: WINTER_CLOSURE };
        const overrides = { 'a-b': closure, 'b-nearHut': closure, 'nearHut-farHut': closure };

        expect(listVisitedIds(findRoute(500, NEAREST_HUT, overrides))).toEqual(['a', 'farHut']);
    });

    it('reports a destination at the position', () => {
        expect(findRoute(990, createDestination('b')).status).toBe('alreadyThere');
    });

    it('reports a destination that no trail reaches', () => {
        expect(findRoute(500, createDestination('lake')).status).toBe('noPath');
    });
});

describe('findRouteChoices', () => {
    it('offers no alternative to a way without chains', () => {
        expect(findHutChoices({}).easier).toBeUndefined();
    });

    it('offers an easier way beside a chained one', () => {
        const { best, easier } = findHutChoices({ 'b-nearHut': CHAINS });

        expect([best, easier].map(listVisitedIds)).toEqual([
            ['b', 'nearHut'],
            ['a', 'farHut'],
        ]);
    });

    it('offers fewer chains to a hiker who is already on them', () => {
        expect(
            listVisitedIds(findHutChoices({ 'a-b': CHAINS, 'b-nearHut': CHAINS }).easier),
        ).toEqual(['a', 'farHut']);
    });

    it('offers a lower grade when every way has chains', () => {
        const { easier } = findHutChoices({
            'a-farHut': CHAINS,
            'b-nearHut': { ...CHAINS, difficulty: 5 },
        });

        expect(easier.route.totals.difficulty).toBe(4);
    });

    it('omits an easier way that adds more than four hours', () => {
        expect(
            findHutChoices({ 'b-nearHut': CHAINS, 'a-farHut': { timeForwardMin: 300 } }).easier,
        ).toBeUndefined();
    });

    it.each([
        ['closure', { 'b-nearHut': { seasonalClosure: WINTER_CLOSURE } }],
        ['oneWay', { 'b-nearHut': { fromPointId: 'nearHut', toPointId: 'b', isOneWay: true } }],
    ])('reports the time that a %s rule adds', (cause, overrides) => {
        expect(findHutChoices(overrides).detour).toEqual({ cause, addedTimeMin: 70 });
    });

    it('says when it has to exceed the difficulty limit', () => {
        const choices = findHutChoices(
            { 'a-farHut': CHAINS, 'b-nearHut': CHAINS },
            { maxDifficulty: 2 },
        );

        expect(choices).toMatchObject({ status: 'found', areConstraintsIgnored: true });
    });
});
