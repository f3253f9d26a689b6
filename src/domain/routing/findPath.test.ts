import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import {
    getSectionIds,
    JANUARY_OPTIONS,
    JULY_OPTIONS,
    WINTER_CLOSURE,
} from '../../../test/fixtures/routing';
import type { Section } from '../network/types';
import { findPath, findPathToNearest } from './findPath';
import { ROUTE_GOALS, type RoutingOptions } from './types';

function findSectionIds(sections: Section[], overrides: Partial<RoutingOptions> = {}) {
    return getSectionIds(
        findPath(createNetwork(sections), 'A', 'B', { ...JULY_OPTIONS, ...overrides }),
    );
}

describe('findPath', () => {
    const steep = createSection('A', 'B', { id: 'steep', distanceM: 1000, timeForwardMin: 60 });
    const road = createSection('A', 'B', { id: 'road', distanceM: 3000, timeForwardMin: 40 });

    it('minimises time for the quickest goal', () => {
        expect(findSectionIds([steep, road], { goal: 'quickest' })).toEqual(['road']);
    });

    it('minimises distance for the shortest goal', () => {
        expect(findSectionIds([steep, road], { goal: 'shortest' })).toEqual(['steep']);
    });

    it('uses the time of the walking direction', () => {
        const reversed = createSection('B', 'A', { timeForwardMin: 90, timeBackwardMin: 30 });
        expect(findSectionIds([road, reversed])).toEqual(['B-A']);
    });

    it.each(ROUTE_GOALS)('breaks a %s tie by the ascent of the whole path', (goal) => {
        const sections = [
            createSection('A', 'ridge', { ascentM: 300 }),
            createSection('ridge', 'B', { descentM: 200 }),
            createSection('A', 'valley'),
            createSection('B', 'valley', { descentM: 100 }),
        ];
        expect(findSectionIds(sections, { goal })).toEqual(['A-valley', 'B-valley']);
    });

    it('breaks a tie of cost and ascent by section order', () => {
        expect(findSectionIds([road, { ...road, id: 'copy' }])).toEqual(['road']);
    });

    it('walks a one-way section forward', () => {
        expect(findSectionIds([createSection('A', 'B', { isOneWay: true })])).toEqual(['A-B']);
    });

    it('never walks a one-way section backward', () => {
        expect(findSectionIds([createSection('B', 'A', { isOneWay: true })])).toBeUndefined();
    });

    it('avoids a closed section when an open path exists', () => {
        const closedRoad = { ...road, seasonalClosure: WINTER_CLOSURE };
        expect(findSectionIds([steep, closedRoad], JANUARY_OPTIONS)).toEqual(['steep']);
    });

    it('uses a seasonal section when the trip date is outside its closure', () => {
        const closedRoad = { ...road, seasonalClosure: WINTER_CLOSURE };
        expect(findSectionIds([steep, closedRoad], JULY_OPTIONS)).toEqual(['road']);
    });

    it('ignores every closure when one is unavoidable', () => {
        const sections = [
            createSection('A', 'hut', { id: 'closed', seasonalClosure: WINTER_CLOSURE }),
            createSection('A', 'hut', { id: 'open', timeForwardMin: 900 }),
            createSection('hut', 'B', { seasonalClosure: WINTER_CLOSURE }),
        ];
        expect(findSectionIds(sections, JANUARY_OPTIONS)).toEqual(['closed', 'hut-B']);
    });

    it('excludes only the sections above maxDifficulty', () => {
        const sections: Section[] = [
            { ...road, difficulty: 4 },
            { ...steep, difficulty: 3 },
        ];
        expect(findSectionIds(sections, { maxDifficulty: 3 })).toEqual(['steep']);
    });

    it('keeps maxDifficulty when it ignores closures', () => {
        const sections: Section[] = [
            { ...road, difficulty: 5 },
            { ...steep, seasonalClosure: WINTER_CLOSURE },
        ];
        expect(findSectionIds(sections, { ...JANUARY_OPTIONS, maxDifficulty: 3 })).toEqual([
            'steep',
        ]);
    });

    it('excludes avoided sections', () => {
        expect(findSectionIds([steep, road], { avoidedSectionIds: ['road'] })).toEqual(['steep']);
    });

    it('ignores an avoided id that is not in the network', () => {
        expect(findSectionIds([road], { avoidedSectionIds: ['removed'] })).toEqual(['road']);
    });
});

describe('findPathToNearest', () => {
    const network = createNetwork(
        [
            createSection('A', 'nearHut', { seasonalClosure: WINTER_CLOSURE }),
            createSection('A', 'farHut', { timeForwardMin: 600 }),
            createSection('summit', 'A', { seasonalClosure: WINTER_CLOSURE }),
        ],
        [createPoint('nearHut', { type: 'hut' }), createPoint('farHut', { type: 'hut' })],
    );
    const findNearest = (pointId: string, type: string, options = JULY_OPTIONS) =>
        getSectionIds(findPathToNearest(network, pointId, (point) => point.type === type, options));

    it('returns the path to the nearest accepted point', () => {
        expect(findNearest('A', 'hut')).toEqual(['A-nearHut']);
    });

    it('prefers a farther point with an open path', () => {
        expect(findNearest('A', 'hut', JANUARY_OPTIONS)).toEqual(['A-farHut']);
    });

    it('leads out of a closed area', () => {
        expect(findNearest('summit', 'hut', JANUARY_OPTIONS)).toEqual(['summit-A', 'A-nearHut']);
    });

    it('returns an empty path when the origin is accepted', () => {
        expect(findNearest('farHut', 'hut')).toEqual([]);
    });

    it('returns undefined when no point is accepted', () => {
        expect(findNearest('A', 'lake')).toBeUndefined();
    });
});
