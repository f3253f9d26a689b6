import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DifficultyDots } from '../../components/Route/DifficultyDots';
import { useTripDateText } from '../../components/Route/TripDatePicker';
import { useRouteStats } from '../../components/Route/useRouteStats';
import { StatRow } from '../../components/StatRow';
import type { Itinerary } from '../../store/itinerary/selectItinerary';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

interface HeaderProps {
    itinerary: Itinerary;
}

/** The trip date and the difficulty. */
export function RouteOverline({
    itinerary: { totals, tripDate, isHike },
    isInBar = false,
}: HeaderProps & { isInBar?: boolean }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const date = useTripDateText(tripDate);
    return (
        <View style={isInBar ? styles.barOverline : styles.overline}>
            <AppText variant="label" color="textMuted">
                {isHike ? t('routeDetail.hikeOverline') : t('routeDetail.overline', { date })}
            </AppText>
            <DifficultyDots difficulty={totals.difficulty} hasLabel={isInBar} />
        </View>
    );
}

function RouteStatRow({ itinerary }: HeaderProps): ReactElement {
    const { time, distance, ascent, descent } = useRouteStats(itinerary.totals);
    return <StatRow stats={[time, distance, ascent, descent]} />;
}

/** Stays above the tabs. The top bar holds the overline. */
export function FullRouteHeader({ itinerary }: HeaderProps): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.fullHeader}>
            <AppText variant="title" role="heading" numberOfLines={2}>
                {itinerary.name}
            </AppText>
            <Card style={styles.statsCard}>
                <RouteStatRow itinerary={itinerary} />
            </Card>
        </View>
    );
}

/** Scrolls with the listing. The top bar holds the title. */
export function CompactRouteHeader({ itinerary }: HeaderProps): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.compactHeader}>
            <RouteOverline itinerary={itinerary} />
            <RouteStatRow itinerary={itinerary} />
        </View>
    );
}
