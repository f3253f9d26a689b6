import { cumsum, pairs, sum } from 'd3-array';

import { createTraversal } from '../../../../src/domain/network/traversal';
import type { Section } from '../../../../src/domain/network/types';
import { createRowError } from '../../readTable';
import { resolvePointPath } from '../resolvePointPath';
import { createSegmentGraph, getDirectedKey } from '../segmentGraph';
import type { TimeOverrideRow } from '../tables';

/** Returns whole minutes, each at least 1, that sum to `totalMin` and follow `weights`. */
function apportionMinutes(totalMin: number, weights: readonly number[]): number[] {
    const scale = (totalMin - weights.length) / sum(weights);
    const boundaries = [0, ...cumsum(weights)].map((weight) => Math.round(weight * scale));
    return pairs(boundaries, (start, end) => 1 + end - start);
}

function computeOverrideTimes(
    sections: readonly Section[],
    overrides: readonly TimeOverrideRow[],
): Map<string, number> {
    const graph = createSegmentGraph(sections);
    const timesByKey = new Map<string, number>();
    for (const row of overrides) {
        const traversals = resolvePointPath(graph, row).map(({ segment, isForward }) =>
            createTraversal(segment.section, isForward),
        );
        if (row.time_min < traversals.length) {
            throw createRowError(
                row,
                `time_min ${row.time_min} is less than the section count ${traversals.length}`,
            );
        }
        const timesMin = apportionMinutes(
            row.time_min,
            traversals.map((traversal) => traversal.timeMin),
        );
        traversals.forEach(({ section, isForward }, index) => {
            const key = getDirectedKey(section.id, isForward);
            if (timesByKey.has(key)) {
                throw createRowError(row, `"${key}" already has a time override`);
            }
            timesByKey.set(key, timesMin[index]);
        });
    }
    return timesByKey;
}

/** Makes the sections on each row's path sum to exactly `time_min`, in that direction only. */
export function applyTimeOverrides(
    sections: readonly Section[],
    overrides: readonly TimeOverrideRow[],
): Section[] {
    const timesByKey = computeOverrideTimes(sections, overrides);
    return sections.map((section) => {
        const timeForwardMin = timesByKey.get(getDirectedKey(section.id, true));
        const timeBackwardMin = timesByKey.get(getDirectedKey(section.id, false));
        return {
            ...section,
            ...(timeForwardMin && { timeForwardMin, timeForwardSource: 'published' }),
            ...(timeBackwardMin && { timeBackwardMin, timeBackwardSource: 'published' }),
        };
    });
}
