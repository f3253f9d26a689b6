import type { FeedbackItem, FeedbackStatus } from '../../domain/feedback/feedbackItem';
import { recordFailure, recordSuccess } from '../../domain/feedback/feedbackQueue';
import { i18n } from '../../i18n/i18n';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';
import {
    selectFeedbackItemById,
    selectFeedbackItems,
    selectIsSending,
    sendingEnded,
    sendingStarted,
} from './feedbackSlice';
import { sendWithTimeout } from './sendWithTimeout';
import { updateFeedbackItem } from './updateFeedback';

/**
 * The item's status after the attempt, or `offline`, which is not a failure. Null when the item was
 * skipped or deleted, or its new status could not be stored.
 */
type AttemptOutcome = FeedbackStatus | 'offline' | null;

function attemptDelivery(item: FeedbackItem): AppThunk<Promise<AttemptOutcome>> {
    return async (dispatch, getState, { connectivity, feedbackGateway }) => {
        const result = await sendWithTimeout(feedbackGateway, item);
        if (result === 'unreachable' && !(await connectivity.checkIsOnline())) {
            return 'offline';
        }
        const recordResult = result === 'sent' ? recordSuccess : recordFailure;
        const error = await dispatch(updateFeedbackItem(item.id, recordResult));
        return error ? null : (selectFeedbackItemById(getState(), item.id)?.status ?? null);
    };
}

/** Makes one attempt, unless the item is not queued or already has a request in flight. */
export function sendQueuedItem(itemId: string): AppThunk<Promise<AttemptOutcome>> {
    return async (dispatch, getState, { connectivity }) => {
        if (!(await connectivity.checkIsOnline())) {
            return 'offline';
        }
        const item = selectFeedbackItemById(getState(), itemId);
        if (item?.status !== 'queued' || selectIsSending(getState(), itemId)) {
            return null;
        }
        dispatch(sendingStarted(itemId));
        return dispatch(attemptDelivery(item)).finally(() => dispatch(sendingEnded(itemId)));
    };
}

/**
 * Makes one attempt for each queued item, oldest first and one at a time. The user is told only of
 * an item that becomes `failed`, because nothing retries it.
 */
export function sendQueuedFeedback(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const items = selectFeedbackItems(getState()).filter((item) => item.status === 'queued');
        for (const item of items) {
            const outcome = await dispatch(sendQueuedItem(item.id));
            if (outcome === 'failed') {
                dispatch(snackbarShown({ message: i18n.t('feedback.lastRetryFailed') }));
            }
        }
    };
}
