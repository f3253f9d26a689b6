import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../../theme/colors';
import {
    FLOATING_SHADOW,
    radius,
    SCREEN_MARGIN,
    spacing,
    TOUCH_TARGET_SIZE,
} from '../../../theme/tokens';

export const HANDLE_HEIGHT = 24;
const HANDLE_WIDTH = 120;
const ARROW_TIP_WIDTH = 18;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        background: {
            borderTopLeftRadius: radius.sheet,
            borderTopRightRadius: radius.sheet,
            backgroundColor: colors.surface,
            boxShadow: FLOATING_SHADOW,
            pointerEvents: 'none',
        },
        // The touch target extends over the header's text, between the header's buttons.
        handle: {
            width: HANDLE_WIDTH,
            height: TOUCH_TARGET_SIZE,
            marginBottom: HANDLE_HEIGHT - TOUCH_TARGET_SIZE,
            alignSelf: 'center',
            alignItems: 'center',
            paddingTop: spacing.sm,
        },
        handleIndicator: {
            width: 40,
            height: 4,
            borderRadius: 2,
            backgroundColor: colors.textMuted,
            opacity: 0.4,
        },
        content: { paddingHorizontal: SCREEN_MARGIN, gap: spacing.md },
        fill: { flex: 1 },
        header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
        titleRow: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'baseline',
            columnGap: spacing.sm,
        },
        title: { maxWidth: '100%' },
        actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
        action: { flexGrow: 1, paddingHorizontal: spacing.md },
        trailList: { gap: spacing.sm },
        // When both do not fit on one line, the button goes above the heading.
        trailListHeader: {
            flexDirection: 'row',
            flexWrap: 'wrap-reverse',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: spacing.md,
            marginTop: -spacing.sm,
            marginBottom: -spacing.xs,
        },
        reportButton: {
            minHeight: TOUCH_TARGET_SIZE,
            maxWidth: '100%',
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
        },
        reportLabel: { flexShrink: 1 },
        trailRow: { flexDirection: 'row' },
        trailRowBody: {
            flex: 1,
            gap: spacing.xs,
            padding: spacing.md,
            paddingRight: spacing.xs,
            borderTopLeftRadius: radius.card,
            borderBottomLeftRadius: radius.card,
            backgroundColor: colors.surfaceMuted,
        },
        // The overlap hides the antialiased seam between the body and the tip.
        arrowTip: { width: ARROW_TIP_WIDTH, marginLeft: -1 },
        trailHeadline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
        trailFigures: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: spacing.sm,
        },
        trailTags: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: spacing.sm,
            rowGap: spacing.xs,
        },
    });
}
