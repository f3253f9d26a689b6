import type { FeedbackItem } from '../../domain/feedback/feedbackItem';
import { appendItem, isQueueFull } from '../../domain/feedback/feedbackQueue';
import { feedbackEntry } from '../../storage/feedbackEntry';
import { serializeUpdate } from '../persistence/serializeUpdate';
import { writeStoredValue } from '../persistence/writeStoredValue';
import type { AppThunk } from '../types';
import { feedbackItemsChanged, selectFeedbackItems } from './feedbackSlice';

/** `writeFailed` has already been shown to the user. */
type FeedbackWriteError = 'queueFull' | 'writeFailed';

/** Resolves to null once the change is stored. After an error, storage and state are unchanged. */
export type FeedbackWriteThunk = AppThunk<Promise<FeedbackWriteError | null>>;

function writeItems(transformItems: (items: FeedbackItem[]) => FeedbackItem[]): FeedbackWriteThunk {
    return async (dispatch, getState) => {
        const items = transformItems(selectFeedbackItems(getState()));
        if (!(await dispatch(writeStoredValue(feedbackEntry, items)))) {
            return 'writeFailed';
        }
        dispatch(feedbackItemsChanged(items));
        return null;
    };
}

export function addFeedbackItem(item: FeedbackItem): FeedbackWriteThunk {
    return serializeUpdate(async (dispatch, getState) =>
        isQueueFull(selectFeedbackItems(getState()))
            ? 'queueFull'
            : dispatch(writeItems((items) => appendItem(items, item))),
    );
}

/** Does not restore an item that was deleted in the meantime. */
export function updateFeedbackItem(
    itemId: string,
    transformItem: (item: FeedbackItem) => FeedbackItem,
): FeedbackWriteThunk {
    return serializeUpdate(
        writeItems((items) =>
            items.map((item) => (item.id === itemId ? transformItem(item) : item)),
        ),
    );
}

export function removeFeedbackItem(itemId: string): FeedbackWriteThunk {
    return serializeUpdate(writeItems((items) => items.filter((item) => item.id !== itemId)));
}
