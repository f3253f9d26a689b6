import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SquareButton } from '../../../../components/Controls/IconButton';
import type { LocationStatus } from '../../../../domain/location/locationStatus';
import { useAppSelector } from '../../../../store/hooks';
import { selectLocationStatus } from '../../../../store/location/locationSelectors';
import { selectSelectedFeature } from '../../../../store/map/mapSlice';
import { selectWaypointIds } from '../../../../store/planning/planningSlice';
import { selectCurrentPlan } from '../../../../store/planning/routeSelectors';
import type { RootState } from '../../../../store/types';
import { FromPositionDialog } from './FromPositionDialog';
import type { RouteQuery } from './RouteOptionGroup';

const SHELTER_POINT_TYPES = ['hut', 'trailhead'] as const;

/** The button stays under an intermittent signal: its dialog waits for a current fix. */
const STATUSES_WITH_BUTTON: readonly LocationStatus[] = ['current', 'inaccurate', 'stale'];

/** Without a fix, only a plan that has a single point suggests a route from the position. */
function selectIsButtonShown(state: RootState): boolean {
    const isUseful =
        STATUSES_WITH_BUTTON.includes(selectLocationStatus(state)) ||
        selectWaypointIds(state).length === 1;
    return isUseful && !selectSelectedFeature(state);
}

function useRouteQueries(): RouteQuery[] {
    const { t } = useTranslation();
    const { pointIds, goal, options } = useAppSelector(selectCurrentPlan);
    const { maxDifficulty, avoidedSectionIds } = options;
    const planQuery: RouteQuery = {
        title: t(pointIds.length === 1 ? 'hike.fromHere.point' : 'hike.fromHere.plan'),
        destination: { type: 'waypoints', pointIds },
        options: { goal, maxDifficulty, avoidedSectionIds },
    };
    const shelterQueries = SHELTER_POINT_TYPES.map((pointType): RouteQuery => ({
        title: t(`hike.fromHere.${pointType}`),
        destination: { type: 'nearest', pointType },
        options: { goal: 'quickest' },
        note: pointType === 'hut' ? t('hike.fromHere.hutNote') : undefined,
    }));
    return pointIds.length > 0 ? [planQuery, ...shelterQueries] : shelterQueries;
}

/** The map control for the way to a hut, to a trailhead, or through the planned points. */
export function FromPositionButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
    const { t } = useTranslation();
    const isButtonShown = useAppSelector(selectIsButtonShown);
    const queries = useRouteQueries();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <>
            {isButtonShown && (
                <SquareButton
                    icon="directions"
                    label={t('hike.fromHere.button')}
                    style={style}
                    onPress={() => setIsDialogOpen(true)}
                />
            )}
            {isDialogOpen && (
                <FromPositionDialog queries={queries} onDismiss={() => setIsDialogOpen(false)} />
            )}
        </>
    );
}
