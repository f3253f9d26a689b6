import { least } from 'd3-array';

import type { LatLon } from '../geo/geometry';
import { projectToPixels, type PixelPoint } from '../geo/webMercator';
import { findNearestSection } from '../network/nearestSection';
import type { TrailNetwork } from '../network/types';
import { createBox, isPixelInBox, type Box } from './box';
import { getMetersPerPoint } from './camera';
import type { MapLabel, MapMarkers } from './mapContent';
import type { MapFeature } from './mapFeature';

const PRESS_RADIUS = 24;
const SYMBOL_RADIUS = 8;

/** Returns the label's box in world pixels at `zoom`. */
export function getLabelBox({ position, offset, width, height }: MapLabel, zoom: number): Box {
    const { x, y } = projectToPixels(position, zoom);
    return createBox({ x: x + offset.x, y: y + offset.y }, width, height);
}

/** A press on a name selects its point, unless the press is also directly on a symbol. */
function findPressedPointId(
    markers: MapMarkers,
    pixel: PixelPoint,
    zoom: number,
): string | undefined {
    const label = markers.labels.find((candidate) =>
        isPixelInBox(pixel, getLabelBox(candidate, zoom)),
    );
    const candidates = [...markers.badges, ...markers.symbols]
        .map(({ pointId, position }) => {
            const { x, y } = projectToPixels(position, zoom);
            return { pointId, distance: Math.hypot(x - pixel.x, y - pixel.y) };
        })
        .filter(
            ({ pointId, distance }) =>
                pointId && distance <= (label ? SYMBOL_RADIUS : PRESS_RADIUS),
        );
    return (least(candidates, ({ distance }) => distance) ?? label)?.pointId;
}

/** Returns the nearest visible point within 24 points of the press, else the nearest trail. */
export function findPressedFeature(
    network: TrailNetwork,
    markers: MapMarkers,
    position: LatLon,
    zoom: number,
): MapFeature | null {
    const pointId = findPressedPointId(markers, projectToPixels(position, zoom), zoom);
    if (pointId) {
        return { type: 'point', pointId };
    }
    const radiusM = PRESS_RADIUS * getMetersPerPoint(position.lat, zoom);
    const nearest = findNearestSection(network, position, radiusM);
    return nearest ? { type: 'section', sectionId: nearest.section.id } : null;
}
