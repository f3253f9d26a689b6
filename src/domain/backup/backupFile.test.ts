import {
    createBackup,
    createBackupText,
    createSavedRoute,
    createSavedRoutes,
} from '../../../test/fixtures/savedRoutes';
import { parseBackupFile, serializeBackupFile } from './backupFile';

const ROUTE = createSavedRoute(1, { name: 'Téryho chata', startTime: '06:30' });
const BACKUP = createBackup([ROUTE]);
const TEXT = createBackupText([ROUTE]);

function reverseKeys(object) {
    return Object.fromEntries(Object.entries(object).reverse());
}

function getError(text: string) {
    const result = parseBackupFile(text);
    return result.status === 'invalid' ? result.error : null;
}

describe('valid backup', () => {
    it.each([
        ['a byte order mark', `\uFEFF${TEXT}`],
        ['CRLF line endings', `${TEXT}\n`.replaceAll('\n', '\r\n')],
        ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
        ['no whitespace', JSON.stringify(BACKUP)],
        ['escaped characters', TEXT.replace('é', '\\u00e9')],
        ['reordered keys', JSON.stringify(reverseKeys(createBackup([reverseKeys(ROUTE)])))],
        ['unknown fields', createBackupText([{ ...ROUTE, color: 'red' }], { device: 'phone' })],
    ])('gives the same result with %s', (_title, text) => {
        expect(parseBackupFile(text)).toEqual({ status: 'valid', backup: BACKUP });
    });

    it('needs no trip options', () => {
        expect(getError(createBackupText([createSavedRoute()]))).toBeNull();
    });

    it('can have as many routes as the app stores', () => {
        expect(getError(createBackupText(createSavedRoutes(500)))).toBeNull();
    });

    it('can have a replacement character in an exported name', () => {
        const backup = { ...BACKUP, routes: [createSavedRoute(1, { name: 'Rysy \uFFFD' })] };

        expect(parseBackupFile(serializeBackupFile(backup))).toEqual({ status: 'valid', backup });
    });
});

describe('invalid backup', () => {
    it.each([
        ['UTF-16 LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
        ['UTF-16 BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
        ['UTF-16 without a byte order mark', Buffer.from(createBackupText([]), 'utf16le')],
        ['a single-byte code page', Buffer.from(TEXT, 'latin1')],
    ])('names the encoding as the cause for %s', (_title, bytes) => {
        expect(getError(bytes.toString('utf8'))).toEqual({ cause: 'notUtf8' });
    });

    it.each([
        ['an empty file', '\uFEFF\r\n', 'empty'],
        ['plain text', 'Buy bread', 'otherFormat'],
        ['JSON null', 'null', 'otherFormat'],
        ['an array of routes', JSON.stringify([ROUTE]), 'otherFormat'],
        ['another format', createBackupText([], { format: 'geojson' }), 'otherFormat'],
        ['a truncated backup', TEXT.slice(0, -20), 'malformed'],
    ])('names the cause for %s', (_title, text, cause) => {
        expect(getError(text)).toEqual({ cause });
    });

    it('reports a higher version before any other field', () => {
        const text = JSON.stringify({ format: BACKUP.format, version: 2 });

        expect(getError(text)).toEqual({ cause: 'newerVersion', version: 2 });
    });

    it('reports too many routes before validating any', () => {
        const text = createBackupText(Array(501).fill({}));

        expect(getError(text)).toEqual({ cause: 'tooManyRoutes', routeCount: 501 });
    });

    it.each([
        ['version', 0],
        ['version', '1'],
        ['dataVersion', undefined],
        ['exportedAt', 'yesterday'],
        ['routes', {}],
    ])('names the field %s when it is %j', (field, value) => {
        const text = createBackupText([ROUTE], { [field]: value });

        expect(getError(text)).toEqual({ cause: 'invalidField', field });
    });

    it.each([
        ['name', { ...ROUTE, name: ' ' }],
        ['maxDifficulty', { ...ROUTE, maxDifficulty: 6 }],
        ['id', null],
    ])('names the first invalid route and its field %s', (field, invalidRoute) => {
        const text = createBackupText([ROUTE, invalidRoute, {}]);

        expect(getError(text)).toEqual({ cause: 'invalidRoute', routeNumber: 2, field });
    });
});
