import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** `highlight` and `raised` are for use on a petrol bar. */
export type ButtonVariant =
    'filled' | 'tonal' | 'text' | 'danger' | 'dangerText' | 'highlight' | 'raised';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
    filled: { background: 'action', content: 'onAction' },
    tonal: { background: 'surfaceMuted', content: 'action' },
    text: { content: 'selectedText' },
    danger: { background: 'dangerText', content: 'onAction' },
    dangerText: { content: 'dangerText' },
    highlight: { background: 'highlight', content: 'onHighlight' },
    raised: { background: 'primaryRaised', content: 'onPrimary' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    icon?: IconName;
    variant?: ButtonVariant;
    isLoading?: boolean;
}

export function Button({
    label,
    icon,
    variant = 'filled',
    isLoading = false,
    disabled,
    style,
    ...touchableProps
}: ButtonProps): ReactElement {
    const colors = useColors();
    const { background, content } = VARIANT_COLORS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[styles.button, background && { backgroundColor: colors[background] }, style]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator color={colors[content]} />}
            {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
            <AppText variant="bodyStrong" color={content} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radius.card,
        maxWidth: '100%',
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
