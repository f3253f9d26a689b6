import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Controls/Touchable';
import { Icon } from '../../../components/Icon';
import { useIsCompact } from '../../../components/useIsCompact';
import { formatDistance, formatDuration } from '../../../domain/format/quantities';
import type { GoalAlternative } from '../../../domain/plan/goalAlternative';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectLanguage } from '../../../store/settings/language';
import { settingsChanged } from '../../../store/settings/settingsSlice';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

/** Shows the time and distance of the other goal's route, and switches to it. */
export function GoalButton({ goal, totals }: GoalAlternative): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const language = useAppSelector(selectLanguage);
    const isCompact = useIsCompact();
    const goalLabel = t(`common.goal.${goal}`);
    const time = formatDuration(totals.timeMin, totals.isTimeEstimated);
    const distance = formatDistance(totals.distanceM, language).replace(' ', '\u00a0');
    const figures = `${time} · ${distance}`;
    return (
        <Touchable
            aria-label={t('planning.summary.switchGoal', { goal: goalLabel, figures })}
            style={[styles.stackedButton, styles.goalButton]}
            onPress={() => dispatch(settingsChanged({ goal }))}
        >
            <View style={styles.iconLabel}>
                {!isCompact && <Icon name="swap-horizontal" size={20} color="highlight" />}
                <AppText
                    variant="caption"
                    color="highlight"
                    numberOfLines={1}
                    style={styles.shrink}
                >
                    {goalLabel}
                </AppText>
            </View>
            <AppText variant="caption" color="onPrimary" style={styles.centeredText}>
                {figures}
            </AppText>
        </Touchable>
    );
}
