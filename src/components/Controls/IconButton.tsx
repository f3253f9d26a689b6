import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radius, SQUARE_BUTTON_SIZE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    /** The accessibility label. */
    label: string;
    color?: ColorName;
    background?: ColorName;
}

export function IconButton({
    icon,
    label,
    color = 'action',
    background,
    style,
    ...touchableProps
}: IconButtonProps): ReactElement {
    const colors = useColors();
    return (
        <Touchable
            aria-label={label}
            style={[styles.button, background && { backgroundColor: colors[background] }, style]}
            {...touchableProps}
        >
            <Icon name={icon} color={color} />
        </Touchable>
    );
}

/** The petrol square of the map controls and the back button. */
export function SquareButton({ style, ...buttonProps }: IconButtonProps): ReactElement {
    return (
        <IconButton
            color="onPrimary"
            background="primary"
            style={[styles.square, style]}
            {...buttonProps}
        />
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.card,
    },
    square: { width: SQUARE_BUTTON_SIZE, height: SQUARE_BUTTON_SIZE },
});
