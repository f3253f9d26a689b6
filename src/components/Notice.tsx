import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Pill } from './Controls/Pill';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tone';

export interface NoticeProps {
    icon: IconName;
    tone?: Tone;
    title?: string;
    message: string;
    action?: { label: string; onPress(): void };
    style?: StyleProp<ViewStyle>;
}

/** An inline note, warning or error, with at most one action. */
export function Notice({
    icon,
    tone = 'neutral',
    title,
    message,
    action,
    style,
}: NoticeProps): ReactElement {
    const colors = useColors();
    const { background, content } = TONE_COLORS[tone];
    return (
        <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
            <Icon name={icon} size={20} color={content} />
            <View style={styles.body}>
                {title !== undefined && (
                    <AppText variant="labelStrong" color={content}>
                        {title}
                    </AppText>
                )}
                <AppText variant="bodySmall">{message}</AppText>
                {action && (
                    <Pill
                        label={action.label}
                        background="surface"
                        onPress={action.onPress}
                        style={styles.action}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radius.card,
    },
    body: { flex: 1, gap: 2 },
    action: { alignSelf: 'flex-start' },
});
