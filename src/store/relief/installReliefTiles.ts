import { InsufficientStorageError } from '../../services/reliefTiles/reliefTileStore';
import type { AppThunk } from '../types';
import {
    reliefInstallFailed,
    reliefInstallProgressed,
    reliefInstallSucceeded,
    selectReliefStatus,
} from './reliefSlice';

/** Installs the bundled tiles unless an installation is running. After a failure it retries. */
export function installReliefTiles(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { reliefTiles }) => {
        if (selectReliefStatus(getState()) === 'installing') {
            return;
        }

        let reportedPercent: number | undefined;
        function reportProgress(fraction: number): void {
            const percent = Math.floor(fraction * 100);
            if (percent !== reportedPercent) {
                reportedPercent = percent;
                dispatch(reliefInstallProgressed(percent));
            }
        }

        try {
            await reliefTiles.installTiles(reportProgress);
            dispatch(reliefInstallSucceeded());
        } catch (error) {
            const isDiskFull = error instanceof InsufficientStorageError;
            dispatch(reliefInstallFailed(isDiskFull ? 'insufficientStorage' : 'unknown'));
        }
    };
}
