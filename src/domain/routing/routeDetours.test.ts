import { createNetwork, createSection } from '../../../test/fixtures/network';
import { computeTestRoute, JANUARY_OPTIONS, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import type { Section } from '../network/types';
import { findRouteDetours } from './routeDetours';
import type { RoutingOptions } from './types';

const direct = createSection('A', 'B', { id: 'direct' });
const closed = { ...direct, seasonalClosure: WINTER_CLOSURE };
const chained = createSection('A', 'B', { id: 'chained', difficulty: 4, timeForwardMin: 30 });
const bypass = createSection('A', 'B', {
    id: 'bypass',
    distanceM: 4000,
    timeForwardMin: 80,
    timeBackwardMin: 70,
});

function findDetours(
    sections: Section[],
    overrides: Partial<RoutingOptions> = {},
    pointIds = ['A', 'B'],
) {
    const network = createNetwork(sections);
    const options = { ...JANUARY_OPTIONS, ...overrides };
    return findRouteDetours(network, computeTestRoute(network, pointIds, options), options);
}

describe('findRouteDetours', () => {
    it('reports a closure with its sections, added time and added distance', () => {
        expect(findDetours([closed, bypass])).toEqual([
            { cause: 'closure', sections: [closed], addedTimeMin: 60, addedDistanceM: 3000 },
        ]);
    });

    it('reports a one-way section', () => {
        const oneWay = createSection('B', 'A', { isOneWay: true });
        expect(findDetours([oneWay, bypass])).toMatchObject([
            { cause: 'oneWay', sections: [oneWay] },
        ]);
    });

    it('reports the difficulty limit', () => {
        expect(findDetours([chained, bypass], { maxDifficulty: 3 })).toMatchObject([
            { cause: 'maxDifficulty', sections: [chained] },
        ]);
    });

    it('reports an avoided section', () => {
        expect(findDetours([direct, bypass], { avoidedSectionIds: ['direct'] })).toMatchObject([
            { cause: 'avoidedSections', sections: [direct] },
        ]);
    });

    it('reports nothing for options that leave the route unchanged', () => {
        expect(
            findDetours([direct, chained, bypass], {
                maxDifficulty: 3,
                avoidedSectionIds: ['bypass'],
            }),
        ).toEqual([]);
    });

    it('reports nothing for an unavoidable closure', () => {
        expect(findDetours([closed])).toEqual([]);
    });

    it('divides the added time between several causes', () => {
        expect(findDetours([closed, chained, bypass], { maxDifficulty: 3 })).toMatchObject([
            { cause: 'closure', addedTimeMin: 10 },
            { cause: 'maxDifficulty', addedTimeMin: 50 },
        ]);
    });

    it('reports only the option when it forces the route onto a closed section', () => {
        expect(findDetours([closed, chained], { maxDifficulty: 3 })).toMatchObject([
            { cause: 'maxDifficulty', addedTimeMin: -10 },
        ]);
    });

    it('merges the detours of several legs', () => {
        expect(findDetours([closed, bypass], {}, ['A', 'B', 'A'])).toMatchObject([
            { sections: [closed], addedTimeMin: 110 },
        ]);
    });

    it('applies the pace to the added time', () => {
        expect(findDetours([closed, bypass], { pacePercent: 150 })[0].addedTimeMin).toBe(90);
    });
});
