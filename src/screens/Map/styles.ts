import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, MAP_MARGIN, spacing } from '../../theme/tokens';

export const EDGE_SWIPE_WIDTH = 20;

export const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden' },
    fill: { flex: 1 },
    edgeSwipeStrip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: EDGE_SWIPE_WIDTH },
    controlLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    topPanels: {
        position: 'absolute',
        left: MAP_MARGIN,
        right: MAP_MARGIN,
        pointerEvents: 'box-none',
    },
    bottomPanels: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
    controls: {
        position: 'absolute',
        left: MAP_MARGIN,
        right: MAP_MARGIN,
        bottom: MAP_MARGIN,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
    control: { boxShadow: FLOATING_SHADOW },
});
