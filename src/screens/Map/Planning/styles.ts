import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../../theme/colors';
import { FLOATING_SHADOW, radius, spacing, TOUCH_TARGET_SIZE } from '../../../theme/tokens';

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        fill: { flex: 1 },
        centeredText: { textAlign: 'center' },
        shrink: { flexShrink: 1 },
        row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
        banner: {
            alignSelf: 'center',
            maxWidth: '100%',
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
            paddingLeft: spacing.md,
            borderRadius: radius.card,
            backgroundColor: colors.surface,
            boxShadow: FLOATING_SHADOW,
        },
        bannerText: { flexShrink: 1, paddingVertical: spacing.xs, paddingRight: spacing.xs },
        bannerButton: {
            alignSelf: 'stretch',
            height: 'auto',
            minHeight: TOUCH_TARGET_SIZE,
            borderTopLeftRadius: 0,
            borderBottomLeftRadius: 0,
        },
        figures: { gap: spacing.sm, marginBottom: 2 },
        compactFigures: { gap: 2, marginTop: -6 },
        headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
        difficulty: { flexShrink: 1, gap: spacing.xs },
        sparkline: { flex: 1, minWidth: 32 },
        chevron: { marginHorizontal: -spacing.sm },
        iconFigures: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'space-between',
            columnGap: spacing.xs,
        },
        iconFigure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
        chips: {
            minHeight: TOUCH_TARGET_SIZE,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignContent: 'center',
            gap: spacing.xs,
            paddingVertical: spacing.sm,
            // The touch target extends into the gaps between the bar's rows.
            marginVertical: -spacing.sm,
        },
        chip: {
            maxWidth: '100%',
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.xs,
            paddingHorizontal: spacing.sm,
            paddingVertical: spacing.xs,
            borderRadius: radius.sheet,
        },
        neutralChip: { backgroundColor: colors.primaryRaised },
        warningChip: { backgroundColor: colors.warningOnPrimary },
        dangerChip: { backgroundColor: colors.dangerOnPrimary },
        activeOptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
        iconLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
        action: { flexGrow: 1, gap: 6, paddingHorizontal: 6 },
        goalButton: {
            flexGrow: 1,
            flexShrink: 1,
            minHeight: TOUCH_TARGET_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: spacing.xs,
            borderRadius: radius.card,
            backgroundColor: colors.primaryRaised,
        },
    });
}
