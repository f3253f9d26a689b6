import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { SCREEN_MARGIN, spacing } from '../../theme/tokens';

const TAB_UNDERLINE_HEIGHT = 4;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        barTitle: { flex: 1 },
        header: { gap: spacing.sm },
        fullHeader: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
        overlineRow: { flexDirection: 'row', gap: spacing.md },
        overline: { flex: 1 },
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
        page: { paddingTop: spacing.lg },
    });
}
