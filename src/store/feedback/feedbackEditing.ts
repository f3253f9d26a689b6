import type { FeedbackAttachment, FeedbackDraft } from '../../domain/feedback/feedbackItem';
import { requeueItem } from '../../domain/feedback/feedbackQueue';
import { i18n } from '../../i18n/i18n';
import { selectNetwork } from '../selectNetwork';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';
import { selectFeedbackItemById } from './feedbackSlice';
import { sendQueuedItem } from './sendQueuedFeedback';
import {
    addFeedbackItem,
    type FeedbackWriteThunk,
    removeFeedbackItem,
    updateFeedbackItem,
} from './updateFeedback';

function sendAndShowOutcome(itemId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const outcome = await dispatch(sendQueuedItem(itemId));
        if (outcome) {
            dispatch(snackbarShown({ message: i18n.t(`feedback.outcome.${outcome}`) }));
        }
    };
}

/** Resolves as soon as the item is stored. The request continues in the background. */
export function submitFeedback(draft: FeedbackDraft & FeedbackAttachment): FeedbackWriteThunk {
    return async (dispatch, getState, { clock, system }) => {
        const itemId = system.createUuid();
        const error = await dispatch(
            addFeedbackItem({
                id: itemId,
                ...draft,
                appVersion: system.appVersion,
                dataVersion: selectNetwork(getState()).dataVersion,
                createdAt: new Date(clock.getNowMs()).toISOString(),
                status: 'queued',
                failureCount: 0,
            }),
        );
        if (!error) {
            void dispatch(sendAndShowOutcome(itemId));
        }
        return error;
    };
}

export function resendFeedback(itemId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const isFailed = selectFeedbackItemById(getState(), itemId)?.status === 'failed';
        const error = isFailed ? await dispatch(updateFeedbackItem(itemId, requeueItem)) : null;
        if (!error) {
            await dispatch(sendAndShowOutcome(itemId));
        }
    };
}

export function deleteFeedback(itemId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const error = await dispatch(removeFeedbackItem(itemId));
        if (!error) {
            dispatch(snackbarShown({ message: i18n.t('feedback.delete.done') }));
        }
    };
}
