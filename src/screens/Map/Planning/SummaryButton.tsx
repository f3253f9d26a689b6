import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useAppNavigation } from '../../../navigation/types';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

interface SummaryButtonProps {
    icon: IconName;
    label: string;
    accessibilityLabel?: string;
    isIconOnly: boolean;
    isPrimary?: boolean;
    onPress(): void;
}

export function SummaryButton({
    icon,
    label,
    accessibilityLabel = label,
    isIconOnly,
    isPrimary = false,
    onPress,
}: SummaryButtonProps): ReactElement {
    const styles = useStyles(createStyles);
    return isIconOnly ? (
        <IconButton
            icon={icon}
            label={accessibilityLabel}
            color={isPrimary ? 'onHighlight' : 'onPrimary'}
            background={isPrimary ? 'highlight' : 'primaryRaised'}
            onPress={onPress}
        />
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

export function OptionsButton({ isIconOnly }: { isIconOnly: boolean }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <SummaryButton
            icon="tune-variant"
            label={t('planning.summary.options')}
            accessibilityLabel={t('tripOptions.title')}
            isIconOnly={isIconOnly}
            onPress={() => navigation.navigate('TripOptions')}
        />
    );
}
