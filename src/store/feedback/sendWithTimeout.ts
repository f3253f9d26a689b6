import type { FeedbackItem } from '../../domain/feedback/feedbackItem';
import type { FeedbackGateway, SendResult } from '../../services/feedback/feedbackGateway';

const REQUEST_TIMEOUT_MS = 10_000;

/** Resolves within `REQUEST_TIMEOUT_MS`, even when `gateway` ignores the abort signal. */
export function sendWithTimeout(gateway: FeedbackGateway, item: FeedbackItem): Promise<SendResult> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const timeout = new Promise<SendResult>((resolve) => {
        controller.signal.addEventListener('abort', () => resolve('unreachable'));
    });
    const request = gateway.send(item, controller.signal);
    return Promise.race([request, timeout]).finally(() => clearTimeout(timer));
}
