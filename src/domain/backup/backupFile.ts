import { z } from 'zod';

import { BYTES_PER_MEGABYTE, MAX_ROUTE_COUNT } from '../savedRoutes/routeLimits';
import { savedRouteSchema, timestampSchema } from '../savedRoutes/savedRoute';

const BACKUP_FORMAT = 'trail-routes-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 5;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * BYTES_PER_MEGABYTE;

/** What a UTF-8 decoder emits for each invalid byte sequence. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const headerSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.literal(BACKUP_VERSION),
    dataVersion: z.string(),
    exportedAt: timestampSchema,
});

const backupFileSchema = headerSchema.extend({ routes: z.array(savedRouteSchema) });

export type BackupFile = z.infer<typeof backupFileSchema>;

export type BackupError =
    | { cause: 'tooLarge' | 'unreadable' | 'empty' | 'notUtf8' | 'malformed' | 'otherFormat' }
    | { cause: 'newerVersion'; version: number }
    | { cause: 'tooManyRoutes'; routeCount: number }
    | { cause: 'invalidField'; field: string }
    /** `routeNumber` counts from 1. */
    | { cause: 'invalidRoute'; routeNumber: number; field: string };

export type BackupResult =
    { status: 'valid'; backup: BackupFile } | { status: 'invalid'; error: BackupError };

export function rejectBackup(error: BackupError): BackupResult {
    return { status: 'invalid', error };
}

export function serializeBackupFile(content: Omit<BackupFile, 'format' | 'version'>): string {
    const backup: BackupFile = { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...content };
    // Escaped, so that `parseBackupFile` does not take one in a route name for a decoding error.
    return `${JSON.stringify(backup, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}

/** Stops at the first error. `safeParse` would collect millions of them from a 5 MB file. */
function findInvalidField({ shape }: z.ZodObject, json: unknown): string | undefined {
    const fields: Record<string, unknown> = Object(json);
    return Object.keys(shape).find((field) => !z.validate(shape[field], fields[field]));
}

function findBackupError(json: unknown): BackupError | null {
    const { format, version, routes }: Record<string, unknown> = Object(json);
    if (format !== BACKUP_FORMAT) {
        return { cause: 'otherFormat' };
    }
    if (typeof version === 'number' && version > BACKUP_VERSION) {
        return { cause: 'newerVersion', version };
    }
    const headerField = findInvalidField(headerSchema, json);
    if (headerField || !Array.isArray(routes)) {
        return { cause: 'invalidField', field: headerField ?? 'routes' };
    }
    if (routes.length > MAX_ROUTE_COUNT) {
        return { cause: 'tooManyRoutes', routeCount: routes.length };
    }
    for (const [routeIndex, route] of routes.entries()) {
        const field = findInvalidField(savedRouteSchema, route);
        if (field) {
            return { cause: 'invalidRoute', routeNumber: routeIndex + 1, field };
        }
    }
    return null;
}

/** `fileText` is the file's content, decoded as UTF-8. */
export function parseBackupFile(fileText: string): BackupResult {
    // Trimming also removes a byte order mark.
    const text = fileText.trim();
    if (text === '') {
        return rejectBackup({ cause: 'empty' });
    }
    if (text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')) {
        return rejectBackup({ cause: 'notUtf8' });
    }
    let json: unknown;
    try {
        json = JSON.parse(text);
    } catch {
        return rejectBackup({ cause: text.includes(BACKUP_FORMAT) ? 'malformed' : 'otherFormat' });
    }
    const error = findBackupError(json);
    return error ? rejectBackup(error) : { status: 'valid', backup: backupFileSchema.parse(json) };
}
