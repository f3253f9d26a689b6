import { getPoint } from '../network/lookup';
import type { Country, Difficulty, TrailNetwork } from '../network/types';
import type { HikeIdea } from './hikeIdea';

export const DURATION_CLASSES = ['short', 'medium', 'long'] as const;
type DurationClass = (typeof DURATION_CLASSES)[number];

/** Inclusive upper limits. */
export const MAX_DURATION_HOURS = { short: 4, medium: 7 };

/** An absent field matches every hike. */
export interface ClassicFilter {
    duration?: DurationClass;
    maxDifficulty?: Difficulty;
    /** The country of the start point. */
    side?: Country;
    isOpenOnly?: boolean;
}

function getDurationClass(timeMin: number): DurationClass {
    if (timeMin <= 60 * MAX_DURATION_HOURS.short) {
        return 'short';
    }
    return timeMin <= 60 * MAX_DURATION_HOURS.medium ? 'medium' : 'long';
}

export function matchesFilter(
    network: TrailNetwork,
    { route, closedSections }: HikeIdea,
    { duration, maxDifficulty, side, isOpenOnly }: ClassicFilter,
): boolean {
    return (
        (!duration || getDurationClass(route.totals.timeMin) === duration) &&
        (!maxDifficulty || route.totals.difficulty <= maxDifficulty) &&
        (!side || getPoint(network, route.pointIds[0]).country === side) &&
        (!isOpenOnly || closedSections.length === 0)
    );
}
