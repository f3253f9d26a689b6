import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import {
    createTraversal,
    getSectionColors,
    getTraversalGeometry,
    getTraversalsFrom,
    isTrailPoint,
    isTraversalAllowed,
} from './traversal';

const section = createSection('A', 'B', {
    ascentM: 700,
    descentM: 100,
    timeForwardMin: 120,
    timeBackwardMin: 80,
    timeBackwardSource: 'estimated',
    extraMarkColors: ['green'],
    isOneWay: true,
});
const network = createNetwork([section], [createPoint('offTrail')]);

describe('traversal', () => {
    it('resolves the figures of the backward direction', () => {
        expect(createTraversal(section, false)).toMatchObject({
            fromPointId: 'B',
            toPointId: 'A',
            timeMin: 80,
            isTimeEstimated: true,
            ascentM: 100,
            descentM: 700,
        });
    });

    it('allows only the forward direction of a one-way section', () => {
        expect(isTraversalAllowed(createTraversal(section, true))).toBe(true);
        expect(isTraversalAllowed(createTraversal(section, false))).toBe(false);
    });

    it('reverses a copy of the geometry for the backward direction', () => {
        const geometry = getTraversalGeometry(createTraversal(section, false));
        expect(geometry).toEqual([section.geometry[1], section.geometry[0]]);
    });

    it('lists the main colour before the extra colours', () => {
        expect(getSectionColors(section)).toEqual(['red', 'green']);
    });

    it('lists a forbidden direction among the traversals from a point', () => {
        expect(getTraversalsFrom(network, 'B')).toEqual([createTraversal(section, false)]);
    });

    it('distinguishes trail points from off-trail points', () => {
        expect(isTrailPoint(network, 'B')).toBe(true);
        expect(isTrailPoint(network, 'offTrail')).toBe(false);
    });
});
