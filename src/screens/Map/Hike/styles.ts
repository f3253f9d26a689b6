import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../../theme/colors';
import {
    FLOATING_SHADOW,
    radius,
    spacing,
    SQUARE_BUTTON_SIZE,
    TOUCH_TARGET_SIZE,
} from '../../../theme/tokens';

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        fill: { flex: 1 },
        row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
        tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
        panels: { gap: spacing.xs, pointerEvents: 'box-none' },
        card: {
            borderRadius: radius.card,
            backgroundColor: colors.surface,
            boxShadow: FLOATING_SHADOW,
        },
        cardContent: {
            gap: spacing.sm,
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.md,
        },
        cardNotice: {
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.sm,
            borderTopLeftRadius: 0,
            borderTopRightRadius: 0,
        },
        nextFigures: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: spacing.md,
        },
        nextDistance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
        tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
        onwardRow: {
            paddingTop: spacing.sm,
            borderTopWidth: StyleSheet.hairlineWidth,
            borderColor: colors.border,
        },
        symbol: {
            width: SQUARE_BUTTON_SIZE,
            height: SQUARE_BUTTON_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.pill,
        },
        finishSymbol: { backgroundColor: colors.selectedSurface },
        legButton: {
            alignSelf: 'flex-start',
            marginTop: spacing.xs,
            paddingHorizontal: spacing.md,
            backgroundColor: colors.surface,
            boxShadow: FLOATING_SHADOW,
        },
        progress: { flex: 1, gap: spacing.sm },
        arrivalTexts: {
            flex: 1,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'baseline',
            columnGap: spacing.sm,
        },
        progressTrack: {
            height: 6,
            borderRadius: radius.pill,
            overflow: 'hidden',
            backgroundColor: colors.primaryRaised,
        },
        progressFill: { height: '100%', backgroundColor: colors.highlight },
        figures: {
            minHeight: TOUCH_TARGET_SIZE,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
            marginTop: -spacing.xs,
        },
        chevron: { marginRight: -spacing.sm },
    });
}
