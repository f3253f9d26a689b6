import { StyleSheet } from 'react-native';

import { lightColors } from '../../../theme/colors';
import { FLOATING_SHADOW, radius, spacing, SQUARE_BUTTON_SIZE } from '../../../theme/tokens';

const BUTTON_PITCH = SQUARE_BUTTON_SIZE + spacing.sm;

export const styles = StyleSheet.create({
    controls: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.sm,
        marginLeft: -BUTTON_PITCH,
        pointerEvents: 'box-none',
    },
    // Lies above the side panel's handle and the scale.
    leftColumn: { flex: 1, gap: spacing.sm, marginBottom: BUTTON_PITCH, pointerEvents: 'box-none' },
    rightColumn: { gap: spacing.sm, pointerEvents: 'box-none' },
    button: { boxShadow: FLOATING_SHADOW },
    notice: { boxShadow: FLOATING_SHADOW },
    // The map is light in both themes, so this button takes no theme colour.
    emergencyButton: {
        width: SQUARE_BUTTON_SIZE,
        height: SQUARE_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.card,
        backgroundColor: lightColors.surface,
        boxShadow: FLOATING_SHADOW,
    },
    emergencyLabel: { color: lightColors.dangerText },
});
