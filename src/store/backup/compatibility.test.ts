import { readFileSync } from 'node:fs';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { startRoutesStore } from '../../../test/support/savedRoutes';
import { startStore } from '../../../test/support/startStore';
import { findSection } from '../../domain/network/lookup';
import { selectRecoveredNames } from '../persistence/persistenceSlice';
import { selectSavedRouteResult } from '../savedRoutes/savedRouteSelectors';
import { selectSavedRoutes } from '../savedRoutes/savedRoutesSlice';
import { importBackup } from './importBackup';

// Users hold data like these fixtures. Never edit them: add files for a new version.
const BACKUP_TEXT = readFileSync('test/fixtures/compatibility/backup-v1.json', 'utf8');
const STORED_TEXT = readFileSync('test/fixtures/compatibility/stored-routes-v1.json', 'utf8');

async function loadStoredFixture() {
    const services = createFakeServices();
    services.keyValueStore.values.set('limba/routes/v1', STORED_TEXT);
    const { store } = await startStore({ services });
    return store.getState();
}

describe('version 1 data', () => {
    it('imports every route of the backup file', async () => {
        const store = await startRoutesStore();
        await store.pickFile(BACKUP_TEXT);

        await store.dispatch(importBackup('replace'));

        expect(store.getRoutes()).toMatchObject(JSON.parse(BACKUP_TEXT).routes);
    });

    it('loads every stored route without recovery', async () => {
        const state = await loadStoredFixture();

        expect(selectSavedRoutes(state)).toMatchObject(JSON.parse(STORED_TEXT));
        expect(selectRecoveredNames(state)).toEqual([]);
    });

    it('computes every stored route on the bundled network', async () => {
        const state = await loadStoredFixture();

        const statuses = selectSavedRoutes(state).map(
            (route) => selectSavedRouteResult(state, route)?.status,
        );

        expect(statuses).toEqual(['found', 'found']);
    });

    it('finds the avoided section in the bundled network', async () => {
        const state = await loadStoredFixture();

        const [sectionId] = selectSavedRoutes(state)[1].avoidedSectionIds!;

        expect(findSection(state.network, sectionId)).toBeDefined();
    });
});
