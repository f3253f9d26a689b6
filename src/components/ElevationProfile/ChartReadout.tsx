import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
    formatDistance,
    formatDuration,
    formatElevation,
    formatGradient,
} from '../../domain/format/quantities';
import type { RoutePosition } from '../../domain/profile/routePosition';
import type { RouteTotals } from '../../domain/routing/types';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/settings/language';
import { useStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import type { Stat } from '../StatRow';
import { useIsCompact } from '../useIsCompact';
import { useRouteStats } from '../useRouteStats';
import { createStyles } from './styles';

interface ChartReadoutProps {
    totals: RouteTotals;
    cursor: RoutePosition | null;
}

function useReadoutStats({ totals, cursor }: ChartReadoutProps): Stat[] {
    const { t } = useTranslation();
    const language = useAppSelector(selectLanguage);
    const { altitudeDifference } = useRouteStats(totals);
    if (cursor) {
        return [
            {
                value: formatDistance(cursor.distanceM, language),
                caption: t('common.figure.distance'),
            },
            { value: formatElevation(cursor.elevationM), caption: t('common.figure.elevation') },
            {
                value: formatGradient(cursor.gradientPercent),
                caption: t('routeDetail.profile.gradient'),
            },
            { value: formatDuration(cursor.timeMin, true), caption: t('common.figure.time') },
        ];
    }
    return [
        { value: formatElevation(totals.minElevationM), caption: t('routeDetail.profile.lowest') },
        { value: formatElevation(totals.maxElevationM), caption: t('routeDetail.profile.highest') },
        altitudeDifference,
    ];
}

/**
 * The figures at the cursor, or the elevation range without one. Unlike `StatRow` it never wraps
 * and has equal columns, so nothing shifts under the finger as the figures change.
 */
export function ChartReadout(props: ChartReadoutProps): ReactElement {
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const stats = useReadoutStats(props);
    return (
        <View testID="profile-readout" style={styles.readout}>
            {stats.map(({ value, caption }) => (
                <View
                    key={caption}
                    accessible
                    aria-label={`${caption}: ${value}`}
                    style={styles.readoutCell}
                >
                    <AppText
                        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
                        color={props.cursor ? 'selectedText' : 'text'}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {value}
                    </AppText>
                    <AppText
                        variant="caption"
                        color="textMuted"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {caption}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
