import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../../../theme/colors';
import { radius, spacing } from '../../../../theme/tokens';

const START_SYMBOL_SIZE = 36;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        group: { gap: spacing.sm },
        option: {
            gap: spacing.xs,
            padding: spacing.md,
            borderRadius: radius.card,
            borderWidth: 1,
            borderColor: colors.border,
        },
        headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
        headlineText: { flex: 1 },
        details: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: spacing.md,
            rowGap: spacing.xs,
        },
        startSymbol: {
            width: START_SYMBOL_SIZE,
            height: START_SYMBOL_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.pill,
            backgroundColor: colors.action,
        },
    });
}
