import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { radius, SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const TILE_BORDER_WIDTH = 2;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md, gap: spacing.lg },
        header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
        headerText: { flex: 1 },
        group: { gap: spacing.xs },
        groupHeader: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: spacing.sm,
        },
        tiles: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -spacing.xs },
        tile: { flex: 1, gap: 2 },
        tileFrame: {
            padding: spacing.xs - TILE_BORDER_WIDTH,
            borderWidth: TILE_BORDER_WIDTH,
            borderColor: colors.background,
            borderRadius: radius.card + spacing.xs,
        },
        selectedTileFrame: { borderColor: colors.action },
        thumbnail: { height: 64, borderRadius: radius.card, overflow: 'hidden' },
        centeredLabel: { flexShrink: 1, textAlign: 'center' },
        goalSwitch: {
            marginTop: spacing.xs,
            flexDirection: 'row',
            borderRadius: radius.card,
            backgroundColor: colors.surface,
        },
        goal: {
            flexGrow: 1,
            flexShrink: 1,
            minHeight: TOUCH_TARGET_SIZE,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: 6,
            padding: spacing.xs,
            borderRadius: radius.card,
        },
        selectedGoal: { backgroundColor: colors.action },
        links: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg, gap: 0 },
    });
}
