import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Controls/Button';
import { Footnote } from '../../components/Footnote';
import { ScrollScreen } from '../../components/Screen/Screen';
import {
    selectBackupFileError,
    selectBackupOperation,
    selectImportPreview,
} from '../../store/backup/backupSlice';
import { exportBackup } from '../../store/backup/exportBackup';
import { pickBackupFile } from '../../store/backup/importBackup';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    selectAreSavedRoutesLoaded,
    selectSavedRouteCount,
} from '../../store/savedRoutes/savedRoutesSlice';
import { BackupCard } from './BackupCard';
import { ImportDialog } from './ImportDialog';
import { InvalidBackupDialog } from './InvalidBackupDialog';

export function BackupScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const routeCount = useAppSelector(selectSavedRouteCount);
    const operation = useAppSelector(selectBackupOperation);
    const preview = useAppSelector(selectImportPreview);
    const fileError = useAppSelector(selectBackupFileError);
    const isLoaded = useAppSelector(selectAreSavedRoutesLoaded);
    const hasRoutes = routeCount > 0;
    const noRoutesText = t(isLoaded ? 'backup.export.noRoutes' : 'savedRoutes.unreadable.title');

    return (
        <ScrollScreen overline={t('backup.overline')} title={t('backup.title')}>
            <BackupCard
                icon="tray-arrow-up"
                title={t('backup.export.title')}
                subtitle={
                    hasRoutes ? t('savedRoutes.routeCount', { count: routeCount }) : noRoutesText
                }
                message={t('backup.export.message')}
            >
                <Button
                    label={t('backup.export.action')}
                    variant={hasRoutes ? 'filled' : 'tonal'}
                    disabled={!hasRoutes}
                    isLoading={operation === 'export'}
                    onPress={() => dispatch(exportBackup())}
                />
            </BackupCard>
            <BackupCard
                icon="tray-arrow-down"
                title={t('backup.import.title')}
                subtitle={t('backup.import.subtitle')}
                message={t('backup.import.message')}
            >
                <Button
                    label={t('backup.import.action')}
                    variant={hasRoutes ? 'tonal' : 'filled'}
                    isLoading={operation === 'read'}
                    onPress={() => dispatch(pickBackupFile())}
                />
            </BackupCard>
            <Footnote icon="lock-outline" text={t('backup.footnote')} />
            {preview && <ImportDialog preview={preview} />}
            {fileError && <InvalidBackupDialog error={fileError} />}
        </ScrollScreen>
    );
}
