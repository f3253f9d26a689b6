import { sum } from 'd3-array';

import { computeBounds, type GeoBounds, type Vertex } from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import type { Section, SectionColor, TrailNetwork } from './types';

/** A section with its figures resolved for one walking direction. */
export interface Traversal {
    section: Section;
    isForward: boolean;
    fromPointId: string;
    toPointId: string;
    timeMin: number;
    isTimeEstimated: boolean;
    ascentM: number;
    descentM: number;
}

export function createTraversal(section: Section, isForward: boolean): Traversal {
    const timeSource = isForward ? section.timeForwardSource : section.timeBackwardSource;
    return {
        section,
        isForward,
        fromPointId: isForward ? section.fromPointId : section.toPointId,
        toPointId: isForward ? section.toPointId : section.fromPointId,
        timeMin: isForward ? section.timeForwardMin : section.timeBackwardMin,
        isTimeEstimated: timeSource === 'estimated',
        ascentM: isForward ? section.ascentM : section.descentM,
        descentM: isForward ? section.descentM : section.ascentM,
    };
}

/** Returns the forward and then the backward direction, whether allowed or not. */
export function createBothTraversals(section: Section): Traversal[] {
    return [createTraversal(section, true), createTraversal(section, false)];
}

/** False for the backward direction of a one-way section. */
export function isTraversalAllowed({ section, isForward }: Traversal): boolean {
    return isForward || !section.isOneWay;
}

export function getTraversalGeometry({ section, isForward }: Traversal): readonly Vertex[] {
    return isForward ? section.geometry : [...section.geometry].reverse();
}

export function sumDistanceM(path: readonly Traversal[]): number {
    return sum(path, (traversal) => traversal.section.distanceM);
}

export function computePathBounds(path: readonly Traversal[]): GeoBounds {
    return computeBounds(path.flatMap((traversal) => traversal.section.geometry));
}

export function getSectionColors(section: Section): SectionColor[] {
    return [section.markColor, ...(section.extraMarkColors ?? [])];
}

/** Runs at start-up, where `group` of d3-array takes several times as long without a JIT. */
export function groupByStartPoint(traversals: readonly Traversal[]): Map<string, Traversal[]> {
    const traversalsByPointId = new Map<string, Traversal[]>();
    for (const traversal of traversals) {
        const pointTraversals = traversalsByPointId.get(traversal.fromPointId);
        if (pointTraversals) {
            pointTraversals.push(traversal);
        } else {
            traversalsByPointId.set(traversal.fromPointId, [traversal]);
        }
    }
    return traversalsByPointId;
}

const getTraversalsByPointId = memoizeByObject((network: TrailNetwork) =>
    groupByStartPoint(network.sections.flatMap(createBothTraversals)),
);

/** Returns every section at the point, directed away from it, forbidden directions included. */
export function getTraversalsFrom(network: TrailNetwork, pointId: string): readonly Traversal[] {
    return getTraversalsByPointId(network).get(pointId) ?? [];
}

export function isTrailPoint(network: TrailNetwork, pointId: string): boolean {
    return getTraversalsByPointId(network).has(pointId);
}
