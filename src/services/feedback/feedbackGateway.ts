import type { FeedbackItem } from '../../domain/feedback/feedbackItem';

export type SendResult = 'sent' | 'refused' | 'unreachable';

export interface FeedbackGateway {
    /** Never rejects. The caller owns the timeout, and aborts `signal` when it expires. */
    send(item: FeedbackItem, signal?: AbortSignal): Promise<SendResult>;
}
