import { listRoutePoints } from '../itinerary/routePoints';
import type { Traversal } from '../network/traversal';
import type { TrailNetwork } from '../network/types';
import { sampleElevationProfile } from '../profile/elevationProfile';
import { getRoutePosition } from '../profile/routePosition';
import { computeRouteTotals } from '../routing/routeTotals';
import { type ChartAxes, type ChartOptions, layOutChartAxes } from './chartAxes';
import { type ChartLabel, placeChartLabels } from './chartLabels';
import { createChartLine, type PlottedProfile } from './chartLine';
import { type ChartMarker, placeChartMarkers } from './chartMarkers';
import { projectProfilePoint } from './chartScale';
import { findHighestVertex } from './profileFeatures';

export interface ChartLayout extends ChartOptions, ChartAxes, PlottedProfile {
    markers: ChartMarker[];
    labels: ChartLabel[];
}

/** Computes the pixel geometry of the elevation chart. `steps` must not be empty. */
export function layOutChart(
    network: TrailNetwork,
    steps: readonly Traversal[],
    { hasWaypoints, ...options }: ChartOptions & { hasWaypoints: boolean },
): ChartLayout {
    const axes = layOutChartAxes(computeRouteTotals(steps), options);
    const { scale } = axes;
    const line = createChartLine(sampleElevationProfile(steps), scale);

    const points = listRoutePoints(network, steps).map((routePoint) => ({
        ...routePoint,
        ...projectProfilePoint(getRoutePosition(steps, routePoint.distanceM), scale),
        waypointNumber: hasWaypoints ? routePoint.waypointNumber : undefined,
    }));
    const markers = placeChartMarkers(points, scale.plot, options.markerSize);

    const highestVertex = findHighestVertex(steps);
    const highest = { ...highestVertex, ...projectProfilePoint(highestVertex, scale) };
    const labelContext = { ...options, plot: scale.plot, line, markers };
    const labels = placeChartLabels(highest, points, labelContext);
    return { ...options, ...axes, steps, line, markers, labels };
}
