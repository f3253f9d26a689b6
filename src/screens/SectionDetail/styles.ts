import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
    content: { gap: spacing.lg },
    directions: { padding: spacing.xs },
    actions: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
