import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Controls/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { type Tone, TONE_COLORS } from '../../../components/tone';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsCompact } from '../../../components/useIsCompact';
import { useColors, useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

interface RouteAlertProps {
    icon: IconName;
    tone: Tone;
    title: string;
    message: string;
    onReplan(): void;
}

/** Replaces the next point on the hike card while the hiker is not following the route. */
export function RouteAlert({
    icon,
    tone,
    title,
    message,
    onReplan,
}: RouteAlertProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const { background, content } = TONE_COLORS[tone];
    const isNeutral = tone === 'neutral';
    const color = isNeutral ? 'text' : content;
    useAnnouncement(title);
    return (
        <>
            <View style={styles.row}>
                <View style={[styles.symbol, { backgroundColor: colors[background] }]}>
                    <Icon name={icon} size={32} color={color} />
                </View>
                <View style={styles.fill}>
                    <AppText variant={isCompact ? 'heading' : 'title'} color={color} role="heading">
                        {title}
                    </AppText>
                    <AppText variant={isCompact ? 'label' : 'bodyMedium'}>{message}</AppText>
                </View>
            </View>
            <Button
                icon="directions"
                label={t('hike.offRoute.replan')}
                variant={isNeutral ? 'tonal' : 'filled'}
                onPress={onReplan}
            />
        </>
    );
}
