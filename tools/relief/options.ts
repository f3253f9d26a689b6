import path from 'node:path';
import { parseArgs } from 'node:util';

import { isWithinBounds } from '../../src/domain/geo/geometry';
import { RELIEF_BOUNDS, RELIEF_MAX_ZOOM, RELIEF_MIN_ZOOM } from '../../src/domain/relief/coverage';
import type { Crop } from './renderCrop';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const USAGE =
    'Usage: npm run build:relief -- --source-directory DIRECTORY ' +
    '[--output-directory DIRECTORY] [--crop LAT,LON,ZOOM]...';

export interface BuildOptions {
    sourceDirectory: string;
    outputDirectory: string;
    /** When there are any, they are rendered instead of the archive. */
    crops: Crop[];
}

function parseCrop(text: string): Crop {
    const [lat, lon, zoom] = text.split(',').map(Number);
    if (!isWithinBounds({ lat, lon }, RELIEF_BOUNDS)) {
        const { south, north, west, east } = RELIEF_BOUNDS;
        throw new Error(`--crop ${text}: LAT must be ${south}-${north} and LON ${west}-${east}.`);
    }
    if (!Number.isInteger(zoom) || zoom < RELIEF_MIN_ZOOM || zoom > RELIEF_MAX_ZOOM) {
        throw new Error(
            `--crop ${text}: ZOOM must be an integer from ${RELIEF_MIN_ZOOM} to ${RELIEF_MAX_ZOOM}.`,
        );
    }
    return { lat, lon, zoom };
}

export function parseOptions(args: string[]): BuildOptions {
    const { values } = parseArgs({
        args,
        options: {
            'source-directory': { type: 'string' },
            'output-directory': { type: 'string' },
            crop: { type: 'string', multiple: true, default: [] },
        },
    });
    if (!values['source-directory']) {
        throw new Error(`--source-directory is required.\n${USAGE}`);
    }
    const crops = values.crop.map(parseCrop);
    const defaultDirectory = crops.length > 0 ? 'screenshots/relief' : 'assets/map';
    return {
        sourceDirectory: values['source-directory'],
        outputDirectory:
            values['output-directory'] ?? path.join(PROJECT_DIRECTORY, defaultDirectory),
        crops,
    };
}
