import { z } from 'zod';

import { DIFFICULTIES } from '../network/types';
import type { RouteGoal } from '../routing/types';

/** The options that a planned route, a saved route and a backup have in common. */
export const planOptionsSchema = z.object({
    /** `YYYY-MM-DD`. Absent or past means today. */
    tripDate: z.iso.date().optional(),
    /** `HH:MM` in Tatra time. */
    startTime: z.iso.time({ precision: -1 }).optional(),
    maxDifficulty: z.literal(DIFFICULTIES).optional(),
    avoidedSectionIds: z.array(z.string()).optional(),
});

export type PlanOptions = z.infer<typeof planOptionsSchema>;

/** Everything from which a route is computed, apart from the user's pace. */
export interface RoutePlan {
    pointIds: string[];
    goal: RouteGoal;
    options: PlanOptions;
}

function getPlanKey({ pointIds, goal, options }: RoutePlan): string {
    const { tripDate, startTime, maxDifficulty, avoidedSectionIds = [] } = options;
    const sortedSectionIds = [...avoidedSectionIds].sort();
    return JSON.stringify([pointIds, goal, tripDate, startTime, maxDifficulty, sortedSectionIds]);
}

export function isSamePlan(firstPlan: RoutePlan, secondPlan: RoutePlan): boolean {
    return getPlanKey(firstPlan) === getPlanKey(secondPlan);
}
