import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StorageEntryName } from '../../storage/storageEntry';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    readFailuresDismissed,
    recoveriesDismissed,
    selectRecoveredNames,
    selectUnreadableNames,
} from '../../store/persistence/persistenceSlice';
import {
    resetUnreadableValues,
    retryUnreadableValues,
} from '../../store/persistence/restoreStoredValues';
import { Button } from '../Controls/Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';

/** Tells the user about stored data that is unreadable or was damaged. */
export function StorageDialogs(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const unreadableNames = useAppSelector(selectUnreadableNames);
    const recoveredNames = useAppSelector(selectRecoveredNames);

    function formatEntries(names: StorageEntryName[]): string {
        return names.map((name) => t(`storage.entry.${name}`)).join(', ');
    }

    function dismissRecoveries(): void {
        dispatch(recoveriesDismissed());
    }

    if (unreadableNames.length > 0) {
        return <UnreadableDataDialog entries={formatEntries(unreadableNames)} />;
    }
    if (recoveredNames.length === 0) {
        return null;
    }
    return (
        <Dialog
            title={t('storage.recovered.title')}
            message={t('storage.recovered.message', { entries: formatEntries(recoveredNames) })}
            onDismiss={dismissRecoveries}
            actions={<Button label={t('common.action.ok')} onPress={dismissRecoveries} />}
        />
    );
}

function UnreadableDataDialog({ entries }: { entries: string }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [isConfirmingReset, setIsConfirmingReset] = useState(false);

    function dismissFailures(): void {
        dispatch(readFailuresDismissed());
    }

    if (isConfirmingReset) {
        return (
            <ConfirmDialog
                title={t('storage.reset.title')}
                message={t('storage.reset.message', { entries })}
                confirmLabel={t('storage.reset.confirm')}
                isDestructive
                onConfirm={() => dispatch(resetUnreadableValues())}
                onDismiss={() => setIsConfirmingReset(false)}
            />
        );
    }
    return (
        <Dialog
            title={t('storage.unreadable.title')}
            message={t('storage.unreadable.message', { entries })}
            onDismiss={dismissFailures}
            actions={
                <>
                    <Button
                        label={t('common.action.retry')}
                        onPress={() => dispatch(retryUnreadableValues())}
                    />
                    <Button
                        label={t('storage.unreadable.later')}
                        variant="tonal"
                        onPress={dismissFailures}
                    />
                    <Button
                        label={t('storage.unreadable.reset')}
                        variant="dangerText"
                        onPress={() => setIsConfirmingReset(true)}
                    />
                </>
            }
        />
    );
}
