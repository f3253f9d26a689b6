import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';

export const DOT_SIZE = 16;
const CURSOR_LINE_WIDTH = 1.5;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        card: { padding: 0, gap: 0, overflow: 'hidden' },
        cardContent: { padding: spacing.lg },
        chart: { gap: spacing.md },
        layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
        text: { position: 'absolute', textAlign: 'center' },
        hutMarker: {
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.pill,
            borderWidth: 1.5,
            borderColor: colors.warningText,
            backgroundColor: colors.warningSurface,
        },
        dot: {
            width: DOT_SIZE,
            height: DOT_SIZE,
            borderRadius: radius.pill,
            borderWidth: 3,
            borderColor: colors.action,
            backgroundColor: colors.surface,
        },
        positionDot: { borderWidth: 2.5, borderColor: colors.onPrimary },
        centeredDot: { position: 'absolute', left: -DOT_SIZE / 2, top: -DOT_SIZE / 2 },
        cursorLine: {
            position: 'absolute',
            left: -CURSOR_LINE_WIDTH / 2,
            width: CURSOR_LINE_WIDTH,
            backgroundColor: colors.action,
        },
        cursorFigures: {
            position: 'absolute',
            top: 0,
            left: 0,
            right: 0,
            minHeight: '100%',
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignContent: 'center',
            backgroundColor: colors.surface,
        },
        cursorFigure: { flex: 1 },
        compactCursorFigure: {
            width: '50%',
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
        },
        legend: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            columnGap: spacing.lg,
            rowGap: spacing.sm,
        },
        legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
        legendLabel: { flexShrink: 1 },
        chainsSwatch: {
            width: DOT_SIZE,
            height: 4,
            borderRadius: radius.pill,
            backgroundColor: colors.difficultyHigh,
        },
    });
}
