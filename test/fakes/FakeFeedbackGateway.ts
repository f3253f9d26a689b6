import type { FeedbackItem } from '../../src/domain/feedback/feedbackItem';
import type { FeedbackGateway, SendResult } from '../../src/services/feedback/feedbackGateway';

const RESULTS = { succeed: 'sent', refuse: 'refused', disconnect: 'unreachable' } as const;

interface FakeRequest {
    item: FeedbackItem;
    signal?: AbortSignal;
    /** Completes a hanging request. */
    resolve(result: SendResult): void;
}

export class FakeFeedbackGateway implements FeedbackGateway {
    /** `hang` ignores the abort signal. */
    behavior: keyof typeof RESULTS | 'hang' = 'succeed';
    readonly requests: FakeRequest[] = [];

    send(item: FeedbackItem, signal?: AbortSignal) {
        return new Promise<SendResult>((resolve) => {
            this.requests.push({ item, signal, resolve });
            if (this.behavior !== 'hang') {
                resolve(RESULTS[this.behavior]);
            }
        });
    }
}
