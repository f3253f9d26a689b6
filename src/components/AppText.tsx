import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { MAX_FONT_SCALE, type TextVariant, typography } from '../theme/tokens';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
}

const variantStyles = StyleSheet.create(typography);

export function AppText({
    variant = 'body',
    color = 'text',
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[variantStyles[variant], { color: colors[color] }, style]}
            {...textProps}
        />
    );
}
