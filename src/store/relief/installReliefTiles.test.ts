import { startStore } from '../../../test/support/startStore';
import { InsufficientStorageError } from '../../services/reliefTiles/reliefTileStore';
import { installReliefTiles } from './installReliefTiles';

/** Starts an installation that has reported 0% and never finishes. */
async function startInstallation() {
    const { store, services } = await startStore();
    const { installTiles } = services.reliefTiles;
    installTiles.mockReturnValue(new Promise(() => {}));
    void store.dispatch(installReliefTiles());
    const [reportProgress] = installTiles.mock.calls[0];
    reportProgress(0);
    return { store, installTiles, reportProgress };
}

describe('installReliefTiles', () => {
    it('marks the tiles as installed', async () => {
        const { store } = await startStore();

        await store.dispatch(installReliefTiles());

        expect(store.getState().relief.status).toBe('installed');
    });

    it('stores the progress as a whole percentage', async () => {
        const { store, reportProgress } = await startInstallation();

        reportProgress(0.428);

        expect(store.getState().relief).toMatchObject({
            status: 'installing',
            progressPercent: 42,
        });
    });

    it('notifies subscribers once for each percentage', async () => {
        const { store, reportProgress } = await startInstallation();
        const subscriber = jest.fn();
        store.subscribe(subscriber);

        [0.421, 0.424, 0.428].forEach((fraction) => reportProgress(fraction));

        expect(subscriber).toHaveBeenCalledTimes(1);
    });

    it('starts no second installation while one runs', async () => {
        const { store, installTiles } = await startInstallation();

        await store.dispatch(installReliefTiles());

        expect(installTiles).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['insufficientStorage', new InsufficientStorageError()],
        ['unknown', new Error('EIO')],
    ])('stores the failure reason %s', async (failureReason, error) => {
        const { store, services } = await startStore();
        services.reliefTiles.installTiles.mockRejectedValue(error);

        await store.dispatch(installReliefTiles());

        expect(store.getState().relief).toMatchObject({ status: 'failed', failureReason });
    });

    it('clears a failure when a retry succeeds', async () => {
        const { store, services } = await startStore();
        services.reliefTiles.installTiles.mockRejectedValueOnce(new InsufficientStorageError());
        await store.dispatch(installReliefTiles());

        await store.dispatch(installReliefTiles());

        expect(store.getState().relief).toMatchObject({ status: 'installed', failureReason: null });
    });
});
