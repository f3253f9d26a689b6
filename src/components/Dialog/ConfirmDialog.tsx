import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Controls/Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
    confirmLabel: string;
    isDestructive?: boolean;
    onConfirm(): void;
}

export function ConfirmDialog({
    confirmLabel,
    isDestructive = false,
    onConfirm,
    ...dialogProps
}: ConfirmDialogProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Dialog
            {...dialogProps}
            actions={
                <>
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? 'danger' : 'filled'}
                        onPress={onConfirm}
                    />
                    <Button
                        label={t('common.action.cancel')}
                        variant="tonal"
                        onPress={dialogProps.onDismiss}
                    />
                </>
            }
        />
    );
}
