import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/limba';

const CONNECTION_TIMEOUT_MS = 3000;
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
    return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
    const url = new URL(databaseUrl);
    url.pathname = databaseName;
    return url.href;
}

export async function runQuery(databaseUrl: string, sql: string): Promise<unknown[]> {
    const client = new Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    try {
        await client.connect();
        return (await client.query(sql)).rows;
    } finally {
        await client.end();
    }
}

/** Runs `sql` on the server of `databaseUrl`, whose own database need not exist. */
export async function runMaintenanceQuery(databaseUrl: string, sql: string): Promise<void> {
    await runQuery(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql);
}

/** An unescaped "/", "?" or "#" would make part of a password the port, which errors print. */
function isValidDatabaseUrl(databaseUrl: string): boolean {
    return /^postgres(ql)?:\/\/[^/?#]*\/[^@]+$/.test(databaseUrl) && URL.canParse(databaseUrl);
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
    if (!isValidDatabaseUrl(databaseUrl)) {
        throw new Error(
            'expected postgres://USER:PASSWORD@HOST:PORT/NAME with reserved characters percent-encoded',
        );
    }
    try {
        await runQuery(databaseUrl, 'SELECT 1');
    } catch (error) {
        if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) {
            throw error;
        }
        const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
        await runMaintenanceQuery(
            databaseUrl,
            `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
        );
    }
}

/** Resolves to null once the database exists, or else to advice that contains no password. */
export async function prepareDatabase(databaseUrl: string): Promise<string | null> {
    try {
        await createDatabaseIfMissing(databaseUrl);
        return null;
    } catch (error) {
        // The error for a host name with several addresses has a code but no message.
        const { message, code } = error as NodeJS.ErrnoException;
        return (
            `Cannot use the database at DATABASE_URL: ${message || code}\n` +
            `Start PostgreSQL, or set DATABASE_URL. The default is ${DEFAULT_DATABASE_URL}`
        );
    }
}
