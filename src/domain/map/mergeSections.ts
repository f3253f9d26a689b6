import type { Vertex } from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import {
    createBothTraversals,
    createTraversal,
    groupByStartPoint,
    type Traversal,
} from '../network/traversal';
import type { Section } from '../network/types';
import { simplifyVertices } from './lineGeometry';
import type { ZoomBand } from './zoomBands';

/** Each section is simplified alone, so that junctions do not move and stacked lines coincide. */
export const getSectionSimplifier = memoizeByObject(({ minVertexSpacingM }: ZoomBand) =>
    memoizeByObject((section: Section) => simplifyVertices(section.geometry, minVertexSpacingM)),
);

function chainSections(sections: readonly Section[], maxRetraceCount: number): Traversal[][] {
    const edges = sections.flatMap(createBothTraversals);
    const edgesByStart = groupByStartPoint(edges);
    const remainingSections = new Set(sections);

    function findRemainingEdge(pointId: string): Traversal | undefined {
        return edgesByStart.get(pointId)?.find((edge) => remainingSections.has(edge.section));
    }

    /** A depth-first walk, which ends when `maxRetraceCount` steps back reach no branch. */
    function traceChain(firstEdge: Traversal): Traversal[] {
        const chain: Traversal[] = [];
        const returnEdges: Traversal[] = [];
        let edge: Traversal | undefined = firstEdge;
        let retracedEdges: Traversal[] = [];
        while (edge) {
            chain.push(...retracedEdges, edge);
            returnEdges.push(createTraversal(edge.section, !edge.isForward));
            remainingSections.delete(edge.section);
            edge = findRemainingEdge(edge.toPointId);
            retracedEdges = [];
            while (!edge && retracedEdges.length < maxRetraceCount && returnEdges.length > 0) {
                const [returnEdge] = returnEdges.splice(-1);
                retracedEdges.push(returnEdge);
                edge = findRemainingEdge(returnEdge.toPointId);
            }
        }
        return chain;
    }

    // A chain that starts at a dead end or a fork cannot split a longer chain in two.
    const preferredEdges = [...edgesByStart.values()].filter(({ length }) => length % 2 === 1);
    preferredEdges.sort((first, second) => first.length - second.length);

    const chains: Traversal[][] = [];
    for (const firstEdge of [...preferredEdges.flat(), ...edges]) {
        if (remainingSections.has(firstEdge.section)) {
            chains.push(traceChain(firstEdge));
        }
    }
    return chains;
}

/**
 * Joins sections that share an end point into long lines, because each line is a native view.
 * A line may run back over `maxRetraceCount` of its sections to reach a branch, which is
 * invisible only when the line is solid and opaque.
 */
export function mergeSections(
    sections: readonly Section[],
    band: ZoomBand,
    maxRetraceCount = 0,
): Vertex[][] {
    const simplifySection = getSectionSimplifier(band);
    return chainSections(sections, maxRetraceCount).map((chain) => {
        const line: Vertex[] = [];
        for (const { section, isForward } of chain) {
            const vertices = simplifySection(section);
            line.pop();
            line.push(...(isForward ? vertices : [...vertices].reverse()));
        }
        return line;
    });
}
