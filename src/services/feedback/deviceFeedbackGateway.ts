import Constants from 'expo-constants';

import { resolveApiUrl } from './apiUrl';
import type { FeedbackGateway } from './feedbackGateway';
import { createHttpFeedbackGateway } from './httpFeedbackGateway';

export function createDeviceFeedbackGateway(): FeedbackGateway {
    const apiUrl = resolveApiUrl({
        configuredUrl: Constants.expoConfig?.extra?.apiUrl,
        hostUri: Constants.expoConfig?.hostUri,
        developmentPort: process.env.EXPO_PUBLIC_API_PORT,
        isDevelopment: __DEV__,
    });
    return createHttpFeedbackGateway(apiUrl);
}
