import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
    title?: string;
}

export function Card({ title, style, children, ...viewProps }: CardProps): ReactElement {
    const colors = useColors();
    return (
        <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps}>
            {title !== undefined && (
                <AppText variant="heading" role="heading">
                    {title}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.card, padding: spacing.xl, gap: spacing.md },
});
