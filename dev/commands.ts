import { type Addresses, formatLocalUrl } from './addresses';
import { getDatabaseUrl } from './database';
import { CARGO_OPTIONS } from './serverPrerequisites';

export const SERVER_COMMAND_NAME = 'server';

const POLYFILL_PATH = require.resolve('./promisePolyfill');

/** A command for `concurrently`. */
interface Command {
    name: string;
    command: string;
    env: Record<string, string>;
    raw?: boolean;
}

/** Headless, Expo CLI has no QR code or keyboard shortcuts, and does not download its debugger. */
function createExpoEnvironment({ isHeadless }: { isHeadless: boolean }): Record<string, string> {
    return {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: isHeadless ? '1' : '0',
        ...process.env,
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(POLYFILL_PATH)}`,
    };
}

export function createServerCommand({ server, previewPort }: Addresses): Command {
    const origins = [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`];
    if (process.env.CORS_ALLOWED_ORIGINS) {
        origins.push(process.env.CORS_ALLOWED_ORIGINS);
    }
    return {
        name: SERVER_COMMAND_NAME,
        command: `cargo run --quiet ${CARGO_OPTIONS.join(' ')}`,
        env: {
            DATABASE_URL: getDatabaseUrl(),
            BIND_ADDRESS: `${server.host}:${server.port}`,
            CORS_ALLOWED_ORIGINS: origins.join(','),
        },
    };
}

export function createPhoneCommand({ server, metroPort }: Addresses): Command {
    return {
        name: 'phone',
        command: `expo start --port ${metroPort}`,
        env: {
            ...createExpoEnvironment({ isHeadless: !process.stdout.isTTY }),
            EXPO_PUBLIC_API_PORT: String(server.port),
        },
        // Expo CLI prints its QR code and reads its keyboard shortcuts only on a terminal.
        raw: true,
    };
}

export function createPreviewCommand({ server, previewPort }: Addresses): Command {
    return {
        name: 'preview',
        command: `expo start dev --localhost --port ${previewPort}`,
        env: {
            ...createExpoEnvironment({ isHeadless: true }),
            EXPO_PUBLIC_API_URL: formatLocalUrl(server),
        },
    };
}
