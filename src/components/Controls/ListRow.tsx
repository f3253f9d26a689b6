import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    label: string;
    detail?: string;
    trailingIcon?: IconName | null;
    isDestructive?: boolean;
}

/** A link or menu item. */
export function ListRow({
    icon,
    label,
    detail,
    trailingIcon = 'chevron-right',
    isDestructive = false,
    style,
    ...touchableProps
}: ListRowProps): ReactElement {
    return (
        <Touchable
            aria-label={detail ? `${label}, ${detail}` : label}
            style={[styles.row, style]}
            {...touchableProps}
        >
            <Icon name={icon} color={isDestructive ? 'dangerText' : 'action'} />
            <View style={styles.text}>
                <AppText variant="bodyMedium" color={isDestructive ? 'dangerText' : 'text'}>
                    {label}
                </AppText>
                {detail !== undefined && (
                    <AppText variant="bodySmall" color="textMuted">
                        {detail}
                    </AppText>
                )}
            </View>
            {trailingIcon && <Icon name={trailingIcon} size={20} color="textMuted" />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
});
