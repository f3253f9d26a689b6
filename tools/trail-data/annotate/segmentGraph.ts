import { group, pairs, sort, sum } from 'd3-array';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { computeCumulativeDistancesM } from '../../../src/domain/geo/geometry';
import type { Section } from '../../../src/domain/network/types';

/** A cut closer than this to the previous cut, or to a section end, is merged with it. */
const MIN_SEGMENT_LENGTH_M = 30;

export interface SectionPosition {
    section: Section;
    /** Distance along the geometry from `section.fromPointId`. */
    offsetM: number;
}

interface SegmentEnd {
    id: string;
    offsetM: number;
}

/** The part of a section between two adjacent cuts. An uncut section is one segment. */
export interface Segment {
    id: string;
    section: Section;
    start: SegmentEnd;
    end: SegmentEnd;
}

export interface DirectedSegment {
    segment: Segment;
    isForward: boolean;
}

export interface SegmentGraph {
    segments: Segment[];
    hasNode(nodeId: string): boolean;
    getNearestNodeId(position: SectionPosition): string;
    /** Returns the shortest path through `nodeIds`, ignoring one-way rules and closures. */
    findPath(nodeIds: readonly string[]): DirectedSegment[] | undefined;
}

export function getSegmentLengthM({ start, end }: Segment): number {
    return end.offsetM - start.offsetM;
}

export function measurePathLengthM(path: readonly DirectedSegment[]): number {
    return sum(path, ({ segment }) => getSegmentLengthM(segment));
}

export function getDirectedKey(id: string, isForward: boolean): string {
    return `${id}:${isForward ? 'forward' : 'backward'}`;
}

export function getSegmentKey({ segment, isForward }: DirectedSegment): string {
    return getDirectedKey(segment.id, isForward);
}

export function reversePath(path: readonly DirectedSegment[]): DirectedSegment[] {
    return path.map(({ segment, isForward }) => ({ segment, isForward: !isForward })).reverse();
}

function cutSection(section: Section, cuts: readonly SectionPosition[]): Segment[] {
    const lengthM = computeCumulativeDistancesM(section.geometry)[section.geometry.length - 1];
    const nodes = [{ id: section.fromPointId, offsetM: 0 }];
    for (const offsetM of sort(cuts.map((cut) => cut.offsetM))) {
        const gapM = Math.min(offsetM - nodes[nodes.length - 1].offsetM, lengthM - offsetM);
        if (gapM >= MIN_SEGMENT_LENGTH_M) {
            nodes.push({ id: `${section.id}@${nodes.length}`, offsetM });
        }
    }
    nodes.push({ id: section.toPointId, offsetM: lengthM });
    return pairs(nodes).map(([start, end], index) => ({
        id: index === 0 ? section.id : `${section.id}#${index}`,
        section,
        start,
        end,
    }));
}

/**
 * The nodes are the points, the cuts and the segments themselves. A path therefore identifies
 * which of two parallel segments it uses.
 */
export function createSegmentGraph(
    sections: readonly Section[],
    cuts: readonly SectionPosition[] = [],
): SegmentGraph {
    const cutsBySection = group(cuts, (cut) => cut.section);
    const segments = sections.flatMap((section) =>
        cutSection(section, cutsBySection.get(section) ?? []),
    );
    const segmentsById = new Map(segments.map((segment) => [segment.id, segment]));
    const segmentsBySection = group(segments, (segment) => segment.section);

    const graph = createGraph<undefined, number>();
    for (const segment of segments) {
        graph.addLink(segment.start.id, segment.id, getSegmentLengthM(segment) / 2);
        graph.addLink(segment.id, segment.end.id, getSegmentLengthM(segment) / 2);
    }
    const pathFinder = aStar(graph, { distance: (_from, _to, link) => link.data });

    function findLeg(fromId: string, toId: string): string[] {
        return pathFinder
            .find(fromId, toId)
            .map((node) => String(node.id))
            .reverse();
    }

    return {
        segments,
        hasNode: (nodeId) => graph.getNode(nodeId) !== undefined,
        getNearestNodeId({ section, offsetM }) {
            const nodes = (segmentsBySection.get(section) ?? []).flatMap(({ start, end }) => [
                start,
                end,
            ]);
            return sort(nodes, (node) => Math.abs(node.offsetM - offsetM))[0].id;
        },
        findPath(nodeIds) {
            const legs = pairs(nodeIds, findLeg);
            if (legs.some((leg) => leg.length === 0)) {
                return undefined;
            }
            return legs
                .flatMap((leg) => pairs(leg))
                .flatMap(([previousId, nodeId]) => {
                    const segment = segmentsById.get(nodeId);
                    return segment ? [{ segment, isForward: segment.start.id === previousId }] : [];
                });
        },
    };
}
