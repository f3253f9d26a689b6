import { createNetwork, createSection } from '../../../test/fixtures/network';
import { getGraph } from './graph';
import { getThroughDegrees } from './throughDegrees';

/** Each link is a pair of one-letter point ids. */
function getDegreesByPointId(links: string[]) {
    const graph = getGraph(createNetwork(links.map((link) => createSection(link[0], link[1]))));
    return Object.fromEntries(
        getThroughDegrees(graph).map((degree, nodeIndex) => [graph.pointIds[nodeIndex], degree]),
    );
}

describe('getThroughDegrees', () => {
    it('removes a dead-end branch and leaves its loop intact', () => {
        const degrees = getDegreesByPointId(['ED', 'DA', 'AB', 'BC', 'CA']);

        expect(degrees).toEqual({ A: 2, B: 2, C: 2, D: 0, E: 0 });
    });

    it('treats parallel sections as a loop', () => {
        expect(getDegreesByPointId(['AB', 'BA'])).toEqual({ A: 2, B: 2 });
    });

    it('removes all of a network without loops', () => {
        expect(getDegreesByPointId(['AB', 'BC'])).toEqual({ A: 0, B: 0, C: 0 });
    });
});
