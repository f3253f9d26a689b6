import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findHighestVertex, splitByChains } from '../../domain/chart/profileFeatures';
import { formatDistance, formatElevation } from '../../domain/format/quantities';
import type { Traversal } from '../../domain/network/traversal';
import { getRouteGeometry } from '../../domain/profile/routeGeometry';
import type { RouteTotals } from '../../domain/routing/types';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/settings/language';

/** Describes the chart for screen readers. */
export function useProfileSummary(steps: readonly Traversal[], totals: RouteTotals): string {
    const { t } = useTranslation();
    const language = useAppSelector(selectLanguage);
    return useMemo(() => {
        const vertices = getRouteGeometry(steps);
        const highest = findHighestVertex(steps);
        const summary = t('routeDetail.profile.summary', {
            distance: formatDistance(totals.distanceM, language),
            start: formatElevation(vertices[0].elevationM),
            end: formatElevation(vertices[vertices.length - 1].elevationM),
            highest: formatElevation(highest.elevationM),
            highestDistance: formatDistance(highest.distanceM, language),
            ascent: formatElevation(totals.ascentM),
            descent: formatElevation(totals.descentM),
        });
        const chainedRanges = splitByChains(steps).filter((range) => range.hasChains);
        const chainsSummaries = chainedRanges.map((range) =>
            t('routeDetail.profile.chainsSummary', {
                from: formatDistance(range.fromDistanceM, language),
                to: formatDistance(range.toDistanceM, language),
            }),
        );
        return [summary, ...chainsSummaries].join(' ');
    }, [steps, totals, language, t]);
}
