import { useMemo } from 'react';

import type { MapBackground } from '../../../domain/map/background';
import type { Camera, Size } from '../../../domain/map/camera';
import type { MapMarkers } from '../../../domain/map/mapContent';
import { computeMarkers } from '../../../domain/map/markers';
import { selectDisplayedRoute, selectDisplayedWaypointIds } from '../../../store/displayedRoute';
import { useAppSelector } from '../../../store/hooks';
import { selectNetwork } from '../../../store/selectNetwork';
import { selectLanguage } from '../../../store/settings/language';
import { selectCurrentStepIndex, selectSelectedPointId } from './selectors';

export function useMarkers(camera: Camera, size: Size, background: MapBackground): MapMarkers {
    const network = useAppSelector(selectNetwork);
    const language = useAppSelector(selectLanguage);
    const waypointIds = useAppSelector(selectDisplayedWaypointIds);
    const routeSteps = useAppSelector(selectDisplayedRoute)?.steps;
    const currentStepIndex = useAppSelector(selectCurrentStepIndex);
    const selectedPointId = useAppSelector(selectSelectedPointId);
    return useMemo(
        () =>
            computeMarkers(network, {
                viewport: { camera, size },
                language,
                background,
                waypointIds,
                routeSteps,
                currentStepIndex,
                selectedPointId,
            }),
        [
            network,
            camera,
            size,
            language,
            background,
            waypointIds,
            routeSteps,
            currentStepIndex,
            selectedPointId,
        ],
    );
}
