import { z } from 'zod';

import { BYTES_PER_MEGABYTE } from '../savedRoutes/routeLimits';
import { savedRouteSchema, timestampSchema } from '../savedRoutes/savedRoute';

const BACKUP_FORMAT = 'trail-routes-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_BYTES = 5 * BYTES_PER_MEGABYTE;

/** What a UTF-8 decoder emits for each invalid byte sequence. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/** The fields that every version of the format has. */
const headerSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.unknown().optional(),
});

const backupFileSchema = headerSchema.extend({
    version: z.literal(BACKUP_VERSION),
    dataVersion: z.string(),
    exportedAt: timestampSchema,
    routes: z.array(savedRouteSchema),
});

export type BackupFile = z.infer<typeof backupFileSchema>;

export type BackupError =
    | { cause: 'tooLarge' | 'unreadable' | 'empty' | 'notUtf8' | 'malformed' | 'otherFormat' }
    | { cause: 'newerVersion'; version: number }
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

function describeInvalidPath([field, routeIndex, routeField]: PropertyKey[]): BackupError {
    return routeField === undefined
        ? { cause: 'invalidField', field: String(field) }
        : { cause: 'invalidRoute', routeNumber: Number(routeIndex) + 1, field: String(routeField) };
}

function validateBackupJson(json: unknown): BackupResult {
    const header = headerSchema.safeParse(json);
    if (!header.success) {
        return rejectBackup({ cause: 'otherFormat' });
    }
    const { version } = header.data;
    if (typeof version === 'number' && version > BACKUP_VERSION) {
        return rejectBackup({ cause: 'newerVersion', version });
    }
    const result = backupFileSchema.safeParse(json);
    return result.success
        ? { status: 'valid', backup: result.data }
        : rejectBackup(describeInvalidPath(result.error.issues[0].path));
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
    return validateBackupJson(json);
}
