import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../Controls/IconButton';
import { Pill } from '../Controls/Pill';
import { Icon } from '../Icon';
import { TONE_COLORS } from '../tone';
import { useAnnouncement } from '../useAnnouncement';
import { LocationButton } from './LocationButton';
import { useLocationNotice } from './useLocationNotice';

interface LocationNoticeProps {
    /** Omits the message under the title. */
    isBrief?: boolean;
    /** Adds a close button, which replaces the location button. */
    onDismiss?(): void;
    style?: StyleProp<ViewStyle>;
}

/** Explains why there is no current fix, with the control that helps. Null when there is one. */
export function LocationNotice({
    isBrief = false,
    onDismiss,
    style,
}: LocationNoticeProps): ReactElement | null {
    const { t } = useTranslation();
    const colors = useColors();
    const notice = useLocationNotice();
    // The title of an inaccurate fix changes every few seconds.
    useAnnouncement(notice?.status === 'inaccurate' ? notice.message : notice?.title);
    if (!notice) {
        return null;
    }
    const { status, icon, tone, title, message, action } = notice;
    const { background, content } = TONE_COLORS[tone];
    const hasLocationButton = !onDismiss && (status === 'undetermined' || status === 'denied');
    return (
        <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
            <View style={styles.body}>
                <View style={styles.heading}>
                    <Icon name={icon} size={20} color={content} />
                    <AppText
                        variant="labelStrong"
                        color={tone === 'neutral' ? 'text' : content}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    {onDismiss && (
                        <IconButton
                            icon="close"
                            label={t('location.dismiss')}
                            color={content}
                            style={styles.closeButton}
                            onPress={onDismiss}
                        />
                    )}
                </View>
                {!isBrief && <AppText variant="bodySmall">{message}</AppText>}
                {action && (
                    <Pill
                        label={action.label}
                        background="surface"
                        style={styles.action}
                        onPress={action.onPress}
                    />
                )}
            </View>
            {hasLocationButton && <LocationButton />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radius.card,
    },
    body: { flex: 1, gap: spacing.xs },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
    closeButton: { margin: -spacing.md },
    action: { alignSelf: 'flex-start', marginBottom: -spacing.xs },
});
