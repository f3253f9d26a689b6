import { useTranslation } from 'react-i18next';

import { usePositionLabel } from '../../../components/Location/usePositionLabel';
import { formatDifficultyRating } from '../../../components/Route/DifficultyDots';
import { useRouteStats } from '../../../components/Route/useRouteStats';
import { useSectionTags } from '../../../components/Section/SectionTags';
import { formatTrailMarks } from '../../../components/Section/TrailMarks';
import { formatStat } from '../../../components/StatRow';
import { getPointName } from '../../../domain/network/pointName';
import { computeRouteTotals } from '../../../domain/routing/routeTotals';
import { useAppSelector } from '../../../store/hooks';
import { formatArrivalTime } from '../../../store/itinerary/itineraryText';
import type { Itinerary } from '../../../store/itinerary/selectItinerary';
import { selectLanguage } from '../../../store/settings/language';
import type { StepProgress } from './stepProgress';

/** Returns everything that a row shows, as its accessibility label. */
export function useStepLabel(
    itinerary: Itinerary,
    stepIndex: number,
    progress: StepProgress,
): string {
    const { t } = useTranslation();
    const language = useAppSelector(selectLanguage);
    const step = itinerary.steps[stepIndex];
    const [start, end] = itinerary.points.slice(stepIndex, stepIndex + 2);
    const { time, distance, ascent, descent } = useRouteStats(computeRouteTotals([step]));
    const tags = useSectionTags(step, true);
    const positionLabel = usePositionLabel();
    const arrivalTime = formatArrivalTime(itinerary, end);

    return [
        t('routeDetail.listing.fromTo', {
            from: getPointName(start.point, language),
            to: getPointName(end.point, language),
        }),
        end.waypointNumber && t('routeDetail.listing.waypoint', { number: end.waypointNumber }),
        progress === 'walked' && t('routeDetail.listing.walked'),
        progress === 'current' && positionLabel,
        formatTrailMarks(step.section, t),
        ...[time, distance, ascent, descent].map(formatStat),
        formatDifficultyRating(step.section.difficulty, t),
        ...tags.map(({ label }) => label),
        arrivalTime && t('routeDetail.listing.arrival', { time: arrivalTime }),
    ]
        .filter(Boolean)
        .join(', ');
}
