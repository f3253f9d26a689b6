import { range } from 'd3-array';

import {
    computeBearingDeg,
    computeDistanceM,
    getVertexPosition,
    isWithinBounds,
    type GeoBounds,
    type Vertex,
} from '../geo/geometry';
import { clamp } from '../interpolation';
import type { Traversal } from '../network/traversal';
import type { Section } from '../network/types';
import { getMetersPerPoint } from './camera';
import { interpolateLine } from './lineGeometry';
import type { MapSymbol } from './mapContent';
import { getSectionSimplifier } from './mergeSections';
import type { SymbolName } from './symbols';
import { getZoomBand } from './zoomBands';

const ARROW_SPACING = 96;
/** An arrow follows the line over this length on either side of it. */
const ARROW_HALF_LENGTH = 8;
/** The positions that a symbol may take along its section or interval, best first. */
const CANDIDATE_FRACTIONS = [0.5, 0.3, 0.7];

/** The area for which markers are laid out. */
export interface MarkerArea {
    bounds: GeoBounds;
    zoom: number;
}

/** Alternative positions of one symbol, best first. */
type SymbolCandidates = MapSymbol[];

function getDrawnVertices(section: Section, zoom: number): readonly Vertex[] {
    return getSectionSimplifier(getZoomBand(zoom))(section);
}

function getScreenLength(section: Section, zoom: number): number {
    return section.distanceM / getMetersPerPoint(section.geometry[0][0], zoom);
}

/** Divides the section into equal intervals of about `ARROW_SPACING`, and gives each an arrow. */
function createArrows(
    name: SymbolName,
    { section, isForward }: Pick<Traversal, 'section' | 'isForward'>,
    { bounds, zoom }: MarkerArea,
): SymbolCandidates[] {
    const screenLength = getScreenLength(section, zoom);
    const tipFraction = (ARROW_HALF_LENGTH / screenLength) * (isForward ? 1 : -1);
    const vertices = getDrawnVertices(section, zoom);

    function createArrow(fraction: number): MapSymbol {
        const position = interpolateLine(vertices, fraction);
        const tail = interpolateLine(vertices, fraction - tipFraction);
        const tip = interpolateLine(vertices, fraction + tipFraction);
        const rotationDeg = Math.round(computeBearingDeg(tail, tip));
        return {
            id: `${name}:${position.lat}:${position.lon}:${rotationDeg}`,
            name,
            position,
            rotationDeg,
        };
    }

    const intervalCount = Math.max(1, Math.round(screenLength / ARROW_SPACING));
    return range(intervalCount)
        .filter((index) =>
            isWithinBounds(interpolateLine(vertices, (index + 0.5) / intervalCount), bounds),
        )
        .map((index) =>
            CANDIDATE_FRACTIONS.map((fraction) => createArrow((index + fraction) / intervalCount)),
        );
}

function createChainSymbols(section: Section, { bounds, zoom }: MarkerArea): SymbolCandidates {
    const vertices = getDrawnVertices(section, zoom);
    return CANDIDATE_FRACTIONS.map((fraction): MapSymbol => ({
        id: `chains:${section.id}:${fraction}`,
        name: 'chains',
        position: interpolateLine(vertices, fraction),
    })).filter(({ position }) => isWithinBounds(position, bounds));
}

/** Returns the one-way arrows of `sections`, then their chain symbols. */
export function createTrailSymbols(
    sections: readonly Section[],
    area: MarkerArea,
): SymbolCandidates[] {
    const arrows = sections
        .filter((section) => section.isOneWay)
        .flatMap((section) => createArrows('oneWay', { section, isForward: true }, area));
    const chains = sections
        .filter((section) => section.hasChains)
        .map((section) => createChainSymbols(section, area));
    return [...arrows, ...chains];
}

/** No part of a section lies further from its first vertex than its length. */
function isSectionNearArea(section: Section, { bounds }: MarkerArea): boolean {
    const start = getVertexPosition(section.geometry[0]);
    const nearestPosition = {
        lat: clamp(start.lat, bounds.south, bounds.north),
        lon: clamp(start.lon, bounds.west, bounds.east),
    };
    return computeDistanceM(start, nearestPosition) <= section.distanceM;
}

export function createRouteArrows(
    steps: readonly Traversal[],
    area: MarkerArea,
): SymbolCandidates[] {
    return steps
        .filter((step) => isSectionNearArea(step.section, area))
        .flatMap((step) => createArrows('routeArrow', step, area));
}
