import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

const TABLE_DIRECTORY = path.join(__dirname, 'tables');

/** `location` is `file:line`, for error messages. */
export type TableRow<Fields> = Fields & { location: string };

interface ParsedRecord {
    record: Record<string, string>;
    info: { lines: number };
}

/** An object schema with one key for each required column. */
type RowSchema<Fields> = z.ZodType<Fields> & { shape: object };

/** Without this check, a misspelt optional column would be read as a column of empty cells. */
function validateHeader(header: string[], requiredColumns: readonly string[]): string[] {
    if (!requiredColumns.every((column) => header.includes(column))) {
        throw new Error(
            `expected the comma-separated columns "${requiredColumns.join()}", got "${header.join()}"`,
        );
    }
    return header;
}

function parseRecords(
    text: string,
    fileName: string,
    requiredColumns: readonly string[],
): ParsedRecord[] {
    try {
        return parse<ParsedRecord>(text, {
            bom: true,
            columns: (header) => validateHeader(header, requiredColumns),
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
    rowSchema: RowSchema<Fields>,
): TableRow<Fields>[] {
    return parseRecords(text, fileName, Object.keys(rowSchema.shape)).map(({ record, info }) => {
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
    rowSchema: RowSchema<Fields>,
): TableRow<Fields>[] {
    const fileName = path.basename(filePath);
    const bytes = readFileSync(path.resolve(TABLE_DIRECTORY, filePath));
    if (!isUtf8(bytes)) {
        throw new Error(`${fileName}: the file encoding must be UTF-8`);
    }
    return parseTable(bytes.toString(), fileName, rowSchema);
}

export function createRowError(row: TableRow<object>, reason: string): Error {
    return new Error(`${row.location}: ${reason}`);
}
