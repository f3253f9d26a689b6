import { z } from 'zod';

import { LANGUAGES } from '../domain/language';
import { MAP_MODES } from '../domain/map/mapMode';
import { DEFAULT_PACE_PERCENT, MAX_PACE_PERCENT, MIN_PACE_PERCENT } from '../domain/plan/pace';
import { ROUTE_GOALS } from '../domain/routing/types';
import { SEARCH_MODES } from '../domain/search/searchMode';
import { createValueEntry } from './storageEntry';

const settingsSchema = z.object({
    mapMode: z.enum(MAP_MODES),
    searchMode: z.enum(SEARCH_MODES),
    goal: z.enum(ROUTE_GOALS),
    pacePercent: z.int().min(MIN_PACE_PERCENT).max(MAX_PACE_PERCENT),
    language: z.enum([...LANGUAGES, 'system']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsEntry = createValueEntry<Settings>({
    name: 'settings',
    version: 1,
    schema: settingsSchema,
    defaultValue: {
        mapMode: 'terrain',
        searchMode: 'all',
        goal: 'quickest',
        pacePercent: DEFAULT_PACE_PERCENT,
        language: 'system',
    },
});
