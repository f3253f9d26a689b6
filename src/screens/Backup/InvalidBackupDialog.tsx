import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/Dialog/ConfirmDialog';
import { type BackupError, MAX_BACKUP_SIZE_MB } from '../../domain/backup/backupFile';
import { MAX_ROUTE_COUNT } from '../../domain/savedRoutes/routeLimits';
import { backupStateReset } from '../../store/backup/backupSlice';
import { pickBackupFile } from '../../store/backup/importBackup';
import { useAppDispatch } from '../../store/hooks';

export function InvalidBackupDialog({ error }: { error: BackupError }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <ConfirmDialog
            title={t('backup.invalid.title')}
            message={t(`backup.invalid.${error.cause}`, {
                ...error,
                limit: MAX_ROUTE_COUNT,
                megabytes: MAX_BACKUP_SIZE_MB,
            })}
            confirmLabel={t('backup.import.pickAnother')}
            onConfirm={() => dispatch(pickBackupFile())}
            onDismiss={() => dispatch(backupStateReset())}
        />
    );
}
