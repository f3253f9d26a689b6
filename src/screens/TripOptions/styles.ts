import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { radius, spacing, SQUARE_BUTTON_SIZE, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export const WAYPOINT_BADGE_SIZE = 26;

const CONNECTOR_WIDTH = 2;
const WAYPOINT_ROW_PADDING = spacing.sm;
const BADGE_CENTER_Y = WAYPOINT_ROW_PADDING + WAYPOINT_BADGE_SIZE / 2;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        fill: { flex: 1 },
        row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
        pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
        totals: {
            flex: 1,
            minHeight: SQUARE_BUTTON_SIZE,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            alignContent: 'center',
            justifyContent: 'space-between',
            columnGap: spacing.sm,
            paddingHorizontal: spacing.md,
            paddingVertical: spacing.sm,
            borderRadius: radius.card,
            backgroundColor: colors.primary,
        },
        iconLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
        daylight: { gap: spacing.sm },
        daylightTrack: {
            height: 20,
            justifyContent: 'center',
            borderRadius: radius.small,
            overflow: 'hidden',
            backgroundColor: colors.onPrimaryMuted,
        },
        daylightSpan: {
            position: 'absolute',
            height: '100%',
            backgroundColor: colors.warningOnPrimary,
        },
        hikeSpan: {
            position: 'absolute',
            height: 8,
            minWidth: 8,
            borderRadius: radius.pill,
            backgroundColor: colors.primary,
        },
        sunTimes: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'space-between',
            columnGap: spacing.md,
        },
        waypoint: {
            minHeight: TOUCH_TARGET_SIZE,
            flexDirection: 'row',
            gap: spacing.md,
            paddingVertical: WAYPOINT_ROW_PADDING,
        },
        connector: {
            position: 'absolute',
            top: BADGE_CENTER_Y,
            bottom: -BADGE_CENTER_Y,
            left: (WAYPOINT_BADGE_SIZE - CONNECTOR_WIDTH) / 2,
            width: CONNECTOR_WIDTH,
            backgroundColor: colors.border,
        },
        addRow: { paddingLeft: 1, gap: spacing.md + 1 },
        waypointActions: {
            flexDirection: 'row',
            gap: 2,
            marginLeft: WAYPOINT_BADGE_SIZE + spacing.md,
            marginBottom: spacing.sm,
            borderRadius: radius.card,
            overflow: 'hidden',
        },
        waypointAction: { flexGrow: 1, borderRadius: 0, backgroundColor: colors.surfaceMuted },
    });
}
