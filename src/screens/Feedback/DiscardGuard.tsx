import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../../components/Dialog/ConfirmDialog';
import { useAppNavigation } from '../../navigation/types';

/** Asks before the back button, device Back or the iOS back swipe removes the screen. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

    usePreventRemove(isActive, ({ data }) => {
        Keyboard.dismiss();
        setPendingAction(data.action);
    });

    if (!pendingAction) {
        return null;
    }
    return (
        <ConfirmDialog
            title={t('feedback.discard.title')}
            message={t('feedback.discard.message')}
            confirmLabel={t('common.action.discard')}
            isDestructive
            onConfirm={() => {
                setPendingAction(null);
                navigation.dispatch(pendingAction);
            }}
            onDismiss={() => setPendingAction(null)}
        />
    );
}
