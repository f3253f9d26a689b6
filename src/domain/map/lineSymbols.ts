import { range } from 'd3-array';

import {
    computeBearingDeg,
    computeDistanceM,
    getVertexPosition,
    isWithinBounds,
    type GeoBounds,
    type LatLon,
} from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import { createTraversal, type Traversal } from '../network/traversal';
import type { Section } from '../network/types';
import { getRoutePosition } from '../profile/routePosition';
import { getMetersPerPoint } from './camera';
import type { MapSymbol } from './mapContent';
import type { SymbolName } from './symbols';

const ARROW_SPACING = 96;
/** An arrow follows the line over this length on either side of it. */
const ARROW_HALF_LENGTH = 8;
/** Where a trail symbol may stand along its section, best first. */
const CANDIDATE_FRACTIONS = [0.5, 0.3, 0.7];

/** The area for which markers are laid out. */
export interface MarkerArea {
    bounds: GeoBounds;
    zoom: number;
}

/** Alternative positions of one symbol, best first. */
type SymbolCandidates = MapSymbol[];

/** `getRoutePosition` caches its geometry for each array of steps. */
const getSectionSteps = memoizeByObject((section: Section) => [createTraversal(section, true)]);

function getSectionPosition(section: Section, fraction: number): LatLon {
    const { lat, lon } = getRoutePosition(getSectionSteps(section), fraction * section.distanceM);
    return { lat, lon };
}

function getScreenLength(section: Section, zoom: number): number {
    return section.distanceM / getMetersPerPoint(section.geometry[0][0], zoom);
}

/** Returns an arrow for each of `fractions` whose position along the section lies in `area`. */
function createArrows(
    name: SymbolName,
    { section, isForward }: Pick<Traversal, 'section' | 'isForward'>,
    fractions: readonly number[],
    { bounds, zoom }: MarkerArea,
): MapSymbol[] {
    const tipFraction = (ARROW_HALF_LENGTH / getScreenLength(section, zoom)) * (isForward ? 1 : -1);
    return fractions.flatMap((fraction) => {
        const position = getSectionPosition(section, fraction);
        if (!isWithinBounds(position, bounds)) {
            return [];
        }
        const tail = getSectionPosition(section, fraction - tipFraction);
        const tip = getSectionPosition(section, fraction + tipFraction);
        const rotationDeg = Math.round(computeBearingDeg(tail, tip));
        return {
            id: [name, position.lat, position.lon, rotationDeg].join(':'),
            name,
            position,
            rotationDeg,
        };
    });
}

function createChainSymbols(section: Section, { bounds }: MarkerArea): SymbolCandidates {
    return CANDIDATE_FRACTIONS.map((fraction): MapSymbol => ({
        id: `chains:${section.id}:${fraction}`,
        name: 'chains',
        position: getSectionPosition(section, fraction),
    })).filter(({ position }) => isWithinBounds(position, bounds));
}

/** Divides the section into equal intervals of about `ARROW_SPACING`; returns `phases` of each. */
function getIntervalFractions(
    section: Section,
    zoom: number,
    phases: readonly number[],
): number[][] {
    const count = Math.max(1, Math.round(getScreenLength(section, zoom) / ARROW_SPACING));
    return range(count).map((index) => phases.map((phase) => (index + phase) / count));
}

/** Returns the one-way arrows of `sections`, then their chain symbols. */
export function createTrailSymbols(
    sections: readonly Section[],
    area: MarkerArea,
): SymbolCandidates[] {
    const arrows = sections
        .filter((section) => section.isOneWay)
        .flatMap((section) =>
            getIntervalFractions(section, area.zoom, CANDIDATE_FRACTIONS).map((fractions) =>
                createArrows('oneWay', { section, isForward: true }, fractions, area),
            ),
        );
    const chains = sections
        .filter((section) => section.hasChains)
        .map((section) => createChainSymbols(section, area));
    return [...arrows, ...chains];
}

/** No part of a section lies further from its first vertex than its length. */
function isSectionNearArea(section: Section, { bounds }: MarkerArea): boolean {
    const start = getVertexPosition(section.geometry[0]);
    const nearestPosition = {
        lat: Math.max(bounds.south, Math.min(bounds.north, start.lat)),
        lon: Math.max(bounds.west, Math.min(bounds.east, start.lon)),
    };
    return computeDistanceM(start, nearestPosition) <= section.distanceM;
}

export function createRouteArrows(steps: readonly Traversal[], area: MarkerArea): MapSymbol[] {
    return steps
        .filter((step) => isSectionNearArea(step.section, area))
        .flatMap((step) => {
            const fractions = getIntervalFractions(step.section, area.zoom, [0.5]).flat();
            return createArrows('routeArrow', step, fractions, area);
        });
}
