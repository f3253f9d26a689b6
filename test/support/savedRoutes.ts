import type { SavedRoute } from '../../src/domain/savedRoutes/savedRoute';
import { pickBackupFile } from '../../src/store/backup/importBackup';
import { selectSavedRoutes } from '../../src/store/savedRoutes/savedRoutesSlice';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { ROUTES_KEY } from '../fixtures/savedRoutes';
import { getSnackbarMessage, startStore } from './startStore';

export function createServicesWithRoutes(routes: SavedRoute[]) {
    return createFakeServices({ stored: { routes } });
}

export function readStoredRoutes({ keyValueStore }: FakeServices): SavedRoute[] {
    return JSON.parse(keyValueStore.values.get(ROUTES_KEY) ?? '[]');
}

/** Makes the file picker return `content`, which is decoded as UTF-8 when it is read. */
export function stubPickedFile({ files }: FakeServices, content: string | Buffer, overrides = {}) {
    const bytes = Buffer.from(content);
    const file = {
        name: 'backup.json',
        sizeBytes: bytes.length,
        readText: jest.fn().mockResolvedValue(bytes.toString()),
        ...overrides,
    };
    files.pickFile.mockResolvedValue(file);
    return file;
}

export function getSharedFile({ files }: FakeServices) {
    return files.shareFile.mock.lastCall[0];
}

export async function startRoutesStore(routes: SavedRoute[] = []) {
    const { store, services } = await startStore({ services: createServicesWithRoutes(routes) });
    return {
        ...store,
        services,
        getRoutes: () => selectSavedRoutes(store.getState()),
        getStoredRoutes: () => readStoredRoutes(services),
        getSnackbarMessage: () => getSnackbarMessage(store),
        async pickFile(content: string | Buffer, overrides = {}) {
            const file = stubPickedFile(services, content, overrides);
            await store.dispatch(pickBackupFile());
            return file;
        },
    };
}
