import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { parseTable, readTable } from './readTable';

const rowSchema = z.object({
    name: z.string(),
    minutes: z.coerce.number(),
    note: z.string().optional(),
});

const parseRows = (text: string) => parseTable(text, 'times.csv', rowSchema);

describe('parseTable', () => {
    it('gives each row its file and line', () => {
        expect(parseRows('name,minutes,note\n\nRysy,240,\n')).toEqual([
            { name: 'Rysy', minutes: 240, location: 'times.csv:3' },
        ]);
    });

    it('reads a spreadsheet export like a clean file', () => {
        expect(parseRows('\uFEFFname,minutes,note\r\n"Rysy", 240,\n,,\r\n\r\n')).toEqual(
            parseRows('name,minutes,note\nRysy,240,\n'),
        );
    });

    it('names the line and column of an invalid cell', () => {
        expect(() => parseRows('name,minutes,note\nRysy,long,\n')).toThrow(
            'times.csv:2: column "minutes"',
        );
    });

    it('names the file and line of a row with too many cells', () => {
        expect(() => parseRows('name,minutes,note\nRysy,240,a,b\n')).toThrow(/times.csv.*line 2/);
    });

    it.each([
        ['semicolon separators', 'name;minutes;note\r\nRysy;240;long, steep\r\n'],
        ['a misspelt optional column', 'name,minutes,notes\nRysy,240,steep\n'],
    ])('names the expected columns for a header with %s', (_, text) => {
        expect(() => parseRows(text)).toThrow(
            'times.csv: expected the comma-separated columns "name,minutes,note"',
        );
    });
});

describe('readTable', () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'limba-table-'));
    afterAll(() => rmSync(directory, { recursive: true }));

    it.each([
        ['Windows-1250', Buffer.from('name,minutes,note\r\nKalatówki,35,\r\n', 'latin1')],
        ['UTF-16', Buffer.from('\uFEFFname,minutes,note\r\nRysy,240,\r\n', 'utf16le')],
    ])('rejects a file encoded as %s', (_, bytes) => {
        const filePath = path.join(directory, 'times.csv');
        writeFileSync(filePath, bytes);

        expect(() => readTable(filePath, rowSchema)).toThrow(
            'times.csv: the file encoding must be UTF-8',
        );
    });
});
