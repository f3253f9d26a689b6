import type { FeedbackGateway } from '../src/services/feedback/feedbackGateway';
import { createHttpFeedbackGateway } from '../src/services/feedback/httpFeedbackGateway';

/**
 * The address is the URL parameter `apiUrl`, or else the one that `npm run dev` sets. An exported
 * preview has no default, so that browser tests never post to a running development server.
 */
export function createPreviewFeedbackGateway(urlParameters: URLSearchParams): FeedbackGateway {
    return createHttpFeedbackGateway(
        urlParameters.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? null,
    );
}
