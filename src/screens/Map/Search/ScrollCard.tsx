import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

/** A card as tall as its content, which scrolls when the keyboard leaves less room. */
export function ScrollCard({ children }: PropsWithChildren): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.listCard}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={styles.listContent}
            >
                {children}
            </ScrollView>
        </View>
    );
}
