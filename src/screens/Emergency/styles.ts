import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

const CALL_BUTTON_HEIGHT = 56;

export const styles = StyleSheet.create({
    coordinates: { fontVariant: ['tabular-nums'] },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1 },
    callButton: { flexGrow: 1, minHeight: CALL_BUTTON_HEIGHT },
});
