import { getSegmentKey, measurePathLengthM } from '../segmentGraph';
import type { MatchedTimes } from '../times/matchPublishedTimes';

/**
 * Returns the fraction of the directed length that a source covers in that same direction, over the
 * sections that rise above `minElevationM`.
 */
export function computePublishedFraction(
    { segments, observations }: MatchedTimes,
    minElevationM: number,
): number {
    const coveredKeys = new Set(observations.flatMap(({ path }) => path.map(getSegmentKey)));
    const directedSegments = segments
        .filter(({ section }) => section.geometry.some((vertex) => vertex[2] > minElevationM))
        .flatMap((segment) => [true, false].map((isForward) => ({ segment, isForward })));
    const covered = directedSegments.filter((segment) => coveredKeys.has(getSegmentKey(segment)));
    return measurePathLengthM(covered) / measurePathLengthM(directedSegments);
}
