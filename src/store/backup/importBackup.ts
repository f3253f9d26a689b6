import {
    type BackupResult,
    MAX_BACKUP_SIZE_BYTES,
    parseBackupFile,
    rejectBackup,
} from '../../domain/backup/backupFile';
import { createImportPreview, type ImportPreview } from '../../domain/backup/importPreview';
import { mergeRoutes } from '../../domain/savedRoutes/routeList';
import { i18n } from '../../i18n/i18n';
import type { FileService } from '../../services/files';
import { updateSavedRoutes } from '../savedRoutes/updateSavedRoutes';
import { selectNetwork } from '../selectNetwork';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';
import {
    backupStateReset,
    fileAccepted,
    fileRejected,
    importFailed,
    operationStarted,
    selectBackupOperation,
    selectImportPreview,
} from './backupSlice';

type ImportMode = 'merge' | 'replace';

/** Resolves to null when the user cancels the picker. */
async function readPickedBackup(files: FileService): Promise<BackupResult | null> {
    try {
        const file = await files.pickFile();
        if (!file) {
            return null;
        }
        return file.sizeBytes > MAX_BACKUP_SIZE_BYTES
            ? rejectBackup({ cause: 'tooLarge' })
            : parseBackupFile(await file.readText());
    } catch {
        return rejectBackup({ cause: 'unreadable' });
    }
}

/** Picks and validates a file. The saved routes do not change until `importBackup`. */
export function pickBackupFile(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { files }) => {
        if (selectBackupOperation(getState())) {
            return;
        }
        dispatch(operationStarted('read'));
        const result = await readPickedBackup(files);
        if (!result) {
            dispatch(backupStateReset());
        } else if (result.status === 'invalid') {
            dispatch(fileRejected(result.error));
        } else {
            dispatch(fileAccepted(createImportPreview(selectNetwork(getState()), result.backup)));
        }
    };
}

function formatImportResult({ usableRoutes, skippedCount }: ImportPreview): string {
    const importedText = i18n.t('backup.result.imported', { count: usableRoutes.length });
    return skippedCount === 0
        ? importedText
        : `${importedText} ${i18n.t('backup.result.skipped', { count: skippedCount })}`;
}

/** Stores the usable routes of the picked file in a single write. */
export function importBackup(mode: ImportMode): AppThunk<Promise<void>> {
    return async (dispatch, getState, { system }) => {
        const preview = selectImportPreview(getState());
        if (!preview?.usableRoutes.length || selectBackupOperation(getState())) {
            return;
        }
        dispatch(operationStarted('import'));
        const error = await dispatch(
            updateSavedRoutes((routes) =>
                mergeRoutes(
                    mode === 'merge' ? routes : [],
                    preview.usableRoutes,
                    system.createUuid,
                ),
            ),
        );
        if (error) {
            dispatch(importFailed(error));
        } else {
            dispatch(backupStateReset());
            dispatch(snackbarShown({ message: formatImportResult(preview) }));
        }
    };
}
