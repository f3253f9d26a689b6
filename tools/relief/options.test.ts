import path from 'node:path';

import { parseOptions } from './options';

const SOURCE_ARGUMENTS = ['--source-directory', 'sources'];

describe('parseOptions', () => {
    it('writes the archive to assets/map by default', () => {
        expect(parseOptions(SOURCE_ARGUMENTS).outputDirectory).toBe(path.resolve('assets/map'));
    });

    it('writes crops outside the assets', () => {
        expect(parseOptions([...SOURCE_ARGUMENTS, '--crop', '49.2,20.07,14'])).toMatchObject({
            crops: [{ lat: 49.2, lon: 20.07, zoom: 14 }],
            outputDirectory: path.resolve('screenshots/relief'),
        });
    });

    it('requires --source-directory', () => {
        expect(() => parseOptions([])).toThrow('--source-directory is required');
    });

    it.each([
        ['20.07,49.2,14', 'LAT must be 49.08-49.35'],
        ['49.2,20.07', 'ZOOM must be an integer from 9 to 15'],
        ['49.2,20.07,16', 'ZOOM must be an integer from 9 to 15'],
    ])('rejects --crop %s', (crop, expectedMessage) => {
        expect(() => parseOptions([...SOURCE_ARGUMENTS, '--crop', crop])).toThrow(expectedMessage);
    });
});
