import { z } from 'zod';

import { createListEntry } from './storageEntry';

/** Point ids, the most recent first. */
export const recentPointsEntry = createListEntry({
    name: 'recentPoints',
    version: 1,
    itemSchema: z.string(),
});
