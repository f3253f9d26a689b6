import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.background },
        content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
        service: { gap: spacing.sm },
    });
}
