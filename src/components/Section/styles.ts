import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        facts: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: spacing.md,
            rowGap: spacing.sm,
            marginTop: spacing.sm,
        },
        direction: {
            minHeight: TOUCH_TARGET_SIZE,
            flexDirection: 'row',
            gap: spacing.md,
            padding: spacing.md,
            borderRadius: radius.card - spacing.xs,
        },
        selectedDirection: { backgroundColor: colors.selectedSurface },
        directionContent: { flex: 1, gap: spacing.xs },
        directionFigures: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: spacing.md,
        },
    });
}
