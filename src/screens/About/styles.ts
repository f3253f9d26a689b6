import { StyleSheet } from 'react-native';

import { RELIEF_BACKGROUND_COLOR } from '../../domain/relief/coverage';
import type { ThemeColors } from '../../theme/colors';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export const SAMPLE_HEIGHT = 32;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        fill: { flex: 1 },
        row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
        note: { flexDirection: 'row', gap: spacing.md },
        legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
        fullWidth: { width: '100%' },
        halfWidth: { width: '50%', gap: spacing.sm },
        // The map is light in both themes, and its dark symbols need that background.
        mapSample: {
            minWidth: SAMPLE_HEIGHT,
            height: SAMPLE_HEIGHT,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.small,
            backgroundColor: RELIEF_BACKGROUND_COLOR,
        },
        difficultyHeading: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: spacing.sm,
            rowGap: spacing.xs,
        },
        creditGroup: {
            paddingTop: spacing.md,
            borderTopWidth: StyleSheet.hairlineWidth,
            borderTopColor: colors.border,
        },
        credit: { paddingVertical: spacing.xs },
        licenseLink: { minHeight: TOUCH_TARGET_SIZE },
    });
}
