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
} from '../../../domain/map/trailLayers';
import { CLOSE_BAND, getZoomBand, type ZoomBand } from '../../../domain/map/zoomBands';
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

function useTrailLayers(band: ZoomBand, background: MapBackground): OptionalLayers {
    const network = useAppSelector(selectNetwork);
    const tripDate = useAppSelector(selectTripDate);
    const hasHalo = background === 'satellite';
    return [
        useMemo(
            () =>
                hasHalo
                    ? createTrailHaloLayer(network, band)
                    : createYellowCasingLayer(network, tripDate, band),
            [network, tripDate, band, hasHalo],
        ),
        useMemo(
            () => (band === CLOSE_BAND ? createSharedMarkLayer(network, tripDate) : undefined),
            [network, tripDate, band],
        ),
        useMemo(() => createTrailLayer(network, tripDate, band), [network, tripDate, band]),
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
        ...useTrailLayers(band, background),
        ...useRouteLayers(band),
        useSelectionLayer(band),
    ];
    return layers.filter((layer) => layer !== undefined);
}
