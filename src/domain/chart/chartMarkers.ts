import type { PixelPoint } from '../geo/webMercator';
import type { RoutePoint } from '../itinerary/routePoints';
import { areBoxesOverlapping, type Box, createBox } from '../map/box';

/** A route point with its position on the line. */
export type PlottedPoint = RoutePoint & PixelPoint;

export type ChartMarker =
    { kind: 'waypoint'; waypointNumber: number; box: Box } | { kind: 'hut'; box: Box };

/**
 * Places waypoints on the line, the two ends first, and then huts. A hut whose position is taken
 * moves under or over it. A marker that would overlap another is omitted.
 */
export function placeChartMarkers(
    points: readonly PlottedPoint[],
    plot: Box,
    markerSize: number,
): ChartMarker[] {
    const markers: ChartMarker[] = [];
    const isFree = (box: Box): boolean =>
        markers.every((marker) => !areBoxesOverlapping(marker.box, box));

    const endsFirst = [points[0], ...points.slice(-1), ...points.slice(1, -1)];
    for (const { x, y, waypointNumber } of endsFirst) {
        const box = createBox({ x, y }, markerSize);
        if (waypointNumber !== undefined && isFree(box)) {
            markers.push({ kind: 'waypoint', waypointNumber, box });
        }
    }

    const offset = markerSize + 1;
    for (const { x, y } of points.filter(({ point }) => point.type === 'hut')) {
        const shiftedY = y + offset <= plot.bottom ? y + offset : y - offset;
        const candidates = [y, shiftedY].map((centerY) => createBox({ x, y: centerY }, markerSize));
        const box = candidates.find(isFree);
        if (box) {
            markers.push({ kind: 'hut', box });
        }
    }
    return markers;
}
