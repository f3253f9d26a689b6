import { getVertexPosition, isWithinBounds } from '../geo/geometry';
import type { Language } from '../language';
import { findPoint, getPoint } from '../network/lookup';
import { isTrailPoint } from '../network/traversal';
import type { Point, TrailNetwork } from '../network/types';
import type { RouteStep } from '../routing/types';
import type { MapBackground } from './background';
import { createBadges } from './badges';
import { MAX_ZOOM, type Size, type Viewport } from './camera';
import { createRouteArrows, createTrailSymbols } from './lineSymbols';
import type { MapMarkers, MapSymbol } from './mapContent';
import { MarkerLayout } from './MarkerLayout';
import { getSectionSimplifier } from './mergeSections';
import { splitStepsByProgress } from './routeLayers';
import { SYMBOLS, type SymbolName } from './symbols';
import { findCandidatePoints } from './visiblePoints';
import { getZoomBand, VALLEY_BAND } from './zoomBands';

const MAX_CANDIDATE_COUNT = 160;
const POINT_CLEARANCE = 2;
const ARROW_CLEARANCE = 5;
/** From this zoom, symbols may overlap, so that every point can be seen and pressed. */
const OVERLAP_ZOOM = MAX_ZOOM - 0.5;

export interface MarkerOptions {
    viewport: Viewport;
    language: Language;
    background: MapBackground;
    waypointIds?: readonly string[];
    routeSteps?: readonly RouteStep[];
    /** The step being walked during a hike. */
    currentStepIndex?: number;
    selectedPointId?: string;
}

function createPointSymbol(point: Point, name: SymbolName = point.type): MapSymbol {
    return { id: `${name}:${point.id}`, name, position: point, pointId: point.id };
}

function getSymbolSize(name: SymbolName): Size {
    return { width: SYMBOLS[name].size, height: SYMBOLS[name].size };
}

function avoidRoute(layout: MarkerLayout, steps: readonly RouteStep[]): void {
    const band = getZoomBand(layout.area.zoom);
    const simplifySection = getSectionSimplifier(band);
    for (const section of new Set(steps.map((step) => step.section))) {
        for (const position of simplifySection(section).map(getVertexPosition)) {
            if (isWithinBounds(position, layout.area.bounds)) {
                layout.avoidPosition(position, band.routeWidth);
            }
        }
    }
}

function addSelectedPoint(layout: MarkerLayout, point: Point, hasBadge: boolean): void {
    layout.addSymbol(createPointSymbol(point, 'selection'));
    if (!hasBadge) {
        layout.addSymbol(createPointSymbol(point));
    }
    layout.tryAddLabel(point, getSymbolSize('selection'));
}

/** A symbol without its name is shown only for a point that a route can use. */
function addPointIfRoom(layout: MarkerLayout, network: TrailNetwork, point: Point): void {
    const { zoom } = layout.area;
    const symbol = createPointSymbol(point);
    const isAlwaysShown = zoom >= OVERLAP_ZOOM;
    if (isAlwaysShown || layout.hasRoomFor(symbol, POINT_CLEARANCE)) {
        const hasLabel = layout.tryAddLabel(point, getSymbolSize(point.type));
        const isPickable = zoom >= VALLEY_BAND.minZoom && isTrailPoint(network, point.id);
        if (hasLabel || isPickable || isAlwaysShown) {
            layout.addSymbol(symbol);
        }
    }
}

function addSymbolsIfRoom(layout: MarkerLayout, symbols: MapSymbol[], clearance: number): void {
    for (const symbol of symbols) {
        if (layout.hasRoomFor(symbol, clearance)) {
            layout.addSymbol(symbol);
        }
    }
}

/** Chooses the symbols, labels and stop badges of a viewport. Earlier ones win a collision. */
export function computeMarkers(network: TrailNetwork, options: MarkerOptions): MapMarkers {
    const { waypointIds = [], routeSteps = [], currentStepIndex = 0, selectedPointId } = options;
    const layout = new MarkerLayout(
        options.viewport,
        options.language,
        options.background === 'satellite',
    );
    const { bounds, zoom } = layout.area;
    const points = findCandidatePoints(network, bounds, zoom)
        .filter(({ id }) => id !== selectedPointId && !waypointIds.includes(id))
        .slice(0, MAX_CANDIDATE_COUNT);
    const trailSymbols = createTrailSymbols(network, layout.area);

    avoidRoute(layout, routeSteps);
    points.forEach((point) => layout.avoidPosition(point, SYMBOLS[point.type].size));
    trailSymbols.forEach(({ name, position }) =>
        layout.avoidPosition(position, SYMBOLS[name].size),
    );

    createBadges(network, waypointIds).forEach((badge) => layout.addBadge(badge));
    const selectedPoint = selectedPointId && findPoint(network, selectedPointId);
    if (selectedPoint) {
        addSelectedPoint(layout, selectedPoint, waypointIds.includes(selectedPoint.id));
    }
    layout.badges
        .filter(
            (badge) => badge.pointId !== selectedPointId && isWithinBounds(badge.position, bounds),
        )
        .forEach((badge) => layout.tryAddLabel(getPoint(network, badge.pointId), badge));

    points.forEach((point) => addPointIfRoom(layout, network, point));
    addSymbolsIfRoom(layout, trailSymbols, 0);
    const { upcomingSteps } = splitStepsByProgress(routeSteps, currentStepIndex);
    addSymbolsIfRoom(layout, createRouteArrows(upcomingSteps, layout.area), ARROW_CLEARANCE);

    return { symbols: layout.symbols, labels: layout.labels, badges: layout.badges };
}
