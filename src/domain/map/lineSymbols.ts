import { range } from 'd3-array';

import {
    computeBearingDeg,
    computeBounds,
    isWithinBounds,
    type GeoBounds,
    type LatLon,
} from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import { createTraversal, type Traversal } from '../network/traversal';
import type { Section, TrailNetwork } from '../network/types';
import { getRoutePosition } from '../profile/routePosition';
import { getMetersPerPoint } from './camera';
import type { MapSymbol } from './mapContent';
import type { SymbolName } from './symbols';
import { CLOSE_BAND, VALLEY_BAND } from './zoomBands';

const ARROW_SPACING = 72;
/** An arrow follows the line over this length on either side of it. */
const ARROW_HALF_LENGTH = 3;

/** The area for which markers are laid out. */
export interface MarkerArea {
    bounds: GeoBounds;
    zoom: number;
}

const getSectionBounds = memoizeByObject((section: Section) => computeBounds(section.geometry));

/** `getRoutePosition` caches its geometry for each array of steps. */
const getSectionSteps = memoizeByObject((section: Section) => [createTraversal(section, true)]);

const getSectionsWithSymbols = memoizeByObject((network: TrailNetwork) =>
    network.sections.filter((section) => section.hasChains || section.isOneWay),
);

function isSectionInArea(section: Section, { bounds }: MarkerArea): boolean {
    const { south, west, north, east } = getSectionBounds(section);
    return (
        south <= bounds.north && north >= bounds.south && west <= bounds.east && east >= bounds.west
    );
}

function getSectionPosition(section: Section, distanceM: number): LatLon {
    const { lat, lon } = getRoutePosition(getSectionSteps(section), distanceM);
    return { lat, lon };
}

/**
 * Divides the section into equal intervals of about `ARROW_SPACING`, and puts an arrow at
 * `phase` (0 to 1) of each.
 */
function createArrows(
    section: Section,
    { bounds, zoom }: MarkerArea,
    { name, phase, isForward }: { name: SymbolName; phase: number; isForward: boolean },
): MapSymbol[] {
    const metersPerPoint = getMetersPerPoint(section.geometry[0][0], zoom);
    const count = Math.max(1, Math.round(section.distanceM / metersPerPoint / ARROW_SPACING));
    return range(count).flatMap((index) => {
        const distanceM = (section.distanceM * (index + phase)) / count;
        const position = getSectionPosition(section, distanceM);
        if (!isWithinBounds(position, bounds)) {
            return [];
        }
        const aheadM = ARROW_HALF_LENGTH * metersPerPoint * (isForward ? 1 : -1);
        const tail = getSectionPosition(section, distanceM - aheadM);
        const tip = getSectionPosition(section, distanceM + aheadM);
        const rotationDeg = Math.round(computeBearingDeg(tail, tip));
        const id = [name, position.lat, position.lon, rotationDeg].join(':');
        return [{ id, name, position, rotationDeg }];
    });
}

/** Returns the one-way arrows, then the chain symbols, of the trails in the area. */
export function createTrailSymbols(network: TrailNetwork, area: MarkerArea): MapSymbol[] {
    if (area.zoom < CLOSE_BAND.minZoom) {
        return [];
    }
    const sections = getSectionsWithSymbols(network).filter((section) =>
        isSectionInArea(section, area),
    );
    const arrows = sections
        .filter((section) => section.isOneWay)
        .flatMap((section) => {
            const phase = section.hasChains ? 0.3 : 0.5;
            return createArrows(section, area, { name: 'oneWay', phase, isForward: true });
        });
    const chains = sections
        .filter((section) => section.hasChains)
        .flatMap((section) => {
            const phase = section.isOneWay ? 0.7 : 0.5;
            const position = getSectionPosition(section, section.distanceM * phase);
            const symbol: MapSymbol = { id: `chains:${section.id}`, name: 'chains', position };
            return isWithinBounds(position, area.bounds) ? [symbol] : [];
        });
    return [...arrows, ...chains];
}

export function createRouteArrows(steps: readonly Traversal[], area: MarkerArea): MapSymbol[] {
    if (area.zoom < VALLEY_BAND.minZoom) {
        return [];
    }
    return steps
        .filter((step) => isSectionInArea(step.section, area))
        .flatMap(({ section, isForward }) =>
            createArrows(section, area, { name: 'routeArrow', phase: 0.5, isForward }),
        );
}
