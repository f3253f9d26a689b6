import { useTranslation } from 'react-i18next';

import { formatDistance, formatDuration, formatElevation } from '../../domain/format/quantities';
import type { RouteTotals } from '../../domain/routing/types';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/settings/language';
import type { Stat } from '../StatRow';

export type RouteStats = Record<
    'time' | 'distance' | 'ascent' | 'descent' | 'altitudeDifference',
    Stat
>;

export function useRouteStats(totals: RouteTotals): RouteStats {
    const { t } = useTranslation();
    const language = useAppSelector(selectLanguage);
    return {
        time: {
            value: formatDuration(totals.timeMin, totals.isTimeEstimated),
            caption: t('common.figure.time'),
        },
        distance: {
            value: formatDistance(totals.distanceM, language),
            caption: t('common.figure.distance'),
        },
        ascent: { value: formatElevation(totals.ascentM), caption: t('common.figure.ascent') },
        descent: { value: formatElevation(totals.descentM), caption: t('common.figure.descent') },
        altitudeDifference: {
            value: formatElevation(totals.altitudeDifferenceM),
            caption: t('common.figure.altitudeDifference'),
        },
    };
}
