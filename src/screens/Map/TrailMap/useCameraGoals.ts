import { useEffect, useEffectEvent, useRef } from 'react';

import { computeBounds, type LatLon } from '../../../domain/geo/geometry';
import {
    createPositionBounds,
    getRouteChangeGoal,
    type CameraGoal,
} from '../../../domain/map/cameraGoal';
import type { MapFeature } from '../../../domain/map/mapFeature';
import { findPoint, getPoint, getSection } from '../../../domain/network/lookup';
import type { TrailNetwork } from '../../../domain/network/types';
import type { ComputedRoute } from '../../../domain/routing/types';
import { selectDisplayedRoute, selectDisplayedWaypointIds } from '../../../store/displayedRoute';
import { useAppSelector } from '../../../store/hooks';
import { selectCameraRequest, selectSelectedFeature } from '../../../store/map/mapSlice';
import { selectNetwork } from '../../../store/selectNetwork';

interface MapPress {
    feature: MapFeature | null;
    position: LatLon;
}

function createFeatureGoal(network: TrailNetwork, feature: MapFeature): CameraGoal {
    const bounds =
        feature.type === 'point'
            ? createPositionBounds(getPoint(network, feature.pointId))
            : computeBounds(getSection(network, feature.sectionId).geometry);
    return { type: 'reveal', bounds };
}

/**
 * Turns route changes, selections and camera requests into goals; of simultaneous ones the last
 * named wins. Call the returned function with each press, before dispatching it.
 */
export function useCameraGoals(
    setGoal: (goal: CameraGoal | null) => void,
): (press: MapPress) => void {
    const network = useAppSelector(selectNetwork);
    const route = useAppSelector(selectDisplayedRoute);
    const startPointId = useAppSelector((state) => selectDisplayedWaypointIds(state).at(0));
    const selectedFeature = useAppSelector(selectSelectedFeature);
    const cameraRequest = useAppSelector(selectCameraRequest);
    const previousRouteRef = useRef<ComputedRoute | null>(null);
    const lastPressRef = useRef<MapPress | null>(null);

    const releaseCamera = useEffectEvent(() => setGoal(null));
    // Closing a sheet enlarges the free area, which must not move the map.
    useEffect(() => (selectedFeature ? () => releaseCamera() : undefined), [selectedFeature]);

    const revealStartPoint = useEffectEvent(() => {
        if (!route && startPointId && findPoint(network, startPointId)) {
            setGoal(createFeatureGoal(network, { type: 'point', pointId: startPointId }));
        }
    });
    useEffect(() => revealStartPoint(), [startPointId]);

    const revealRoute = useEffectEvent(() => {
        const previousRoute = previousRouteRef.current;
        const { feature, position } = lastPressRef.current ?? {};
        const isPicked = feature?.type === 'point' && feature.pointId === route?.pointIds.at(-1);
        const pickedPosition = isPicked ? position : undefined;
        previousRouteRef.current = route;
        lastPressRef.current = null;
        if (route !== previousRoute) {
            setGoal(route && getRouteChangeGoal({ previousRoute, route, pickedPosition }));
        }
    });
    useEffect(() => revealRoute(), [route]);

    const revealSelection = useEffectEvent(() => {
        if (selectedFeature) {
            setGoal(createFeatureGoal(network, selectedFeature));
        }
    });
    useEffect(() => revealSelection(), [selectedFeature]);

    const applyRequest = useEffectEvent(() => {
        if (cameraRequest) {
            setGoal(cameraRequest);
        }
    });
    useEffect(() => applyRequest(), [cameraRequest]);

    return (press) => {
        lastPressRef.current = press;
    };
}
