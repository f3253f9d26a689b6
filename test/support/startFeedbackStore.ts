import { createNetwork } from '../fixtures/network';
import { createFeedbackServices } from './feedback';
import { startStore } from './startStore';

export async function startFeedbackStore(serviceOptions = {}) {
    const services = createFeedbackServices(serviceOptions);
    const { store } = await startStore({ services, network: createNetwork([]) });
    return { store, services, requests: services.feedbackGateway.requests };
}
