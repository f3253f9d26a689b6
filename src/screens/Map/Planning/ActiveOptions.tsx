import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { useTripDateText } from '../../../components/Route/TripDatePicker';
import { DIFFICULTY_LIMITS } from '../../../components/Route/useDifficultyLimitOptions';
import { useIsCompact } from '../../../components/useIsCompact';
import { formatClockTime } from '../../../domain/format/dates';
import { DEFAULT_PACE_PERCENT } from '../../../domain/plan/pace';
import { selectToday } from '../../../store/environment/environmentSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectPlanOptions } from '../../../store/planning/planningSlice';
import { selectPlannedSchedule, selectTripDate } from '../../../store/planning/routeSelectors';
import { selectPacePercent } from '../../../store/settings/settingsSlice';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

interface ActiveOption {
    icon: IconName;
    label: string;
    shortLabel?: string;
}

function useActiveOptions(): ActiveOption[] {
    const { t } = useTranslation();
    const today = useAppSelector(selectToday);
    const tripDate = useAppSelector(selectTripDate);
    const dateText = useTripDateText(tripDate);
    const schedule = useAppSelector(selectPlannedSchedule);
    const pacePercent = useAppSelector(selectPacePercent);
    const { startTime, maxDifficulty, avoidedSectionIds } = useAppSelector(selectPlanOptions);

    const options: ActiveOption[] = [];
    if (tripDate !== today || startTime) {
        const label = tripDate === today ? t('common.today') : dateText;
        options.push({ icon: 'calendar-blank-outline', label });
    }
    if (startTime) {
        const endText = schedule ? `–${formatClockTime(schedule.endMs, tripDate)}` : '';
        options.push({ icon: 'clock-outline', label: startTime + endText });
    }
    if (maxDifficulty && DIFFICULTY_LIMITS.includes(maxDifficulty)) {
        const label = t('planning.activeOption.maxDifficulty', { level: maxDifficulty });
        options.push({ icon: 'stairs', label, shortLabel: `≤${maxDifficulty}` });
    }
    if (avoidedSectionIds?.length) {
        const number = avoidedSectionIds.length;
        const label = t('planning.activeOption.avoided', { number });
        options.push({ icon: 'minus-circle-outline', label, shortLabel: String(number) });
    }
    if (pacePercent !== DEFAULT_PACE_PERCENT) {
        const label = t('planning.activeOption.pace', { percent: pacePercent });
        options.push({
            icon: 'walk',
            label,
            shortLabel: t('common.percent', { percent: pacePercent }),
        });
    }
    return options;
}

/** A band along the top of the summary, with each option that differs from its default. */
export function ActiveOptions(): ReactElement | null {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const options = useActiveOptions();
    if (options.length === 0) {
        return null;
    }
    const labels = options.map((option) => option.label).join(', ');
    return (
        <View
            accessible
            role="group"
            aria-label={t('planning.activeOption.label', { options: labels })}
            style={[styles.activeOptions, isCompact && styles.compactActiveOptions]}
        >
            {options.map(({ icon, label, shortLabel = label }) => (
                <View key={icon} style={styles.iconLabel}>
                    <Icon name={icon} size={14} color="highlight" />
                    <AppText variant="caption" color="onPrimary">
                        {isCompact ? shortLabel : label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
