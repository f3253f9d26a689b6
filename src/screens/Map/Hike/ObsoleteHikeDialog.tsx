import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Controls/Button';
import { Dialog } from '../../../components/Dialog/Dialog';
import { endHike } from '../../../store/hike/hikeLifecycle';
import { selectHasObsoleteHike } from '../../../store/hike/hikeSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function ObsoleteHikeDialog(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const hasObsoleteHike = useAppSelector(selectHasObsoleteHike);
    if (!hasObsoleteHike) {
        return null;
    }
    const closeDialog = (): void => dispatch(endHike());
    return (
        <Dialog
            title={t('hike.obsolete.title')}
            message={t('hike.obsolete.message')}
            actions={<Button label={t('common.action.ok')} onPress={closeDialog} />}
            onDismiss={closeDialog}
        />
    );
}
