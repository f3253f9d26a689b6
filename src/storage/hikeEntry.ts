import { z } from 'zod';

import { hikePathSchema } from '../domain/hike/hikePath';
import { hikeProgressSchema } from '../domain/hike/hikeProgress';
import { planOptionsSchema } from '../domain/plan/routePlan';
import { ROUTE_GOALS } from '../domain/routing/types';
import { planDraftSchema } from './planEntry';
import { createValueEntry } from './storageEntry';

const hikeSchema = z.object({
    path: hikePathSchema,
    /** Used to replan. */
    options: planOptionsSchema
        .pick({ maxDifficulty: true, avoidedSectionIds: true })
        .extend({ goal: z.enum(ROUTE_GOALS) }),
    savedRouteId: z.string().nullable(),
    /** The plan that was open at the start. It is opened again when the hike ends. */
    suspendedDraft: planDraftSchema.nullable(),
    /** A recent copy of the progress, which itself changes too often to be stored. */
    checkpoint: hikeProgressSchema,
});

export type Hike = z.infer<typeof hikeSchema>;

/** Null outside hike mode. */
export const hikeEntry = createValueEntry<Hike | null>({
    name: 'hike',
    version: 1,
    schema: hikeSchema.nullable(),
    defaultValue: null,
});
