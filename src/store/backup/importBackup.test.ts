import {
    createBackupText,
    createSavedRoute,
    createSavedRoutes,
} from '../../../test/fixtures/savedRoutes';
import { startRoutesStore } from '../../../test/support/savedRoutes';
import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { selectBackupFileError, selectImportPreview, selectImportWriteError } from './backupSlice';
import { importBackup, pickBackupFile } from './importBackup';
import { selectImportChoices } from './selectImportChoices';

const SAVED_ROUTES = createSavedRoutes(2);
const NEW_ROUTE = createSavedRoute(901);
const UNUSABLE_ROUTE = createSavedRoute(902, { pointIds: ['kuznice', 'removed-point'] });

async function startImport(importedRoutes: SavedRoute[]) {
    const store = await startRoutesStore(SAVED_ROUTES);
    await store.pickFile(createBackupText(importedRoutes));
    return store;
}

describe('pickBackupFile', () => {
    it('counts usable and skipped routes without storing any', async () => {
        const store = await startImport([NEW_ROUTE, UNUSABLE_ROUTE]);

        expect(selectImportPreview(store.getState())).toMatchObject({
            usableRoutes: [NEW_ROUTE],
            skippedCount: 1,
        });
        expect(store.getStoredRoutes()).toEqual(SAVED_ROUTES);
    });

    it('leaves the state unchanged when the picker is cancelled', async () => {
        const store = await startRoutesStore(SAVED_ROUTES);
        const { backup, savedRoutes, snackbar } = store.getState();

        await store.dispatch(pickBackupFile());

        expect(store.getState()).toMatchObject({ backup, savedRoutes, snackbar });
    });

    it('opens one picker for two concurrent calls', async () => {
        const store = await startRoutesStore();

        await Promise.all([store.dispatch(pickBackupFile()), store.dispatch(pickBackupFile())]);

        expect(store.services.files.pickFile).toHaveBeenCalledTimes(1);
    });

    it.each([{ name: 'backup.json.txt' }, { name: 'DOC-0001' }, { sizeBytes: 5_000_000 }])(
        'accepts a file with %j',
        async (fileOverrides) => {
            const store = await startRoutesStore();

            await store.pickFile(createBackupText([NEW_ROUTE]), fileOverrides);

            expect(selectImportPreview(store.getState())?.usableRoutes).toEqual([NEW_ROUTE]);
        },
    );

    it.each([5_000_001, 50_000_000])('refuses %i bytes without reading them', async (sizeBytes) => {
        const store = await startRoutesStore();

        const file = await store.pickFile('', { sizeBytes });

        expect(selectBackupFileError(store.getState())).toEqual({ cause: 'tooLarge' });
        expect(file.readText).not.toHaveBeenCalled();
    });

    it('reports a file that cannot be read', async () => {
        const store = await startRoutesStore();

        await store.pickFile('', { readText: () => Promise.reject(new Error('access denied')) });

        expect(selectBackupFileError(store.getState())).toEqual({ cause: 'unreadable' });
    });
});

describe('merge', () => {
    it('keeps both copies of a route whose id collides', async () => {
        const store = await startImport([SAVED_ROUTES[0]]);

        await store.dispatch(importBackup('merge'));

        expect(store.getStoredRoutes()).toEqual([
            ...SAVED_ROUTES,
            { ...SAVED_ROUTES[0], id: expect.not.stringMatching(SAVED_ROUTES[0].id) },
        ]);
    });

    it('imports once for repeated calls', async () => {
        const store = await startImport([NEW_ROUTE]);

        await Promise.all([1, 2].map(() => store.dispatch(importBackup('merge'))));
        await store.dispatch(importBackup('merge'));

        expect(store.getStoredRoutes()).toEqual([...SAVED_ROUTES, NEW_ROUTE]);
    });

    it('counts skipped routes in the result message', async () => {
        const store = await startImport([NEW_ROUTE, UNUSABLE_ROUTE, UNUSABLE_ROUTE]);

        await store.dispatch(importBackup('merge'));

        expect(store.getSnackbarMessage()).toBe(
            'Imported 1 route. Skipped 2 routes with points that are not on this map.',
        );
    });

    it('stores nothing when the result would exceed the route limit', async () => {
        const store = await startImport(createSavedRoutes(499));

        await store.dispatch(importBackup('merge'));

        expect(selectImportWriteError(store.getState())).toBe('tooManyRoutes');
        expect(store.getStoredRoutes()).toEqual(SAVED_ROUTES);
    });
});

describe('replace', () => {
    it('replaces every route in a single write', async () => {
        const store = await startImport([NEW_ROUTE]);
        const setItem = jest.spyOn(store.services.keyValueStore, 'setItem');

        await store.dispatch(importBackup('replace'));

        expect(store.getStoredRoutes()).toEqual([NEW_ROUTE]);
        expect(setItem).toHaveBeenCalledTimes(1);
    });

    it('gives a new id to an id repeated in the file', async () => {
        const store = await startImport([NEW_ROUTE, NEW_ROUTE]);

        await store.dispatch(importBackup('replace'));

        expect(new Set(store.getStoredRoutes().map((route) => route.id)).size).toBe(2);
    });

    it('keeps both saved routes when the write fails', async () => {
        const store = await startImport([NEW_ROUTE]);
        store.services.keyValueStore.isFull = true;

        await store.dispatch(importBackup('replace'));

        expect(selectImportWriteError(store.getState())).toBe('writeFailed');
        expect(store.getRoutes()).toEqual(SAVED_ROUTES);
        expect(store.getStoredRoutes()).toEqual(SAVED_ROUTES);
    });

    it('deletes nothing when no route is usable', async () => {
        const store = await startImport([UNUSABLE_ROUTE]);

        await store.dispatch(importBackup('replace'));

        expect(store.getStoredRoutes()).toEqual(SAVED_ROUTES);
    });
});

describe('selectImportChoices with two saved routes', () => {
    it.each([
        [0, { canMerge: false, canReplace: false, limitError: null }],
        [498, { canMerge: true, canReplace: true, limitError: null }],
        [499, { canMerge: false, canReplace: true, limitError: 'tooManyRoutes' }],
    ])('for a file of %i routes returns %j', async (routeCount, expectedChoices) => {
        const store = await startImport(createSavedRoutes(routeCount));

        expect(selectImportChoices(store.getState())).toEqual(expectedChoices);
    });

    it('allows no mode for routes over the storage size limit', async () => {
        const avoidedSectionIds = ['x'.repeat(1_000_000)];
        const store = await startImport([{ ...NEW_ROUTE, avoidedSectionIds }]);

        expect(selectImportChoices(store.getState())).toEqual({
            canMerge: false,
            canReplace: false,
            limitError: 'routesTooLarge',
        });
    });
});
