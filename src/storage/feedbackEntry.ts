import { feedbackItemSchema } from '../domain/feedback/feedbackItem';
import { createListEntry } from './storageEntry';

export const feedbackEntry = createListEntry({
    name: 'feedback',
    version: 1,
    itemSchema: feedbackItemSchema,
});
