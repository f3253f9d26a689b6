import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        fill: { flex: 1 },
        header: { gap: spacing.lg },
        listTitle: { marginTop: spacing.sm },
        listNote: { marginTop: spacing.sm },
        snackbarSpacer: { height: 2 * spacing.xxl },
        category: { gap: 2 },
        // On a small phone, a taller input would not fit above the keyboard with the button.
        compactInput: { minHeight: 112, maxHeight: 112 },
        attachment: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.md,
            paddingLeft: spacing.md,
            paddingVertical: spacing.sm,
            borderWidth: 1.5,
            borderRadius: radius.card,
            borderColor: colors.border,
        },
        removeButton: { marginLeft: -spacing.md },
        itemCard: { marginTop: spacing.md, gap: spacing.sm, paddingBottom: spacing.sm },
        itemHeader: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            gap: spacing.sm,
        },
        resendButton: { marginTop: spacing.xs },
        itemFooter: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
        expandButton: {
            minHeight: TOUCH_TARGET_SIZE,
            marginVertical: -spacing.sm,
            alignSelf: 'flex-start',
            justifyContent: 'center',
        },
    });
}
