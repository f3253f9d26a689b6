import { createSection } from '../../../test/fixtures/network';
import { createStraightGeometry } from '../../../test/fixtures/straightGeometry';
import { createTraversal, getTraversalGeometry } from '../network/traversal';
import { sliceTraversal } from './sliceTraversal';

const section = createSection('A', 'B', {
    distanceM: 2000,
    ascentM: 240,
    timeForwardMin: 60,
    timeBackwardMin: 45,
    geometry: createStraightGeometry({ 0: 1000, 1000: 1000, 2000: 1240 }),
});
const forward = createTraversal(section, true);
const backward = createTraversal(section, false);

describe('sliceTraversal', () => {
    it('returns the figures from a distance to the end', () => {
        expect(sliceTraversal(forward, 1000)).toMatchObject({
            section: { distanceM: 1000 },
            timeMin: 45,
            ascentM: 240,
            descentM: 0,
        });
    });

    it('measures a backward traversal from its own start', () => {
        expect(sliceTraversal(backward, 0, 500)).toMatchObject({
            section: { distanceM: 500 },
            timeMin: 15,
            ascentM: 0,
            descentM: 120,
        });
    });

    it('keeps the geometry in walking order', () => {
        const geometry = getTraversalGeometry(sliceTraversal(backward, 500, 1500));
        expect(geometry.map((vertex) => vertex[2])).toEqual([1120, 1000, 1000]);
    });

    it('marks a part of a published time as estimated', () => {
        expect(sliceTraversal(forward, 1000).isTimeEstimated).toBe(true);
    });

    it('keeps a positive distance for an empty part', () => {
        expect(sliceTraversal(forward, 2000)).toMatchObject({
            section: { distanceM: 1 },
            timeMin: 0,
        });
    });
});
