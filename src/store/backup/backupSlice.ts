import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BackupError } from '../../domain/backup/backupFile';
import type { ImportPreview } from '../../domain/backup/importPreview';
import type { RouteWriteError } from '../savedRoutes/updateSavedRoutes';

/** One runs at a time: the system rejects a second share sheet or file picker. */
type BackupOperation = 'export' | 'read' | 'import';

interface BackupState {
    operation: BackupOperation | null;
    /** A valid file that awaits the choice between merge and replace. */
    preview: ImportPreview | null;
    fileError: BackupError | null;
    writeError: RouteWriteError | null;
}

const initialState: BackupState = {
    operation: null,
    preview: null,
    fileError: null,
    writeError: null,
};

export const backupSlice = createSlice({
    name: 'backup',
    initialState,
    reducers: {
        operationStarted(state, { payload: operation }: PayloadAction<BackupOperation>) {
            state.operation = operation;
            state.writeError = null;
        },
        fileAccepted: (_state, { payload: preview }: PayloadAction<ImportPreview>) => ({
            ...initialState,
            preview,
        }),
        fileRejected: (_state, { payload: fileError }: PayloadAction<BackupError>) => ({
            ...initialState,
            fileError,
        }),
        importFailed(state, { payload: writeError }: PayloadAction<RouteWriteError>) {
            state.operation = null;
            state.writeError = writeError;
        },
        backupStateReset: () => initialState,
    },
    selectors: {
        selectBackupOperation: (state) => state.operation,
        selectImportPreview: (state) => state.preview,
        selectBackupFileError: (state) => state.fileError,
        selectImportWriteError: (state) => state.writeError,
    },
});

export const { operationStarted, fileAccepted, fileRejected, importFailed, backupStateReset } =
    backupSlice.actions;
export const {
    selectBackupOperation,
    selectImportPreview,
    selectBackupFileError,
    selectImportWriteError,
} = backupSlice.selectors;
