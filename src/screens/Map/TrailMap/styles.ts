import { StyleSheet } from 'react-native';

import { LABEL_COLORS, LABEL_HALO_COLORS } from '../../../domain/map/mapColors';
import {
    FLOATING_SHADOW,
    MAP_MARGIN,
    radius,
    spacing,
    SQUARE_BUTTON_SIZE,
    TOUCH_TARGET_SIZE,
} from '../../../theme/tokens';

const CORNER_BUTTON_CLEARANCE = MAP_MARGIN + SQUARE_BUTTON_SIZE + spacing.xs;
/** The map is light in both themes, so its legend takes no theme colour. */
const LEGEND_COLOR = LABEL_COLORS.junction;

export const styles = StyleSheet.create({
    legendRow: {
        position: 'absolute',
        left: CORNER_BUTTON_CLEARANCE,
        right: CORNER_BUTTON_CLEARANCE,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    legend: {
        alignItems: 'center',
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radius.small,
        backgroundColor: LABEL_HALO_COLORS.light,
    },
    scale: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: LEGEND_COLOR },
    legendText: { color: LEGEND_COLOR, textAlign: 'center' },
    notes: {
        position: 'absolute',
        left: MAP_MARGIN,
        right: MAP_MARGIN,
        alignItems: 'center',
        gap: spacing.sm,
        pointerEvents: 'box-none',
    },
    note: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radius.card,
        boxShadow: FLOATING_SHADOW,
    },
    noteText: { flexShrink: 1, paddingVertical: spacing.sm, fontVariant: ['tabular-nums'] },
    noteButton: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '40%', justifyContent: 'center' },
});
