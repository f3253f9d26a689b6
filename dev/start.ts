import { networkInterfaces } from 'node:os';

import type { CloseEvent } from 'concurrently';

import { DEVELOPMENT_API_PORT } from '../src/services/feedback/apiUrl';
import { getDatabaseUrl } from './database';
import { CARGO_OPTIONS, prepareServer } from './serverPrerequisites';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const API_URL = `http://127.0.0.1:${DEVELOPMENT_API_PORT}`;

const NO_SERVER_MESSAGE = 'The app runs without the server, but cannot send feedback.';

const POLYFILL_PATH = require.resolve('./promisePolyfill');

const EXPO_ENVIRONMENT = {
    // With these defaults Expo CLI starts without internet.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...process.env,
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(POLYFILL_PATH)}`,
};

const SERVER_COMMAND = {
    name: 'server',
    command: `cargo run --quiet ${CARGO_OPTIONS.join(' ')}`,
    env: {
        DATABASE_URL: getDatabaseUrl(),
        // A phone connects over the local network.
        BIND_ADDRESS: `0.0.0.0:${DEVELOPMENT_API_PORT}`,
        CORS_ALLOWED_ORIGINS: `${PREVIEW_URL},http://127.0.0.1:${PREVIEW_PORT}`,
    },
};

const APP_COMMANDS = [
    { name: 'phone', command: `expo start --port ${METRO_PORT}`, env: EXPO_ENVIRONMENT },
    {
        name: 'preview',
        command: `expo start dev --localhost --port ${PREVIEW_PORT}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
    },
];

function listMetroUrls(): string[] {
    const hosts = Object.values(networkInterfaces())
        .flatMap((addresses = []) => addresses)
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
    return (hosts.length > 0 ? hosts : ['localhost']).map((host) => `http://${host}:${METRO_PORT}`);
}

function printAddresses(hasServer: boolean): void {
    const serverStatus = hasServer
        ? `${API_URL} (its first build takes a few minutes)`
        : 'not started';
    console.log(`  Browser preview  ${PREVIEW_URL}`);
    console.log(`  Phone (Metro)    ${listMetroUrls().join(' or ')}`);
    console.log(`  Feedback server  ${serverStatus}`);
    console.log('\nPress Ctrl-C to stop.\n');
}

function reportUnexpectedExit({ command, killed }: CloseEvent): void {
    if (killed) {
        return;
    }
    console.error(`\n"${command.name}" has stopped. Fix the cause above and restart npm run dev.`);
    if (command.name === SERVER_COMMAND.name) {
        console.error(`${NO_SERVER_MESSAGE}\n`);
    }
}

async function main(): Promise<void> {
    const errorMessage = await prepareServer(SERVER_COMMAND.env.DATABASE_URL);
    const hasServer = errorMessage === null;
    printAddresses(hasServer);
    if (!hasServer) {
        console.error(`${errorMessage}\n${NO_SERVER_MESSAGE}\n`);
    }

    // tsx would convert a static import of this ES module to CommonJS, which breaks it.
    const { concurrently } = await import('concurrently');
    const { commands, result } = concurrently(
        hasServer ? [SERVER_COMMAND, ...APP_COMMANDS] : APP_COMMANDS,
        { prefixColors: ['auto'], padPrefix: true },
    );
    commands.forEach((command) => command.close.subscribe(reportUnexpectedExit));
    await result.catch(() => {
        process.exitCode = 1;
    });
}

void main();
