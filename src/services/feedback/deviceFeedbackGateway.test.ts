import Constants from 'expo-constants';

import { createFeedbackItem } from '../../../test/fixtures/feedback';
import { createDeviceFeedbackGateway } from './deviceFeedbackGateway';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

beforeEach(() => {
    delete process.env.EXPO_PUBLIC_API_PORT;
});

async function sendFromBuild({ isDevelopment, apiUrl = undefined, hostUri = '192.0.2.7:8081' }) {
    jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
    Constants.expoConfig = { hostUri, extra: { apiUrl } };
    const requestedUrls = [];
    globalThis.fetch = async (request) => {
        requestedUrls.push(request.url);
        return new Response(null, { status: 204 });
    };
    const result = await createDeviceFeedbackGateway().send(createFeedbackItem(1));
    return { result, requestedUrls };
}

describe('development build', () => {
    it.each([
        ['192.0.2.7:8081', 'http://192.0.2.7:8080/feedback'],
        ['[2001:db8::7]:8081', 'http://[2001:db8::7]:8080/feedback'],
    ])('loaded from %s posts to %s', async (hostUri, expected) => {
        const { requestedUrls } = await sendFromBuild({ isDevelopment: true, hostUri });

        expect(requestedUrls).toEqual([expected]);
    });

    it('posts to the port that npm run dev selected', async () => {
        process.env.EXPO_PUBLIC_API_PORT = '8083';

        const { requestedUrls } = await sendFromBuild({ isDevelopment: true });

        expect(requestedUrls).toEqual(['http://192.0.2.7:8083/feedback']);
    });

    it('prefers API_URL to the host of Metro', async () => {
        const apiUrl = 'http://staging.example.org';

        const { requestedUrls } = await sendFromBuild({ isDevelopment: true, apiUrl });

        expect(requestedUrls).toEqual(['http://staging.example.org/feedback']);
    });
});

describe('production bundle', () => {
    it('posts to an HTTPS API_URL', async () => {
        const apiUrl = 'https://api.example.org';

        expect(await sendFromBuild({ isDevelopment: false, apiUrl })).toEqual({
            result: 'sent',
            requestedUrls: ['https://api.example.org/feedback'],
        });
    });

    it.each(['http://api.example.org', '', undefined])(
        'makes no request with API_URL %j',
        async (apiUrl) => {
            expect(await sendFromBuild({ isDevelopment: false, apiUrl })).toEqual({
                result: 'unreachable',
                requestedUrls: [],
            });
        },
    );
});
