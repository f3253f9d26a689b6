import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';

export const SPARKLINE_HEIGHT = 48;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        item: { paddingTop: spacing.lg },
        card: {
            gap: spacing.md,
            padding: spacing.xl,
            borderRadius: radius.card,
            backgroundColor: colors.surface,
        },
        heading: { gap: 2 },
        titleBlock: { gap: 2, paddingRight: spacing.xxl },
        overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
        overlineText: { flexShrink: 1 },
        menuButton: { position: 'absolute', top: spacing.lg + spacing.xs, right: spacing.xs },
        footer: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            gap: spacing.sm,
        },
        emptyState: { paddingTop: spacing.xxl },
    });
}
