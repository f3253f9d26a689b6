import { createSavedRoutes } from '../../../test/fixtures/savedRoutes';
import { getSharedFile, startRoutesStore } from '../../../test/support/savedRoutes';
import { exportBackup } from './exportBackup';

const ROUTES = createSavedRoutes(2);

describe('exportBackup', () => {
    it('shares a JSON file named by the date', async () => {
        const store = await startRoutesStore(ROUTES);

        await store.dispatch(exportBackup());

        expect(getSharedFile(store.services)).toMatchObject({
            name: 'limba-routes-2027-07-15.json',
            mimeType: 'application/json',
        });
    });

    it('writes the header and every route', async () => {
        const store = await startRoutesStore(ROUTES);

        await store.dispatch(exportBackup());

        expect(JSON.parse(getSharedFile(store.services).text)).toEqual({
            format: 'trail-routes-backup',
            version: 1,
            dataVersion: store.getState().network.dataVersion,
            exportedAt: '2027-07-15T06:00:00.000Z',
            routes: ROUTES,
        });
    });

    it('opens one share sheet for two concurrent calls', async () => {
        const store = await startRoutesStore(ROUTES);

        await Promise.all([store.dispatch(exportBackup()), store.dispatch(exportBackup())]);

        expect(store.services.files.shareFile).toHaveBeenCalledTimes(1);
    });

    it('reports a file that cannot be written', async () => {
        const store = await startRoutesStore(ROUTES);
        store.services.files.shareFile.mockRejectedValue(new Error('disk is full'));

        await store.dispatch(exportBackup());

        expect(store.getSnackbarMessage()).toMatch(/^Could not create the backup file/);
    });
});
