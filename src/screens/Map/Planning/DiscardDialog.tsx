import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { confirmDiscard } from '../../../store/planning/planLifecycle';
import { discardCancelled, selectPendingDiscard } from '../../../store/planning/planningSlice';

export function DiscardDialog(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const pendingDiscard = useAppSelector(selectPendingDiscard);
    if (!pendingDiscard) {
        return null;
    }
    return (
        <ConfirmDialog
            title={t(`planning.discard.${pendingDiscard.type}.title`)}
            message={t('planning.discard.message')}
            confirmLabel={t(`planning.discard.${pendingDiscard.type}.confirm`)}
            isDestructive
            onConfirm={() => dispatch(confirmDiscard())}
            onDismiss={() => dispatch(discardCancelled())}
        />
    );
}
