import { StyleSheet } from 'react-native';

import { ROUTE_COLORS } from '../../domain/map/mapColors';
import { RELIEF_BACKGROUND_COLOR } from '../../domain/relief/coverage';
import { fontFamily, radius, spacing } from '../../theme/tokens';

export const MARK_OUTLINE_COLOR = '#FFFFFF';
export const CALLOUT_SIZE = { width: 84, height: 26 };

const CURSOR_HALO_SIZE = 32;
const CURSOR_DOT_SIZE = 16;
const DESTINATION_DOT_SIZE = 14;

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
    destinationDot: {
        position: 'absolute',
        width: DESTINATION_DOT_SIZE,
        height: DESTINATION_DOT_SIZE,
        margin: -DESTINATION_DOT_SIZE / 2,
        borderRadius: radius.pill,
        borderWidth: 3,
        borderColor: ROUTE_COLORS.casing,
        backgroundColor: MARK_OUTLINE_COLOR,
    },
    callout: {
        ...CALLOUT_SIZE,
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        borderRadius: radius.pill,
        backgroundColor: ROUTE_COLORS.casing,
    },
    calloutText: { color: MARK_OUTLINE_COLOR, fontFamily: fontFamily.bold },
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
