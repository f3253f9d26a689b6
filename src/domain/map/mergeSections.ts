import { group } from 'd3-array';

import type { Vertex } from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import type { Section } from '../network/types';
import { simplifyVertices } from './lineGeometry';
import type { ZoomBand } from './zoomBands';

/** A section, directed away from `fromPointId`. */
interface Edge {
    section: Section;
    isForward: boolean;
    fromPointId: string;
    toPointId: string;
}

function createEdge(section: Section, isForward: boolean): Edge {
    return {
        section,
        isForward,
        fromPointId: isForward ? section.fromPointId : section.toPointId,
        toPointId: isForward ? section.toPointId : section.fromPointId,
    };
}

/** Each section is simplified alone, so that junctions stay put and stacked lines coincide. */
export const getSectionSimplifier = memoizeByObject(({ minVertexSpacingM }: ZoomBand) =>
    memoizeByObject((section: Section) => simplifyVertices(section.geometry, minVertexSpacingM)),
);

function chainSections(sections: readonly Section[], maxRetraceCount: number): Edge[][] {
    const edges = sections.flatMap((section) => [
        createEdge(section, true),
        createEdge(section, false),
    ]);
    const edgesByStart = group(edges, (edge) => edge.fromPointId);
    const remainingSections = new Set(sections);

    function findRemainingEdge(pointId: string): Edge | undefined {
        return edgesByStart.get(pointId)?.find((edge) => remainingSections.has(edge.section));
    }

    /** A depth-first walk, which ends when `maxRetraceCount` steps back reach no branch. */
    function traceChain(firstEdge: Edge): Edge[] {
        const chain: Edge[] = [];
        const returnEdges: Edge[] = [];
        let edge: Edge | undefined = firstEdge;
        let retracedEdges: Edge[] = [];
        while (edge) {
            chain.push(...retracedEdges, edge);
            returnEdges.push(createEdge(edge.section, !edge.isForward));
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

    const chains: Edge[][] = [];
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
