import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Secondary text on the page background. */
export function Footnote({ icon, text }: { icon: IconName; text: string }): ReactElement {
    return (
        <View style={styles.footnote}>
            <Icon name={icon} size={16} color="textMuted" />
            <AppText variant="caption" color="textMuted" style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    footnote: { flexDirection: 'row', gap: spacing.sm },
    text: { flex: 1 },
});
