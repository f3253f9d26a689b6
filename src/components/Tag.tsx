import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tone';

export interface TagProps {
    label: string;
    icon?: IconName;
    tone?: Tone;
    /** Set when the parent's background is `surfaceMuted`, which a neutral tag otherwise has. */
    isOnMutedSurface?: boolean;
}

/** A small read-only pill. */
export function Tag({ label, icon, tone = 'neutral', isOnMutedSurface }: TagProps): ReactElement {
    const colors = useColors();
    const { background, content } = TONE_COLORS[tone];
    const backgroundColor = colors[isOnMutedSurface && tone === 'neutral' ? 'surface' : background];
    return (
        <View style={[styles.tag, { backgroundColor }]}>
            {icon && <Icon name={icon} size={14} color={content} />}
            <AppText variant="caption" color={content} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radius.card,
    },
    label: { flexShrink: 1 },
});
