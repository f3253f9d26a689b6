import { StyleSheet } from 'react-native';

import { ROUTE_COLORS } from '../../domain/map/mapColors';
import { RELIEF_BACKGROUND_COLOR } from '../../domain/relief/coverage';
import { fontFamily, radius, spacing } from '../../theme/tokens';

export const MARK_OUTLINE_COLOR = '#FFFFFF';

const CURSOR_HALO_SIZE = 32;
const CURSOR_DOT_SIZE = 16;

/** The relief is light in both themes, so nothing drawn on it takes a theme colour. */
export const styles = StyleSheet.create({
    picture: {
        flexGrow: 1,
        alignSelf: 'stretch',
        overflow: 'hidden',
        pointerEvents: 'none',
        backgroundColor: RELIEF_BACKGROUND_COLOR,
    },
    layer: { position: 'absolute' },
    cursorHalo: {
        position: 'absolute',
        left: -CURSOR_HALO_SIZE / 2,
        top: -CURSOR_HALO_SIZE / 2,
        width: CURSOR_HALO_SIZE,
        height: CURSOR_HALO_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: `${ROUTE_COLORS.casing}40`,
    },
    cursorDot: {
        width: CURSOR_DOT_SIZE,
        height: CURSOR_DOT_SIZE,
        borderRadius: radius.pill,
        borderWidth: 3.5,
        borderColor: ROUTE_COLORS.casing,
        backgroundColor: MARK_OUTLINE_COLOR,
    },
    attribution: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        overflow: 'hidden',
        paddingLeft: spacing.xs,
        paddingRight: spacing.sm,
        borderTopLeftRadius: radius.small,
        backgroundColor: `${MARK_OUTLINE_COLOR}B3`,
        color: ROUTE_COLORS.casing,
        fontFamily: fontFamily.regular,
        fontSize: 8,
        lineHeight: 12,
    },
});
