import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../../theme/colors';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../../theme/tokens';

export const MARKER_SIZE = 26;
const POINT_DOT_SIZE = 14;
const LINE_WIDTH = 7;

export function createStyles(colors: ThemeColors) {
    const cardPart = { paddingHorizontal: spacing.lg, backgroundColor: colors.surface };
    return StyleSheet.create({
        header: { gap: spacing.md, paddingTop: spacing.sm },
        footer: { gap: spacing.lg },
        cardTop: {
            ...cardPart,
            height: spacing.lg,
            borderTopLeftRadius: radius.card,
            borderTopRightRadius: radius.card,
        },
        cardBottom: {
            paddingBottom: spacing.lg,
            borderBottomLeftRadius: radius.card,
            borderBottomRightRadius: radius.card,
        },
        row: { ...cardPart, flexDirection: 'row', gap: spacing.md },
        content: { flex: 1 },

        timeline: { width: MARKER_SIZE, alignItems: 'center' },
        marker: {
            width: MARKER_SIZE,
            height: MARKER_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
        },
        pointDot: {
            width: POINT_DOT_SIZE,
            height: POINT_DOT_SIZE,
            borderRadius: radius.pill,
            borderWidth: 3,
            borderColor: colors.action,
        },
        line: {
            flex: 1,
            width: LINE_WIDTH,
            marginVertical: 1,
            borderRadius: radius.pill,
            borderWidth: 1,
            borderColor: colors.surface,
        },
        // Keeps a black line visible in the dark theme.
        outlinedLine: { borderColor: colors.onPrimary },

        pointColumns: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
        pointName: { flexShrink: 1, paddingTop: 2 },
        pointProgress: { alignItems: 'flex-end', paddingTop: 2 },
        compactPointProgress: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
        elapsedTime: { marginTop: 2 },

        section: {
            minHeight: TOUCH_TARGET_SIZE,
            flexDirection: 'row',
            alignItems: 'center',
            // Offsets the blank side of the chevron's glyph.
            marginRight: -spacing.sm,
            paddingTop: spacing.sm,
            paddingBottom: spacing.lg,
        },
        sectionContent: { flex: 1, gap: spacing.xs },
        sectionHeadline: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: spacing.sm,
            rowGap: spacing.xs,
        },
        timeAndDifficulty: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    });
}
