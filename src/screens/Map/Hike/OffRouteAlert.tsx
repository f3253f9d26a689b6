import type { ReactElement } from 'react';

import type { IconName } from '../../../components/Icon';
import { formatDisplacement } from '../../../components/Location/locationText';
import { useTextContext } from '../../../components/textContext';
import type { CompassDirection, Displacement } from '../../../domain/geo/compass';
import { selectHikeProgress } from '../../../store/hike/hikeSlice';
import { useAppSelector } from '../../../store/hooks';
import { RouteAlert } from './RouteAlert';

/** The arrows agree with the map, on which north is always up. */
const DIRECTION_ICONS: Record<CompassDirection, IconName> = {
    n: 'arrow-up-thick',
    ne: 'arrow-top-right-thick',
    e: 'arrow-right-thick',
    se: 'arrow-bottom-right-thick',
    s: 'arrow-down-thick',
    sw: 'arrow-bottom-left-thick',
    w: 'arrow-left-thick',
    nw: 'arrow-top-left-thick',
};

interface OffRouteAlertProps {
    displacement: Displacement;
    onReplan(): void;
}

export function OffRouteAlert({ displacement, onReplan }: OffRouteAlertProps): ReactElement {
    const context = useTextContext();
    const { t } = context;
    // A route that was just planned from beside a trail has not been left, only not reached yet.
    const hasReachedRoute = useAppSelector(selectHikeProgress).matchedAtMs !== null;
    return (
        <RouteAlert
            icon={DIRECTION_ICONS[displacement.direction]}
            tone={hasReachedRoute ? 'danger' : 'neutral'}
            title={t(hasReachedRoute ? 'hike.offRoute.title' : 'hike.offRoute.notReached')}
            message={t('hike.offRoute.message', {
                displacement: formatDisplacement(displacement, context),
            })}
            onReplan={onReplan}
        />
    );
}
