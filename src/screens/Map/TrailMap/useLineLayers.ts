import { useMemo } from 'react';

import type { MapBackground } from '../../../domain/map/background';
import type { MapLineLayer } from '../../../domain/map/mapContent';
import {
    createRouteLayer,
    createWalkedLayer,
    createWalkedStepLayer,
} from '../../../domain/map/routeLayers';
import {
    createSelectedSectionLayer,
    createSharedMarkLayer,
    createTrailHaloLayer,
    createTrailLayer,
    createYellowCasingLayer,
    getSharedMarkZoom,
} from '../../../domain/map/trailLayers';
import { getZoomBand, type ZoomBand } from '../../../domain/map/zoomBands';
import { selectDisplayedRoute } from '../../../store/displayedRoute';
import { useAppSelector } from '../../../store/hooks';
import { selectTripDate } from '../../../store/planning/routeSelectors';
import { selectNetwork } from '../../../store/selectNetwork';
import {
    selectCurrentStepIndex,
    selectRoundedWalkedDistanceM,
    selectSelectedSection,
} from './selectors';

type OptionalLayers = (MapLineLayer | undefined)[];

function useTrailLayers(zoom: number, background: MapBackground): OptionalLayers {
    const network = useAppSelector(selectNetwork);
    const tripDate = useAppSelector(selectTripDate);
    const band = getZoomBand(zoom);
    const sharedMarkZoom = getSharedMarkZoom(zoom);
    const hasHalo = background === 'satellite';
    return [
        useMemo(
            () =>
                hasHalo
                    ? createTrailHaloLayer(network, band)
                    : createYellowCasingLayer(network, tripDate, band),
            [network, tripDate, band, hasHalo],
        ),
        useMemo(() => createTrailLayer(network, tripDate, band), [network, tripDate, band]),
        useMemo(
            () =>
                sharedMarkZoom
                    ? createSharedMarkLayer(network, tripDate, sharedMarkZoom)
                    : undefined,
            [network, tripDate, sharedMarkZoom],
        ),
    ];
}

function useRouteLayers(band: ZoomBand): OptionalLayers {
    const steps = useAppSelector(selectDisplayedRoute)?.steps;
    const walkedDistanceM = useAppSelector(selectRoundedWalkedDistanceM);
    const stepIndex = useAppSelector(selectCurrentStepIndex);
    const step = steps?.at(stepIndex);
    return [
        useMemo(() => steps && createRouteLayer(steps, band), [steps, band]),
        useMemo(() => steps && createWalkedLayer(steps, stepIndex, band), [steps, stepIndex, band]),
        useMemo(
            () => step && createWalkedStepLayer(step, walkedDistanceM, band),
            [step, walkedDistanceM, band],
        ),
    ];
}

function useSelectionLayer(band: ZoomBand): MapLineLayer | undefined {
    const section = useAppSelector(selectSelectedSection);
    const tripDate = useAppSelector(selectTripDate);
    return useMemo(
        () => section && createSelectedSectionLayer(section, tripDate, band),
        [section, tripDate, band],
    );
}

/** Each layer is computed from its own inputs alone, and none of them depends on the centre. */
export function useLineLayers(zoom: number, background: MapBackground): MapLineLayer[] {
    const band = getZoomBand(zoom);
    const layers = [
        ...useTrailLayers(zoom, background),
        ...useRouteLayers(band),
        useSelectionLayer(band),
    ];
    return layers.filter((layer) => layer !== undefined);
}
