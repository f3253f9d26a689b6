import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { SCREEN_MARGIN, spacing } from '../../theme/tokens';

const TAB_UNDERLINE_HEIGHT = 4;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        barTitle: { flex: 1 },
        barOverline: { flex: 1, gap: 2 },
        overline: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'space-between',
            columnGap: spacing.md,
        },
        fullHeader: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
        statsCard: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
        compactHeader: { gap: spacing.sm },
        tabBar: {
            marginHorizontal: SCREEN_MARGIN,
            backgroundColor: colors.background,
            elevation: 0,
            shadowColor: 'transparent',
        },
        tabItem: { paddingVertical: 0 },
        tabUnderlineTrack: {
            top: 'auto',
            height: TAB_UNDERLINE_HEIGHT,
            backgroundColor: `${colors.textMuted}40`,
        },
        tabUnderline: { height: TAB_UNDERLINE_HEIGHT, backgroundColor: colors.selected },
        missingRoute: { gap: spacing.md },
        page: { paddingTop: spacing.lg },
    });
}
