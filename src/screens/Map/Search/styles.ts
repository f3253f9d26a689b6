import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../../theme/colors';
import {
    FLOATING_SHADOW,
    MAP_MARGIN,
    radius,
    spacing,
    SQUARE_BUTTON_SIZE,
    TOUCH_TARGET_SIZE,
    typography,
} from '../../../theme/tokens';

export const SEARCH_FIELD_HEIGHT = SQUARE_BUTTON_SIZE + 2 * spacing.xs;

export function createStyles(colors: ThemeColors) {
    const floatingCard = {
        borderRadius: radius.card + spacing.xs,
        backgroundColor: colors.surface,
        boxShadow: FLOATING_SHADOW,
    };
    return StyleSheet.create({
        panel: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
        backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
        cards: {
            flex: 1,
            marginHorizontal: MAP_MARGIN,
            gap: spacing.sm,
            pointerEvents: 'box-none',
        },
        field: {
            ...floatingCard,
            height: SEARCH_FIELD_HEIGHT,
            flexDirection: 'row',
            alignItems: 'center',
            paddingHorizontal: spacing.xs,
        },
        fieldIcon: {
            width: TOUCH_TARGET_SIZE,
            height: TOUCH_TARGET_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
        },
        input: {
            flex: 1,
            minWidth: 0,
            alignSelf: 'stretch',
            padding: 0,
            color: colors.text,
            fontFamily: typography.bodyMedium.fontFamily,
            fontSize: typography.bodyMedium.fontSize,
        },
        modeButton: {
            minHeight: TOUCH_TARGET_SIZE,
            justifyContent: 'center',
            marginRight: spacing.sm,
        },
        modeChip: {
            minHeight: 32,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.xs,
            paddingLeft: spacing.md,
            paddingRight: spacing.sm,
            borderRadius: radius.pill,
            backgroundColor: colors.selectedSurface,
        },
        listCard: { ...floatingCard, flexShrink: 1, overflow: 'hidden' },
        listContent: { paddingVertical: spacing.sm },
        row: { paddingHorizontal: spacing.lg },
        modeFilters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
        ideasLink: {
            marginHorizontal: spacing.lg,
            marginVertical: spacing.sm,
            paddingHorizontal: spacing.md,
            borderRadius: radius.card,
            backgroundColor: colors.selectedSurface,
        },
        noMatches: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.md },
        noMatchesRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl + spacing.xs },
        noMatchesText: { flex: 1, gap: spacing.xs },
        groupHeader: {
            minHeight: 36,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
            paddingLeft: spacing.lg,
        },
        groupAction: {
            minHeight: TOUCH_TARGET_SIZE,
            justifyContent: 'center',
            paddingHorizontal: spacing.lg,
        },
    });
}
