import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readOsmExtract } from './geoJson';

const directory = mkdtempSync(path.join(tmpdir(), 'limba-geojson-'));
const filePath = path.join(directory, 'trails.geojson');

afterAll(() => rmSync(directory, { recursive: true }));

describe('readOsmExtract', () => {
    it('reads a file with a byte order mark', () => {
        writeFileSync(filePath, '\uFEFF{"features":[]}\r\n');

        expect(readOsmExtract(filePath)).toEqual({ features: [] });
    });

    it.each(['{"features":[', '{"elements":[]}', ''])('names the file that contains %j', (text) => {
        writeFileSync(filePath, text);

        expect(() => readOsmExtract(filePath)).toThrow('trails.geojson is not a GeoJSON');
    });
});
