import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DifficultyDots } from '../../components/DifficultyDots';
import { StatRow } from '../../components/StatRow';
import { useRouteStats } from '../../components/useRouteStats';
import { formatMonthDay } from '../../domain/format/dates';
import { useAppSelector } from '../../store/hooks';
import type { Itinerary } from '../../store/itinerary/selectItinerary';
import { selectLanguage } from '../../store/settings/language';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

interface RouteHeaderProps {
    itinerary: Itinerary;
    /** True above the tabs. Inside the listing the header has no title and smaller figures. */
    isFull: boolean;
}

export function RouteHeader({ itinerary, isFull }: RouteHeaderProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const language = useAppSelector(selectLanguage);
    const { name, totals, tripDate, isHike } = itinerary;
    const { time, distance, ascent, descent } = useRouteStats(totals);
    const date = formatMonthDay(tripDate, language);
    return (
        <View style={[styles.header, isFull && styles.fullHeader]}>
            <View>
                <View style={styles.overlineRow}>
                    <AppText variant="label" color="textMuted" style={styles.overline}>
                        {isHike
                            ? t('routeDetail.hikeOverline')
                            : t('routeDetail.overline', { date })}
                    </AppText>
                    <DifficultyDots difficulty={totals.difficulty} />
                </View>
                {isFull && (
                    <AppText variant="title" role="heading" numberOfLines={2}>
                        {name}
                    </AppText>
                )}
            </View>
            <StatRow
                stats={[time, distance, ascent, descent]}
                valueVariant={isFull ? 'heading' : 'bodyStrong'}
            />
        </View>
    );
}
