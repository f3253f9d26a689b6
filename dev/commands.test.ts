import { createPhoneCommand, createPreviewCommand, createServerCommand } from './commands';

const ADDRESSES = { server: { host: '0.0.0.0', port: 9000 }, metroPort: 9001, previewPort: 9002 };

afterEach(() => jest.restoreAllMocks());

it("passes the server's port to the phone and the preview", () => {
    expect(createPhoneCommand(ADDRESSES).env.EXPO_PUBLIC_API_PORT).toBe('9000');
    expect(createPreviewCommand(ADDRESSES).env.EXPO_PUBLIC_API_URL).toBe('http://127.0.0.1:9000');
});

it("adds the preview's origins to CORS_ALLOWED_ORIGINS", () => {
    jest.replaceProperty(process, 'env', { CORS_ALLOWED_ORIGINS: 'https://example.org' });

    expect(createServerCommand(ADDRESSES).env.CORS_ALLOWED_ORIGINS).toBe(
        'http://localhost:9002,http://127.0.0.1:9002,https://example.org',
    );
});
