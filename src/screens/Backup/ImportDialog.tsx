import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Controls/Button';
import { ConfirmDialog } from '../../components/Dialog/ConfirmDialog';
import { Dialog } from '../../components/Dialog/Dialog';
import { Notice } from '../../components/Notice';
import { RouteWriteNotice } from '../../components/SavedRoute/RouteWriteNotice';
import type { ImportPreview } from '../../domain/backup/importPreview';
import { getTatraDate } from '../../domain/calendar/tatraTime';
import { formatDate } from '../../domain/format/dates';
import { MAX_ROUTE_COUNT, MAX_ROUTES_SIZE_MB } from '../../domain/savedRoutes/routeLimits';
import { backupStateReset, selectImportWriteError } from '../../store/backup/backupSlice';
import { importBackup } from '../../store/backup/importBackup';
import { selectImportChoices } from '../../store/backup/selectImportChoices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSavedRouteCount } from '../../store/savedRoutes/savedRoutesSlice';
import { selectLanguage } from '../../store/settings/language';
import { ImportCounts } from './ImportCounts';

/** Shows what a valid file holds, and offers each import mode that is possible. */
export function ImportDialog({ preview }: { preview: ImportPreview }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const language = useAppSelector(selectLanguage);
    const savedCount = useAppSelector(selectSavedRouteCount);
    const writeError = useAppSelector(selectImportWriteError);
    const { canMerge, canReplace, limitError } = useAppSelector(selectImportChoices);
    const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);

    function cancelImport(): void {
        dispatch(backupStateReset());
    }

    function replaceRoutes(): void {
        void dispatch(importBackup('replace'));
    }

    if (isConfirmingReplace) {
        return (
            <ConfirmDialog
                title={t('backup.replace.title')}
                message={
                    savedCount > 0
                        ? t('backup.replace.message', { count: savedCount })
                        : t('backup.replace.noSavedRoutes')
                }
                confirmLabel={t('backup.replace.confirm')}
                isDestructive={savedCount > 0}
                onConfirm={replaceRoutes}
                onDismiss={() => setIsConfirmingReplace(false)}
            >
                {writeError && <RouteWriteNotice error={writeError} />}
            </ConfirmDialog>
        );
    }

    const date = formatDate(getTatraDate(Date.parse(preview.exportedAt)), language);
    const hasUsableRoutes = preview.usableRoutes.length > 0;
    return (
        <Dialog
            title={t(hasUsableRoutes ? 'backup.preview.title' : 'backup.preview.noUsableRoutes')}
            message={t('backup.preview.date', { date })}
            onDismiss={cancelImport}
            actions={
                <>
                    {canMerge && (
                        <Button
                            label={t('backup.merge.action')}
                            onPress={() => dispatch(importBackup('merge'))}
                        />
                    )}
                    {canReplace && (
                        <Button
                            label={t('common.action.replace')}
                            variant="tonal"
                            onPress={() => setIsConfirmingReplace(true)}
                        />
                    )}
                    <Button
                        label={t(canReplace ? 'common.action.cancel' : 'common.action.close')}
                        variant={canReplace ? 'text' : 'tonal'}
                        onPress={cancelImport}
                    />
                </>
            }
        >
            {writeError && <RouteWriteNotice error={writeError} />}
            <ImportCounts preview={preview} />
            {limitError && (
                <Notice
                    icon="alert-circle-outline"
                    tone="warning"
                    title={t(canReplace ? 'backup.limit.mergeTitle' : 'backup.limit.importTitle')}
                    message={t(`backup.limit.${limitError}`, {
                        limit: MAX_ROUTE_COUNT,
                        megabytes: MAX_ROUTES_SIZE_MB,
                    })}
                />
            )}
            {canReplace && (
                <AppText variant="bodySmall" color="textMuted">
                    {canMerge && `${t('backup.merge.explanation')} `}
                    {t('backup.replace.explanation')}
                </AppText>
            )}
        </Dialog>
    );
}
