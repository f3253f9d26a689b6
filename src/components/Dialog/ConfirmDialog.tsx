import type { ReactElement } from 'react';

import { Button } from '../Controls/Button';
import { CancelButton } from './CancelButton';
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
                    <CancelButton onPress={dialogProps.onDismiss} />
                </>
            }
        />
    );
}
