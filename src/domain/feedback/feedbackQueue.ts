import type { FeedbackItem } from './feedbackItem';

export const MAX_FAILURE_COUNT = 3;

/** This many of the largest items take 1.3 MB. Android cannot read a value above about 2 MB. */
export const MAX_ITEM_COUNT = 100;

export function isQueueFull(items: readonly FeedbackItem[]): boolean {
    return items.filter((item) => item.status !== 'sent').length >= MAX_ITEM_COUNT;
}

/** `items` is ordered oldest first. Above `MAX_ITEM_COUNT`, the oldest sent items are dropped. */
export function appendItem(items: readonly FeedbackItem[], newItem: FeedbackItem): FeedbackItem[] {
    const excessCount = Math.max(0, items.length + 1 - MAX_ITEM_COUNT);
    const droppedItems = items.filter((item) => item.status === 'sent').slice(0, excessCount);
    return [...items.filter((item) => !droppedItems.includes(item)), newItem];
}

export function recordSuccess(item: FeedbackItem): FeedbackItem {
    return { ...item, status: 'sent' };
}

export function recordFailure(item: FeedbackItem): FeedbackItem {
    const failureCount = item.failureCount + 1;
    const status = failureCount < MAX_FAILURE_COUNT ? 'queued' : 'failed';
    return { ...item, status, failureCount };
}

/** Gives a failed item a new series of attempts. Any other item is returned unchanged. */
export function requeueItem(item: FeedbackItem): FeedbackItem {
    return item.status === 'failed' ? { ...item, status: 'queued', failureCount: 0 } : item;
}
