import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Controls/Button';
import { Touchable } from '../../../components/Controls/Touchable';
import { Icon, type IconName } from '../../../components/Icon';
import { useAppNavigation } from '../../../navigation/types';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

interface SummaryButtonProps {
    icon: IconName;
    label: string;
    accessibilityLabel?: string;
    /** Puts a small label under the icon, to save width. */
    isStacked: boolean;
    isPrimary?: boolean;
    onPress(): void;
}

export function SummaryButton({
    icon,
    label,
    accessibilityLabel = label,
    isStacked,
    isPrimary = false,
    onPress,
}: SummaryButtonProps): ReactElement {
    const styles = useStyles(createStyles);
    const color = isPrimary ? 'onHighlight' : 'onPrimary';
    return isStacked ? (
        <Touchable
            aria-label={accessibilityLabel}
            style={[styles.stackedButton, isPrimary && styles.primaryButton]}
            onPress={onPress}
        >
            <Icon name={icon} size={20} color={color} />
            <AppText variant="caption" color={color}>
                {label}
            </AppText>
        </Touchable>
    ) : (
        <Button
            icon={icon}
            label={label}
            aria-label={accessibilityLabel}
            variant={isPrimary ? 'highlight' : 'raised'}
            style={styles.action}
            onPress={onPress}
        />
    );
}

export function OptionsButton({ isStacked }: { isStacked: boolean }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <SummaryButton
            icon="tune-variant"
            label={t('planning.summary.options')}
            accessibilityLabel={t('tripOptions.title')}
            isStacked={isStacked}
            onPress={() => navigation.navigate('TripOptions')}
        />
    );
}
