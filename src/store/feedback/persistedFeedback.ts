import type { FeedbackItem } from '../../domain/feedback/feedbackItem';
import { feedbackEntry } from '../../storage/feedbackEntry';
import type { PersistedValue } from '../persistence/persistedValue';
import { feedbackItemsChanged } from './feedbackSlice';

export const persistedFeedback: PersistedValue<FeedbackItem[]> = {
    entry: feedbackEntry,
    createRestoreAction: (items) => feedbackItemsChanged(items),
};
