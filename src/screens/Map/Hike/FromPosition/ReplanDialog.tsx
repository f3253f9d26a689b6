import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDisplayedWaypointIds } from '../../../../store/displayedRoute';
import { selectHikeGuidance } from '../../../../store/hike/hikeSelectors';
import { selectHike } from '../../../../store/hike/hikeSlice';
import { useAppSelector } from '../../../../store/hooks';
import { FromPositionDialog } from './FromPositionDialog';
import type { RouteQuery } from './RouteOptionGroup';

/** Routes with the options of the hike, through its remaining waypoints or past them. */
export function ReplanDialog({ onDismiss }: { onDismiss(): void }): ReactElement | null {
    const { t } = useTranslation();
    const options = useAppSelector((state) => selectHike(state)?.options);
    const legIndex = useAppSelector(
        (state) => selectHikeGuidance(state)?.currentStep.legIndex ?? 0,
    );
    const remainingIds = useAppSelector(selectDisplayedWaypointIds).slice(legIndex + 1);
    if (!options) {
        return null;
    }
    const createQuery = (title: string, pointIds: string[]): RouteQuery => ({
        title,
        destination: { type: 'waypoints', pointIds },
        options,
    });
    const queries = [createQuery(t('hike.fromHere.finish'), remainingIds.slice(-1))];
    if (remainingIds.length > 1) {
        queries.unshift(createQuery(t('hike.fromHere.remainingStops'), remainingIds));
    }
    return <FromPositionDialog queries={queries} onDismiss={onDismiss} />;
}
