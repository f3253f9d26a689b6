import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Point, SeasonalClosure, Section, TrailNetwork } from '../../src/domain/network/types';

export const NETWORK_FILE = path.join(__dirname, '../../assets/data/trail-network.json');

const HASH_LENGTH = 8;

/** Fixes the order of keys, which otherwise depends on the steps that built a record. */
const KEY_ORDER: (keyof Point | keyof Section | keyof SeasonalClosure)[] = [
    'id',
    'name',
    'namePl',
    'nameSk',
    'altNames',
    'type',
    'lat',
    'lon',
    'elevationM',
    'country',
    'isOnBorder',
    'importanceScore',
    'description',
    'descriptionPl',
    'descriptionSk',
    'fromPointId',
    'toPointId',
    'markColor',
    'extraMarkColors',
    'distanceM',
    'ascentM',
    'descentM',
    'timeForwardMin',
    'timeBackwardMin',
    'timeForwardSource',
    'timeBackwardSource',
    'difficulty',
    'hasChains',
    'isOneWay',
    'seasonalClosure',
    'from',
    'to',
    'geometry',
];

export function readNetworkFile(): TrailNetwork {
    return JSON.parse(readFileSync(NETWORK_FILE, 'utf8'));
}

function serializeRecords(records: readonly (Point | Section)[]): string {
    return `[\n${records.map((record) => JSON.stringify(record, KEY_ORDER)).join(',\n')}\n]`;
}

/** One record a line. `dataVersion` becomes its leading extract date and a hash of the records. */
export function serializeNetwork({ dataVersion, points, sections }: TrailNetwork): string {
    const records = `"points":${serializeRecords(points)},\n"sections":${serializeRecords(sections)}`;
    const [extractDate] = dataVersion.split('.');
    const hash = createHash('sha256').update(records).digest('hex').slice(0, HASH_LENGTH);
    return `{"dataVersion":"${extractDate}.${hash}",\n${records}}\n`;
}
