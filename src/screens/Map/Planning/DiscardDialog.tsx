import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Controls/Button';
import { CancelButton } from '../../../components/Dialog/CancelButton';
import { Dialog } from '../../../components/Dialog/Dialog';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { confirmDiscard, confirmDiscardIfSaved } from '../../../store/planning/planLifecycle';
import { discardCancelled, selectPendingDiscard } from '../../../store/planning/planningSlice';
import { SaveRouteDialog } from '../SaveRoute/SaveRouteDialog';

const CONFIRM_LABEL_KEYS = {
    exit: 'common.action.discard',
    replace: 'common.action.replace',
} as const;

export function DiscardDialog(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const pendingDiscard = useAppSelector(selectPendingDiscard);
    const [isSaveDialogOpen, setIsSaveDialogOpen] = useState(false);

    function cancelDiscard(): void {
        dispatch(discardCancelled());
    }

    function closeSaveDialog(): void {
        setIsSaveDialogOpen(false);
        dispatch(confirmDiscardIfSaved());
    }

    if (!pendingDiscard) {
        return null;
    }
    if (isSaveDialogOpen) {
        return <SaveRouteDialog onDismiss={closeSaveDialog} />;
    }
    return (
        <Dialog
            title={t(`planning.discard.${pendingDiscard.type}Title`)}
            message={t('planning.discard.message')}
            onDismiss={cancelDiscard}
            actions={
                <>
                    <Button
                        label={t(CONFIRM_LABEL_KEYS[pendingDiscard.type])}
                        variant="danger"
                        onPress={() => dispatch(confirmDiscard())}
                    />
                    <Button
                        label={t('planning.discard.saveFirst')}
                        variant="tonal"
                        onPress={() => setIsSaveDialogOpen(true)}
                    />
                    <CancelButton onPress={cancelDiscard} />
                </>
            }
        />
    );
}
