import { z } from 'zod';

import { parseTable } from './readTable';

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
});
