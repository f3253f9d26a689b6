/* eslint-disable no-empty-pattern -- Playwright requires a destructured first parameter. */
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getDatabaseUrl, replaceDatabaseName, runMaintenanceQuery } from '../../dev/database';
import { CARGO_OPTIONS } from '../../dev/serverPrerequisites';
import { test as appTest } from './test';

const BUILD_TIMEOUT_MS = 600_000;

export const TEAM_ADDRESS = 'team@example.org';

/** Reuses the binary of `cargo test`. `cargo build` would compile it again with other features. */
async function buildServer() {
    const { stdout } = await promisify(execFile)(
        'cargo',
        ['test', ...CARGO_OPTIONS, '--no-run', '--message-format=json-render-diagnostics'],
        { maxBuffer: Infinity },
    );
    const messages = stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    return messages.find((message) => message.executable && !message.profile.test).executable;
}

async function readServerUrl(serverProcess) {
    for await (const line of createInterface({ input: serverProcess.stdout })) {
        const match = /listening on (\S+)/.exec(line);
        if (match) {
            return match[1];
        }
    }
    throw new Error('the server exited before it logged its address');
}

/** Adds the real server, with a temporary database and an SMTP listener, all on loopback. */
export const test = appTest.extend({
    serverExecutable: [
        async ({}, provideFixture) => provideFixture(await buildServer()),
        { timeout: BUILD_TIMEOUT_MS },
    ],

    async databaseUrl({}, provideFixture) {
        const databaseName = `limba_e2e_${randomBytes(6).toString('hex')}`;
        await runMaintenanceQuery(getDatabaseUrl(), `CREATE DATABASE ${databaseName}`);
        await provideFixture(replaceDatabaseName(getDatabaseUrl(), databaseName));
        await runMaintenanceQuery(getDatabaseUrl(), `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },

    async smtpListener({}, provideFixture) {
        const mails = [];
        const smtpServer = new SMTPServer({
            disabledCommands: ['AUTH', 'STARTTLS'],
            disableReverseLookup: true,
            async onData(stream, _session, acknowledgeMail) {
                mails.push(await simpleParser(stream));
                acknowledgeMail();
            },
        });
        const socketServer = smtpServer.listen(0, '127.0.0.1');
        await once(socketServer, 'listening');
        await provideFixture({ url: `smtp://127.0.0.1:${socketServer.address().port}`, mails });
        await new Promise((resolve) => smtpServer.close(resolve));
    },

    async apiUrl({ baseURL, databaseUrl, serverExecutable, smtpListener }, provideFixture) {
        // Nothing is inherited, so a developer's own SMTP_URL cannot receive the test's mail.
        const serverProcess = spawn(serverExecutable, {
            env: {
                DATABASE_URL: databaseUrl,
                BIND_ADDRESS: '127.0.0.1:0',
                CORS_ALLOWED_ORIGINS: new URL(baseURL).origin,
                SMTP_URL: smtpListener.url,
                MAIL_FROM: 'feedback@example.org',
                MAIL_TO: TEAM_ADDRESS,
            },
            stdio: ['ignore', 'pipe', 'inherit'],
        });
        const exit = once(serverProcess, 'exit');
        await provideFixture(await readServerUrl(serverProcess));
        serverProcess.kill();
        await exit;
    },
});
