import { spawnSync } from 'node:child_process';

import { prepareDatabase } from './database';

export const CARGO_OPTIONS = ['--locked', '--manifest-path', 'server/Cargo.toml'];

/** Resolves to null when the server can be built and run, or else to advice for the developer. */
export async function prepareServer(databaseUrl: string): Promise<string | null> {
    if (spawnSync('cargo', ['--version']).status !== 0) {
        return 'Cannot run cargo. Install Rust from https://rustup.rs and put cargo on PATH.';
    }
    return prepareDatabase(databaseUrl);
}
