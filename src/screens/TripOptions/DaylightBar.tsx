import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { computeDaylight } from '../../domain/calendar/daylight';
import type { DaySchedule } from '../../domain/calendar/daySchedule';
import { DAY_MS, getTatraEpochMs } from '../../domain/calendar/tatraTime';
import { formatClockTime } from '../../domain/format/dates';
import { useAppSelector } from '../../store/hooks';
import { selectTripDate } from '../../store/planning/routeSelectors';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** The trip date from midnight to midnight, with its daylight and the hours of the hike. */
export function DaylightBar({ schedule }: { schedule: DaySchedule | null }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const tripDate = useAppSelector(selectTripDate);
    const { sunriseMs, sunsetMs } = computeDaylight(tripDate);
    const midnightMs = getTatraEpochMs(tripDate, '00:00');

    function getSpanStyle(fromMs: number, toMs: number): ViewStyle {
        return {
            left: `${(100 * (fromMs - midnightMs)) / DAY_MS}%`,
            width: `${(100 * (toMs - fromMs)) / DAY_MS}%`,
        };
    }

    return (
        <View style={styles.daylight}>
            <View aria-hidden style={styles.daylightTrack}>
                <View style={[styles.daylightSpan, getSpanStyle(sunriseMs, sunsetMs)]} />
                {schedule && (
                    <View
                        style={[styles.hikeSpan, getSpanStyle(schedule.startMs, schedule.endMs)]}
                    />
                )}
            </View>
            <View style={styles.sunTimes}>
                <View style={styles.iconLabel}>
                    <Icon name="weather-sunset-up" size={18} color="textMuted" />
                    <AppText variant="label">
                        {t('tripOptions.day.sunrise')} {formatClockTime(sunriseMs)}
                    </AppText>
                </View>
                <View style={styles.iconLabel}>
                    <Icon name="weather-sunset-down" size={18} color="textMuted" />
                    <AppText variant="label">
                        {t('tripOptions.day.sunset')} {formatClockTime(sunsetMs)}
                    </AppText>
                </View>
            </View>
        </View>
    );
}
