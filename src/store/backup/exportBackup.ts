import { serializeBackupFile } from '../../domain/backup/backupFile';
import { getTatraDate } from '../../domain/calendar/tatraTime';
import { i18n } from '../../i18n/i18n';
import { selectSavedRoutes } from '../savedRoutes/savedRoutesSlice';
import { selectNetwork } from '../selectNetwork';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';
import { backupStateReset, operationStarted, selectBackupOperation } from './backupSlice';

/** Shows no success message, because the share sheet does not report whether it was cancelled. */
export function exportBackup(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { clock, files }) => {
        if (selectBackupOperation(getState())) {
            return;
        }
        dispatch(operationStarted('export'));
        const nowMs = clock.getNowMs();
        try {
            await files.shareFile({
                name: `limba-routes-${getTatraDate(nowMs)}.json`,
                mimeType: 'application/json',
                uti: 'public.json',
                text: serializeBackupFile({
                    dataVersion: selectNetwork(getState()).dataVersion,
                    exportedAt: new Date(nowMs).toISOString(),
                    routes: selectSavedRoutes(getState()),
                }),
            });
        } catch {
            dispatch(snackbarShown({ message: i18n.t('backup.export.failed') }));
        }
        dispatch(backupStateReset());
    };
}
