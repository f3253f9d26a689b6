import { createNetwork, createSection } from '../../../test/fixtures/network';
import { getContractedEdges } from './contractedEdges';
import { getGraph } from './graph';

// The forks A and B are joined by two sections and by the chain A-C-D-B. E is a dead end.
const graph = getGraph(
    createNetwork(
        ['AB', 'BA', 'AC', 'CD', 'DB', 'AE'].map((link) =>
            createSection(link[0], link[1], { distanceM: 100 }),
        ),
    ),
);

/** Returns the end point and the distance of each edge from A. */
function listEdgesFromFork(targetPointId: string, legalEdges = graph.edgesByNode) {
    const [edges] = getContractedEdges(graph, legalEdges, graph.pointIds.indexOf(targetPointId));
    return edges.map((edge) => `${graph.pointIds[edge.targetIndex]} ${edge.distanceM}`);
}

describe('getContractedEdges', () => {
    it('leaves a fork only edges that end at a fork', () => {
        expect(listEdgesFromFork('B')).toEqual(['B 100', 'B 100', 'B 300']);
    });

    it.each(['D', 'E'])('keeps the edges of a fork next to the target %s', (targetPointId) => {
        expect(listEdgesFromFork(targetPointId)).toEqual(['B 100', 'B 100', 'C 100', 'E 100']);
    });

    it('drops a chain with an illegal edge', () => {
        const legalEdges = graph.edgesByNode.map((edges) =>
            edges.filter((edge) => edge.traversal.toPointId !== 'D'),
        );

        expect(listEdgesFromFork('B', legalEdges)).toEqual(['B 100', 'B 100']);
    });
});
