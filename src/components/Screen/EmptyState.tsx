import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Controls/Button';
import type { IconName } from '../Icon';
import { useIsCompact } from '../useIsCompact';
import { RidgeIllustration } from './RidgeIllustration';

interface EmptyStateProps extends PropsWithChildren {
    icon: IconName;
    title: string;
    message: string;
    action?: { label: string; onPress(): void };
    /** Uses the small illustration, as a compact layout always does. */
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
    const isCompact = useIsCompact();
    return (
        <View style={[styles.container, isCompact && styles.compactContainer]}>
            <RidgeIllustration icon={icon} size={isSmall || isCompact ? 96 : 160} />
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
    container: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
    compactContainer: { paddingTop: spacing.xs },
    title: { marginTop: spacing.md, textAlign: 'center' },
    message: { maxWidth: 300, textAlign: 'center' },
    action: { marginTop: spacing.md, minWidth: 200 },
});
