import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

export const FEEDBACK_KEY = 'limba/feedback/v1';

/** Fake services whose storage holds the feedback `items`. */
export function createFeedbackServices({ items = [], behavior = 'succeed', isOnline = true } = {}) {
    const services = createFakeServices({ isOnline, stored: { feedback: items } });
    services.feedbackGateway.behavior = behavior;
    return services;
}

export function readStoredFeedback(services: FakeServices) {
    return JSON.parse(services.keyValueStore.values.get(FEEDBACK_KEY));
}
