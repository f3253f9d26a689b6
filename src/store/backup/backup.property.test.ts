import * as fc from 'fast-check';

import {
    createBackupText,
    createSavedRoute,
    createSavedRoutes,
} from '../../../test/fixtures/savedRoutes';
import { getSharedFile, startRoutesStore } from '../../../test/support/savedRoutes';
import { routesEntry } from '../../storage/routesEntry';
import { selectBackupFileError } from './backupSlice';
import { exportBackup } from './exportBackup';
import { importBackup } from './importBackup';

const SEED = 2499;
const SAVED_ROUTES = createSavedRoutes(2);
const IMPORTED_ROUTES = [
    createSavedRoute(3, { name: 'Świnica', tripDate: '2027-08-01', maxDifficulty: 4 }),
    createSavedRoute(4, { startTime: '06:30', avoidedSectionIds: ['a--b'] }),
];
const BACKUP_BYTES = Buffer.from(createBackupText(IMPORTED_ROUTES));

const modeArbitrary = fc.constantFrom('merge', 'replace');
const timestampArbitrary = fc
    .integer({ min: 0, max: Date.UTC(2100, 0) })
    .map((epochMs) => new Date(epochMs).toISOString());
const routeArbitrary = fc.record(
    {
        id: fc.uuid(),
        name: fc
            .string({ unit: 'binary', minLength: 1, maxLength: 60, size: 'max' })
            .filter((name) => name === name.trim() && !/\p{Cc}/u.test(name)),
        goal: fc.constantFrom('quickest', 'shortest'),
        pointIds: fc.array(fc.constantFrom('kuznice', 'giewont', 'rysy', 'krivan'), {
            minLength: 2,
            maxLength: 20,
        }),
        createdAt: timestampArbitrary,
        updatedAt: timestampArbitrary,
        tripDate: timestampArbitrary.map((timestamp) => timestamp.slice(0, 10)),
        startTime: timestampArbitrary.map((timestamp) => timestamp.slice(11, 16)),
        maxDifficulty: fc.constantFrom(1, 2, 3, 4, 5),
        avoidedSectionIds: fc.array(fc.string()),
    },
    { requiredKeys: ['id', 'name', 'goal', 'pointIds', 'createdAt', 'updatedAt'] },
);

/** Replaces a byte range of a valid backup. Some results are still valid. */
const mutatedBytesArbitrary = fc
    .tuple(
        fc.nat(BACKUP_BYTES.length),
        fc.oneof(fc.nat(2), fc.nat(BACKUP_BYTES.length)),
        fc.oneof(fc.uint8Array({ maxLength: 2 }), fc.string({ maxLength: 2 })),
    )
    .map(([startIndex, deleteCount, insertion]) =>
        Buffer.concat([
            BACKUP_BYTES.subarray(0, startIndex),
            Buffer.from(insertion),
            BACKUP_BYTES.subarray(startIndex + deleteCount),
        ]),
    );

/** No field of the format accepts any of these values. */
const invalidValueArbitrary = fc.oneof(
    fc.constantFrom(null, true, false, [null]),
    fc.integer({ max: 0 }),
    fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 1 })),
);
const invalidTextArbitrary = fc.oneof(
    fc
        .tuple(
            fc.constantFrom('format', 'version', 'dataVersion', 'exportedAt', 'routes'),
            invalidValueArbitrary,
        )
        .map(([field, value]) => createBackupText(IMPORTED_ROUTES, { [field]: value })),
    fc
        .tuple(fc.constantFrom(...IMPORTED_ROUTES.flatMap(Object.keys)), invalidValueArbitrary)
        .map(([field, value]) =>
            createBackupText([IMPORTED_ROUTES[0], { ...IMPORTED_ROUTES[1], [field]: value }]),
        ),
);

async function importFile(content, mode) {
    const store = await startRoutesStore(SAVED_ROUTES);
    await store.pickFile(content);
    const isRejected = selectBackupFileError(store.getState()) !== null;
    await store.dispatch(importBackup(mode));
    return { isRejected, storedRoutes: store.getStoredRoutes() };
}

it('returns the same routes after export and import', async () => {
    const routesArbitrary = fc.uniqueArray(routeArbitrary, {
        minLength: 1,
        selector: (route) => route.id,
    });
    const property = fc.asyncProperty(routesArbitrary, async (routes) => {
        const store = await startRoutesStore(routes);
        await store.dispatch(exportBackup());

        const { storedRoutes } = await importFile(getSharedFile(store.services).text, 'replace');

        expect(storedRoutes).toEqual(routes);
    });
    await fc.assert(property, { seed: SEED, numRuns: 100 });
});

it('rejects a backup with an invalid value in any field, and stores nothing', async () => {
    const property = fc.asyncProperty(invalidTextArbitrary, modeArbitrary, async (text, mode) => {
        expect(await importFile(text, mode)).toEqual({
            isRejected: true,
            storedRoutes: SAVED_ROUTES,
        });
    });
    await fc.assert(property, { seed: SEED, numRuns: 200 });
});

it('changes the stored routes only when the mutated bytes are still a valid backup', async () => {
    const outcomes = new Set();
    const property = fc.asyncProperty(mutatedBytesArbitrary, modeArbitrary, async (bytes, mode) => {
        const { isRejected, storedRoutes } = await importFile(bytes, mode);

        outcomes.add(isRejected);
        if (isRejected) {
            expect(storedRoutes).toEqual(SAVED_ROUTES);
            return;
        }
        const json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
        expect(json).toMatchObject({ format: 'trail-routes-backup', version: 1 });
        expect(routesEntry.decode(json.routes).isDamaged).toBe(false);
        expect(routesEntry.decode(storedRoutes)).toEqual({ value: storedRoutes, isDamaged: false });
    });

    await fc.assert(property, { seed: SEED, numRuns: 400 });

    expect(outcomes).toEqual(new Set([true, false]));
});
