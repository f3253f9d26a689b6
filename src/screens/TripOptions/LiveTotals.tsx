import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DifficultyDots } from '../../components/Route/DifficultyDots';
import { DurationText } from '../../components/Route/DurationText';
import { formatDistance, formatDuration } from '../../domain/format/quantities';
import { useAppSelector } from '../../store/hooks';
import { selectPlannedRoute, selectRouteFailure } from '../../store/planning/routeSelectors';
import { selectLanguage } from '../../store/settings/language';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** Stays in the top bar, so that the effect of each option is visible while scrolling. */
export function LiveTotals(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const language = useAppSelector(selectLanguage);
    const totals = useAppSelector(selectPlannedRoute)?.totals;
    const failure = useAppSelector(selectRouteFailure);
    if (!totals) {
        return (
            <View style={styles.totals}>
                <AppText
                    variant="labelStrong"
                    color={failure ? 'warningOnPrimary' : 'onPrimaryMuted'}
                >
                    {t(failure ? 'tripOptions.routeBlocked' : 'tripOptions.noRoute')}
                </AppText>
            </View>
        );
    }
    const time = formatDuration(totals.timeMin, totals.isTimeEstimated);
    return (
        <View style={styles.totals}>
            <DurationText duration={time} variant="heading" />
            <AppText variant="labelStrong" color="onPrimary">
                {formatDistance(totals.distanceM, language)}
            </AppText>
            <DifficultyDots difficulty={totals.difficulty} isOnPrimary />
        </View>
    );
}
