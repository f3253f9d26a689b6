import { z } from 'zod';

import { planOptionsSchema } from '../domain/plan/routePlan';
import { MAX_WAYPOINT_COUNT } from '../domain/routing/types';
import { createValueEntry } from './storageEntry';

export const planDraftSchema = z.object({
    pointIds: z.array(z.string()).max(MAX_WAYPOINT_COUNT),
    options: planOptionsSchema,
    /** The saved route that this plan was opened from or last saved as. */
    savedRouteId: z.string().nullable(),
});

/** The route being planned. Its goal is a setting. */
export type PlanDraft = z.infer<typeof planDraftSchema>;

/** Null outside planning mode. */
export const planEntry = createValueEntry<PlanDraft | null>({
    name: 'plan',
    version: 1,
    schema: planDraftSchema.nullable(),
    defaultValue: null,
});
