import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { JsonStorage } from '../../src/storage/JsonStorage';
import { createAppStore } from '../../src/store/createAppStore';
import { selectSnackbarContent } from '../../src/store/snackbar/snackbarSlice';
import { initializeStore } from '../../src/store/startup';
import type { AppStore } from '../../src/store/types';
import { createFakeServices } from '../fakes/createFakeServices';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stopWatchers) => stopWatchers()));

/** Starts the store without a UI. Passing the same `services` again simulates a restart. */
export async function startStore({
    services = createFakeServices(),
    network = loadBundledNetwork(),
} = {}) {
    services.storage = new JsonStorage(services.keyValueStore);
    const store = createAppStore(services, network);
    stopFunctions.push(await initializeStore(store, services));
    return { store, services };
}

export function getSnackbarMessage(store: AppStore) {
    return selectSnackbarContent(store.getState())?.message;
}
