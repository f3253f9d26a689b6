import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.background },
        // Not centred: "Close the route" must not appear where "Back to the map" was just tapped.
        content: { gap: spacing.sm },
        service: { gap: spacing.sm },
    });
}
