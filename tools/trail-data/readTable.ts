import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

export const TABLE_DIRECTORY = path.join(__dirname, 'tables');

/** `location` is `file:line`, for error messages. */
export type TableRow<Fields> = Fields & { location: string };

interface ParsedRecord {
    record: Record<string, string>;
    info: { lines: number };
}

function parseRecords(text: string, fileName: string): ParsedRecord[] {
    try {
        return parse<ParsedRecord>(text, {
            bom: true,
            columns: true,
            info: true,
            record_delimiter: ['\r\n', '\n'],
            skip_empty_lines: true,
            skip_records_with_empty_values: true,
            trim: true,
        });
    } catch (error) {
        throw new Error(`${fileName}: ${(error as Error).message}`, { cause: error });
    }
}

/** Parses CSV text with a header line. An empty cell reaches `rowSchema` as `undefined`. */
export function parseTable<Fields extends object>(
    text: string,
    fileName: string,
    rowSchema: z.ZodType<Fields>,
): TableRow<Fields>[] {
    return parseRecords(text, fileName).map(({ record, info }) => {
        const location = `${fileName}:${info.lines}`;
        const filledCells = Object.entries(record).filter(([, value]) => value !== '');
        const result = rowSchema.safeParse(Object.fromEntries(filledCells));
        if (!result.success) {
            const [issue] = result.error.issues;
            throw new Error(`${location}: column "${issue.path.join('.')}": ${issue.message}`);
        }
        return { ...result.data, location };
    });
}

/** A relative `filePath` is resolved against `TABLE_DIRECTORY`. */
export function readTable<Fields extends object>(
    filePath: string,
    rowSchema: z.ZodType<Fields>,
): TableRow<Fields>[] {
    const text = readFileSync(path.resolve(TABLE_DIRECTORY, filePath), 'utf8');
    return parseTable(text, path.basename(filePath), rowSchema);
}

export function createRowError(row: TableRow<object>, reason: string): Error {
    return new Error(`${row.location}: ${reason}`);
}
