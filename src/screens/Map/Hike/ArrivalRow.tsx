import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { useIsCompact } from '../../../components/useIsCompact';
import { formatClockTime } from '../../../domain/format/dates';
import type { ArrivalEstimate } from '../../../domain/hike/hikeGuidance';
import { selectToday } from '../../../store/environment/environmentSlice';
import { selectArrivalEstimate } from '../../../store/hike/hikeSelectors';
import { useAppSelector } from '../../../store/hooks';
import type { ColorName } from '../../../theme/colors';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

const APPEARANCES: Record<ArrivalEstimate['status'], { icon: IconName; color: ColorName }> = {
    beforeSunset: { icon: 'weather-sunny', color: 'highlight' },
    nearSunset: { icon: 'weather-sunset-down', color: 'warningOnPrimary' },
    afterSunset: { icon: 'weather-night', color: 'dangerOnPrimary' },
};

export function ArrivalRow(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const today = useAppSelector(selectToday);
    const { arrivalMs, sunsetMs, status } = useAppSelector(selectArrivalEstimate);
    const { icon, color } = APPEARANCES[status];
    const arrival = t('hike.remaining.arrival', { time: formatClockTime(arrivalMs, today) });
    const sunset = t(`hike.remaining.${status}`, { time: formatClockTime(sunsetMs) });
    return (
        <View style={styles.tightRow}>
            <Icon name={icon} size={20} color={color} />
            <View style={styles.arrivalTexts}>
                <AppText variant={isCompact ? 'labelStrong' : 'bodyStrong'} color={color}>
                    {arrival}
                </AppText>
                <AppText variant={isCompact ? 'caption' : 'label'} color={color}>
                    {sunset}
                </AppText>
            </View>
        </View>
    );
}
