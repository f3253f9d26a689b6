import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Controls/Button';
import type { IconName } from '../Icon';
import { RidgeIllustration } from './RidgeIllustration';

interface EmptyStateProps extends PropsWithChildren {
    icon: IconName;
    title: string;
    message: string;
    action?: { label: string; onPress(): void };
    /** A smaller picture, for use inside a card. */
    isSmall?: boolean;
}

export function EmptyState({
    icon,
    title,
    message,
    action,
    isSmall = false,
    children,
}: EmptyStateProps): ReactElement {
    return (
        <View style={styles.container}>
            <RidgeIllustration icon={icon} size={isSmall ? 96 : 160} />
            <AppText variant="heading" role="heading" style={styles.title}>
                {title}
            </AppText>
            <AppText color="textMuted" style={styles.message}>
                {message}
            </AppText>
            {action && (
                <Button label={action.label} onPress={action.onPress} style={styles.action} />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
    title: { marginTop: spacing.md, textAlign: 'center' },
    message: { maxWidth: 300, textAlign: 'center' },
    action: { marginTop: spacing.md, minWidth: 200 },
});
