import { spawnSync } from 'node:child_process';

import { runMain } from '../tools/runMain';
import { getDatabaseUrl } from './database';
import { CARGO_OPTIONS, prepareServer } from './serverPrerequisites';

/** Runs the server's tests. Command-line arguments are passed to `cargo test`. */
async function main(): Promise<void> {
    const databaseUrl = getDatabaseUrl();
    const errorMessage = await prepareServer(databaseUrl);
    if (errorMessage) {
        throw new Error(errorMessage);
    }
    const { status } = spawnSync('cargo', ['test', ...CARGO_OPTIONS, ...process.argv.slice(2)], {
        env: { ...process.env, DATABASE_URL: databaseUrl },
        stdio: 'inherit',
    });
    process.exitCode = status ?? 1;
}

void runMain(main);
