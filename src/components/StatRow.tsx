import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../theme/tokens';
import { AppText } from './AppText';

export interface Stat {
    value: string;
    caption: string;
}

/** Returns an accessibility label such as "Ascent: 670 m". */
export function formatStat({ caption, value }: Stat): string {
    return `${caption}: ${value}`;
}

interface StatRowProps {
    stats: readonly Stat[];
    valueVariant?: TextVariant;
    isOnPrimary?: boolean;
}

/** Bold figures over small captions. The row wraps when they do not fit. */
export function StatRow({
    stats,
    valueVariant = 'bodyStrong',
    isOnPrimary = false,
}: StatRowProps): ReactElement {
    return (
        <View style={styles.row}>
            {stats.map(({ value, caption }) => (
                <View key={caption} accessible aria-label={formatStat({ caption, value })}>
                    <AppText variant={valueVariant} color={isOnPrimary ? 'onPrimary' : 'text'}>
                        {value}
                    </AppText>
                    <AppText variant="caption" color={isOnPrimary ? 'onPrimaryMuted' : 'textMuted'}>
                        {caption}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        rowGap: spacing.sm,
    },
});
