import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button, type ButtonVariant } from '../../components/Controls/Button';
import { Dialog } from '../../components/Dialog/Dialog';
import { useIsCompact } from '../../components/useIsCompact';
import { useServices } from '../../providers/ServicesContext';

interface CallButtonProps {
    /** May contain spaces. */
    phoneNumber: string;
    variant: ButtonVariant;
    style?: StyleProp<ViewStyle>;
}

export function CallButton({ phoneNumber, variant, style }: CallButtonProps): ReactElement {
    const { t } = useTranslation();
    const { system } = useServices();
    const isCompact = useIsCompact();
    const [hasFailed, setHasFailed] = useState(false);

    function dialNumber(): void {
        system.openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`).catch(() => setHasFailed(true));
    }

    function closeDialog(): void {
        setHasFailed(false);
    }

    return (
        <>
            <Button
                icon="phone"
                label={t('emergency.call', { number: phoneNumber.replaceAll(' ', '\u00a0') })}
                variant={variant}
                style={style}
                onPress={dialNumber}
            />
            {hasFailed && (
                <Dialog
                    title={t('emergency.callFailed.title')}
                    message={t('emergency.callFailed.message')}
                    actions={<Button label={t('common.action.ok')} onPress={closeDialog} />}
                    onDismiss={closeDialog}
                >
                    <AppText variant={isCompact ? 'heading' : 'display'} selectable>
                        {phoneNumber}
                    </AppText>
                </Dialog>
            )}
        </>
    );
}
