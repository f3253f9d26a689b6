import { createNetwork, createSection } from '../../../test/fixtures/network';
import { getSectionIds, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { findReachablePoints, type ReachabilityOptions } from './reachablePoints';

const network = createNetwork([
    createSection('A', 'B', { timeForwardMin: 60, timeBackwardMin: 40 }),
    createSection('B', 'C', {
        timeForwardMin: 30,
        timeBackwardMin: 20,
        seasonalClosure: WINTER_CLOSURE,
    }),
    createSection('A', 'D', { timeForwardMin: 10, isOneWay: true }),
]);

function findFrom(originPointId: string, overrides: Partial<ReachabilityOptions> = {}) {
    return findReachablePoints(network, originPointId, {
        tripDate: '2027-07-15',
        direction: 'outbound',
        maxTimeMin: Infinity,
        ...overrides,
    });
}

function listTimes(overrides: Partial<ReachabilityOptions>) {
    return [...findFrom('A', overrides)].map(([pointId, { timeMin }]) => `${pointId} ${timeMin}`);
}

describe('findReachablePoints', () => {
    it('lists outbound times, nearest first', () => {
        expect(listTimes({})).toEqual(['A 0', 'D 10', 'B 60', 'C 90']);
    });

    it('lists inbound times over the directions that lead to the origin', () => {
        expect(listTimes({ direction: 'inbound' })).toEqual(['A 0', 'B 40', 'C 60']);
    });

    it('includes a point at exactly maxTimeMin', () => {
        expect(listTimes({ maxTimeMin: 60 })).toEqual(['A 0', 'D 10', 'B 60']);
    });

    it('reaches fewer points at a slow pace', () => {
        expect(listTimes({ maxTimeMin: 65, pacePercent: 150 })).toEqual(['A 0', 'D 15']);
    });

    it('reaches more points at a fast pace', () => {
        expect(listTimes({ maxTimeMin: 65, pacePercent: 70 })).toContain('C 63');
    });

    it('never uses a closed section', () => {
        expect(findFrom('A', { tripDate: '2027-01-08' }).has('C')).toBe(false);
    });

    it.each([
        ['outbound', ['A-B', 'B-C']],
        ['inbound', ['B-C', 'A-B']],
    ] as const)('returns an %s path in walking order', (direction, expectedIds) => {
        expect(getSectionIds(findFrom('A', { direction }).get('C')?.getPath())).toEqual(
            expectedIds,
        );
    });

    it('is empty for an origin that is not on a trail', () => {
        expect(findFrom('offTrail').size).toBe(0);
    });
});
