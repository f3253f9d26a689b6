import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        cardHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
        cardIcon: {
            width: TOUCH_TARGET_SIZE,
            height: TOUCH_TARGET_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.card,
            backgroundColor: colors.selectedSurface,
        },
        cardTitle: { flex: 1 },
        countRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
        countTile: {
            flexGrow: 1,
            minWidth: '30%',
            alignItems: 'center',
            paddingHorizontal: spacing.xs,
            paddingVertical: spacing.md,
            borderRadius: radius.card,
            backgroundColor: colors.surfaceMuted,
        },
        mainCountTile: { backgroundColor: colors.selectedSurface },
    });
}
