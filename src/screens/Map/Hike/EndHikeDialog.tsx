import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/Dialog/ConfirmDialog';
import { endHike } from '../../../store/hike/hikeLifecycle';
import { useAppDispatch } from '../../../store/hooks';

export function EndHikeDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <ConfirmDialog
            title={t('hike.stop.title')}
            message={t('hike.stop.message')}
            confirmLabel={t('hike.stop.confirm')}
            isDestructive
            onConfirm={() => dispatch(endHike())}
            onDismiss={onDismiss}
        />
    );
}
