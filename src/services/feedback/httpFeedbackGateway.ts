import createClient from 'openapi-fetch';

import type { components, paths } from '../../api/schema';
import type { FeedbackItem } from '../../domain/feedback/feedbackItem';
import type { FeedbackGateway } from './feedbackGateway';

/** Names each field, so that a field added to the stored item never leaves the device. */
function createRequestBody(item: FeedbackItem): components['schemas']['FeedbackItem'] {
    const { id, category, message, pointId, sectionId, appVersion, dataVersion, createdAt } = item;
    return { id, category, message, pointId, sectionId, appVersion, dataVersion, createdAt };
}

/** With a null `apiUrl`, the gateway makes no request and every item stays on the device. */
export function createHttpFeedbackGateway(apiUrl: string | null): FeedbackGateway {
    if (apiUrl === null) {
        return { send: async () => 'unreachable' };
    }
    const client = createClient<paths>({ baseUrl: apiUrl });
    return {
        async send(item, signal) {
            try {
                const { response } = await client.POST('/feedback', {
                    body: createRequestBody(item),
                    signal,
                    credentials: 'omit',
                    // A redirect could lead to plain HTTP, or to a 2xx from an unrelated page.
                    redirect: 'error',
                    // Only the status is used, so a body that is not JSON must not throw.
                    parseAs: 'text',
                });
                return response.ok ? 'sent' : 'refused';
            } catch {
                return 'unreachable';
            }
        },
    };
}
