import { groups } from 'd3-array';

import { isWinterSeason } from '../calendar/tripDate';
import { findFirstOpenDate } from '../network/closure';
import type { Difficulty } from '../network/types';
import type { ComputedRoute, RouteStep, RouteTotals } from './types';

export const MIN_WARNING_DIFFICULTY: Difficulty = 4;
export const WINTER_WARNING_ELEVATION_M = 1500;

/** `steps` are in walking order, with one step for each section. */
export type RouteWarning =
    /** `firstOpenDate` is undefined when the sections are never all open. */
    | { kind: 'closed'; steps: RouteStep[]; firstOpenDate: string | undefined }
    | { kind: 'difficult'; steps: RouteStep[] }
    | { kind: 'winter' };

function deduplicateBySection(steps: readonly RouteStep[]): RouteStep[] {
    return groups(steps, (step) => step.section.id).map(([, sectionSteps]) => sectionSteps[0]);
}

export function hasWinterConditions(totals: RouteTotals, tripDate: string): boolean {
    return isWinterSeason(tripDate) && totals.maxElevationM > WINTER_WARNING_ELEVATION_M;
}

export function getRouteWarnings(
    { steps, totals }: Pick<ComputedRoute, 'steps' | 'totals'>,
    tripDate: string,
): RouteWarning[] {
    const warnings: RouteWarning[] = [];

    const closedSteps = deduplicateBySection(steps.filter((step) => step.isClosed));
    if (closedSteps.length > 0) {
        const closedSections = closedSteps.map((step) => step.section);
        const firstOpenDate = findFirstOpenDate(closedSections, tripDate);
        warnings.push({ kind: 'closed', steps: closedSteps, firstOpenDate });
    }

    const difficultSteps = steps.filter(
        (step) => step.section.difficulty >= MIN_WARNING_DIFFICULTY,
    );
    if (difficultSteps.length > 0) {
        warnings.push({ kind: 'difficult', steps: deduplicateBySection(difficultSteps) });
    }

    if (hasWinterConditions(totals, tripDate)) {
        warnings.push({ kind: 'winter' });
    }
    return warnings;
}
