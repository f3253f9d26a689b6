import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface PillProps extends Omit<TouchableProps, 'children' | 'role'> {
    label: string;
    icon?: IconName;
    role?: 'button' | 'radio' | 'checkbox';
    isSelected?: boolean;
    /** The unselected fill: `surface` on a page, `surfaceMuted` on a card. */
    background?: ColorName;
}

export function Pill({
    label,
    icon,
    role = 'button',
    isSelected = false,
    background = 'surfaceMuted',
    style,
    ...touchableProps
}: PillProps): ReactElement {
    const colors = useColors();
    const contentColor = isSelected ? 'onAction' : 'text';
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : isSelected}
            style={[styles.touchTarget, style]}
            {...touchableProps}
        >
            <View
                style={[
                    styles.pill,
                    { backgroundColor: colors[isSelected ? 'action' : background] },
                ]}
            >
                {icon && <Icon name={icon} size={18} color={contentColor} />}
                <AppText variant="label" color={contentColor} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    touchTarget: {
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: TOUCH_TARGET_SIZE,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingVertical: spacing.xs,
    },
    pill: {
        minHeight: 40,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 14,
        paddingVertical: spacing.xs,
        borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
});
