import { createNetwork, createSection } from '../../../test/fixtures/network';
import { getDeadEnds } from './deadEnds';
import { getGraph } from './graph';

/** Each link and each returned exit is a pair of one-letter point ids. */
function listExits(links: string[]) {
    const graph = getGraph(createNetwork(links.map((link) => createSection(link[0], link[1]))));
    return [...getDeadEnds(graph).exitIndexByNode]
        .map(([nodeIndex, exitIndex]) => graph.pointIds[nodeIndex] + graph.pointIds[exitIndex])
        .sort();
}

describe('getDeadEnds', () => {
    it('leads a branch to its loop and leaves the loop intact', () => {
        expect(listExits(['ED', 'DA', 'AB', 'BC', 'CA'])).toEqual(['DA', 'ED']);
    });

    it('treats parallel sections as a loop', () => {
        expect(listExits(['AB', 'BA'])).toEqual([]);
    });

    it('keeps one node of a network without loops', () => {
        expect(listExits(['AB', 'BC'])).toEqual(['AB', 'BC']);
    });
});
