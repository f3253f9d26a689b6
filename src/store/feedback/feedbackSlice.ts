import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FeedbackItem } from '../../domain/feedback/feedbackItem';
import { isQueueFull } from '../../domain/feedback/feedbackQueue';

interface FeedbackState {
    /** Oldest first. Always equal to the stored value: a change is written before it is dispatched. */
    items: FeedbackItem[];
    /** False while the stored value is unreadable. */
    isLoaded: boolean;
    /** The items that have a request in flight. */
    sendingIds: string[];
}

const initialState: FeedbackState = { items: [], isLoaded: false, sendingIds: [] };

export const feedbackSlice = createSlice({
    name: 'feedback',
    initialState,
    reducers: {
        feedbackItemsChanged(state, { payload: items }: PayloadAction<FeedbackItem[]>) {
            state.items = items;
            state.isLoaded = true;
        },
        sendingStarted(state, { payload: itemId }: PayloadAction<string>) {
            state.sendingIds.push(itemId);
        },
        sendingEnded(state, { payload: itemId }: PayloadAction<string>) {
            state.sendingIds = state.sendingIds.filter((id) => id !== itemId);
        },
    },
    selectors: {
        selectIsFeedbackLoaded: (state) => state.isLoaded,
        selectFeedbackItems: (state) => state.items,
        selectFeedbackItemById: (state, itemId: string) =>
            state.items.find((item) => item.id === itemId),
        selectIsFeedbackQueueFull: (state) => isQueueFull(state.items),
        selectIsSending: (state, itemId: string) => state.sendingIds.includes(itemId),
    },
});

export const { feedbackItemsChanged, sendingStarted, sendingEnded } = feedbackSlice.actions;
export const {
    selectIsFeedbackLoaded,
    selectFeedbackItems,
    selectFeedbackItemById,
    selectIsFeedbackQueueFull,
    selectIsSending,
} = feedbackSlice.selectors;

export const selectFeedbackNewestFirst = createSelector([selectFeedbackItems], (items) =>
    [...items].reverse(),
);
