import { group, sum } from 'd3-array';

import { createTraversal } from '../../../../src/domain/network/traversal';
import type { Section, TimeSource } from '../../../../src/domain/network/types';
import { getSegmentLengthM } from '../segmentGraph';
import type { PublishedTimeRow, TimeSourceRow } from '../tables';
import { computeFallbackTimeMin } from './fallbackTime';
import { fitPaceModel } from './fitPaceModel';
import { matchPublishedTimes } from './matchPublishedTimes';

const MIN_COVERED_FRACTION = 0.5;

/**
 * Replaces both times and both time sources of every section. A time published for one direction
 * also sets the other, because the pace model shares a section's effects between them.
 */
export function applyPublishedTimes(
    sections: readonly Section[],
    rows: readonly PublishedTimeRow[],
    sources: readonly TimeSourceRow[],
): Section[] {
    const { segments, observations } = matchPublishedTimes(sections, rows, sources);
    const predictTimeMin = fitPaceModel(observations);
    const segmentsBySection = group(segments, (segment) => segment.section);
    const coveredSegments = new Set(
        observations.flatMap(({ path }) => path.map(({ segment }) => segment)),
    );

    function computeTime(section: Section, isForward: boolean): [number, TimeSource] {
        const sectionSegments = segmentsBySection.get(section) ?? [];
        const coveredM = sum(
            sectionSegments.filter((segment) => coveredSegments.has(segment)),
            getSegmentLengthM,
        );
        if (coveredM < MIN_COVERED_FRACTION * section.distanceM) {
            const { ascentM, descentM } = createTraversal(section, isForward);
            const totals = { distanceM: section.distanceM, ascentM, descentM };
            return [computeFallbackTimeMin(totals), 'estimated'];
        }
        const timeMin = sum(sectionSegments, (segment) => predictTimeMin({ segment, isForward }));
        return [Math.max(1, Math.round(timeMin)), 'published'];
    }

    return sections.map((section) => {
        const [timeForwardMin, timeForwardSource] = computeTime(section, true);
        const [timeBackwardMin, timeBackwardSource] = computeTime(section, false);
        return {
            ...section,
            timeForwardMin,
            timeBackwardMin,
            timeForwardSource,
            timeBackwardSource,
        };
    });
}
