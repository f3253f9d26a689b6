import { isWithinBounds } from '../geo/geometry';
import type { Language } from '../language';
import { getPoint } from '../network/lookup';
import { findSectionsInBounds } from '../network/nearestSection';
import { isTrailPoint } from '../network/traversal';
import type { Point, Section, TrailNetwork } from '../network/types';
import type { RouteStep } from '../routing/types';
import type { MapBackground } from './background';
import { createBadges } from './badges';
import type { Box } from './box';
import { MAX_ZOOM, type Viewport } from './camera';
import { CollisionGrid } from './CollisionGrid';
import { createRouteArrows, createTrailSymbols } from './lineSymbols';
import type { MapMarkers, MapSymbol } from './mapContent';
import { MarkerLayout } from './MarkerLayout';
import { splitStepsByProgress } from './routeLayers';
import { getSymbolSize, type SymbolName } from './symbols';
import { findCandidatePoints, isMajorPoint } from './visiblePoints';
import { CLOSE_BAND, VALLEY_BAND } from './zoomBands';

const MAX_CANDIDATE_COUNT = 110;
const POINT_CLEARANCE = 1;
const MIN_ARROW_DISTANCE = 44;
/** From this zoom, a point that a route can use is shown even without its label. */
const UNLABELED_POINT_MIN_ZOOM = 12;
/** From this zoom, symbols may overlap, so that every point can be seen and pressed. */
const OVERLAP_MIN_ZOOM = MAX_ZOOM - 0.5;
/** The cost of a label that covers one raster cell of each of these. */
const OCCLUSION_COSTS = { trail: 1, symbol: 8, route: 60 };
/** A label is omitted when its best placement costs this much. */
const LABEL_COST_LIMITS = { major: 300, minor: 24 };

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

/** The waypoints and the selected point are always shown. */
function addUserPoints(
    layout: MarkerLayout,
    network: TrailNetwork,
    { waypointIds = [], selectedPointId }: MarkerOptions,
): void {
    createBadges(network, waypointIds).forEach((badge) => layout.addBadge(badge));
    if (selectedPointId) {
        const point = getPoint(network, selectedPointId);
        layout.addSymbol(createPointSymbol(point, 'selection'));
        layout.addSymbol(createPointSymbol(point));
        layout.tryAddLabel(point, getSymbolSize('selection'));
    }
    for (const badge of layout.badges) {
        if (
            badge.pointId !== selectedPointId &&
            isWithinBounds(badge.position, layout.area.bounds)
        ) {
            layout.tryAddLabel(getPoint(network, badge.pointId), badge);
        }
    }
}

function tryAddPointLabel(layout: MarkerLayout, point: Point): boolean {
    const costLimit = LABEL_COST_LIMITS[isMajorPoint(point) ? 'major' : 'minor'];
    return layout.tryAddLabel(point, getSymbolSize(point.type), costLimit);
}

function tryAddPoint(layout: MarkerLayout, point: Point, isLabelRequired: boolean): void {
    const symbol = createPointSymbol(point);
    if (layout.canPlaceSymbol(symbol, POINT_CLEARANCE)) {
        const hasLabel = tryAddPointLabel(layout, point);
        if (hasLabel || !isLabelRequired) {
            layout.addSymbol(symbol);
        }
    }
}

function addTrailSymbols(layout: MarkerLayout, sections: readonly Section[]): void {
    for (const candidates of createTrailSymbols(sections, layout.area)) {
        const symbol = candidates.find((candidate) => layout.canPlaceSymbol(candidate, 0));
        if (symbol) {
            layout.addSymbol(symbol);
        }
    }
}

/** Each point's label is placed before the symbols of less important points. */
function addPointsByImportance(layout: MarkerLayout, network: TrailNetwork, points: Point[]): void {
    const isZoomedOut = layout.area.zoom < UNLABELED_POINT_MIN_ZOOM;
    for (const point of points) {
        tryAddPoint(layout, point, isZoomedOut || !isTrailPoint(network, point.id));
    }
}

/** A hiker navigates at close zoom, so only a major point's name may hide a junction or arrow. */
function addCloseZoomDetails(
    layout: MarkerLayout,
    network: TrailNetwork,
    points: Point[],
    sections: Section[],
): void {
    addPointsByImportance(layout, network, points.filter(isMajorPoint));

    const minorPoints = points.filter((point) => !isMajorPoint(point));
    const shownTrailPoints: Point[] = [];
    for (const point of minorPoints.filter(({ id }) => isTrailPoint(network, id))) {
        const symbol = createPointSymbol(point);
        if (layout.canPlaceSymbol(symbol, 0)) {
            layout.addSymbol(symbol);
            shownTrailPoints.push(point);
        }
    }
    addTrailSymbols(layout, sections);
    shownTrailPoints.forEach((point) => tryAddPointLabel(layout, point));
    const offTrailPoints = minorPoints.filter(({ id }) => !isTrailPoint(network, id));
    addPointsByImportance(layout, network, offTrailPoints);
}

function addAllPoints(layout: MarkerLayout, points: Point[], sections: Section[]): void {
    points.forEach((point) => layout.addSymbol(createPointSymbol(point)));
    addTrailSymbols(layout, sections);
    points.forEach((point) => tryAddPointLabel(layout, point));
}

/** Every section gets an arrow, so those of short sections are thinned out. */
function addRouteArrows(layout: MarkerLayout, steps: readonly RouteStep[]): void {
    const arrowGrid = new CollisionGrid();
    const getSpacingBox = (arrow: MapSymbol): Box =>
        layout.createBoxAt(arrow.position, MIN_ARROW_DISTANCE);
    for (const candidates of createRouteArrows(steps, layout.area)) {
        const arrow = candidates.find(
            (candidate) =>
                arrowGrid.isFree(getSpacingBox(candidate)) && layout.canPlaceSymbol(candidate, 0),
        );
        if (arrow) {
            arrowGrid.insertBox(getSpacingBox(arrow));
            layout.addSymbol(arrow);
        }
    }
}

/** Chooses the symbols, labels and badges of a viewport. Earlier ones win a collision. */
export function computeMarkers(network: TrailNetwork, options: MarkerOptions): MapMarkers {
    const { waypointIds = [], routeSteps = [], currentStepIndex = 0, selectedPointId } = options;
    const isDarkBackground = options.background === 'satellite';
    const layout = new MarkerLayout(options.viewport, options.language, isDarkBackground);
    const { bounds, zoom } = layout.area;
    const points = findCandidatePoints(network, bounds, zoom)
        .slice(0, MAX_CANDIDATE_COUNT)
        .filter(({ id }) => id !== selectedPointId && !waypointIds.includes(id));
    // The overview has trails everywhere, so its labels cannot avoid them.
    const sections = zoom >= VALLEY_BAND.minZoom ? findSectionsInBounds(network, bounds) : [];
    const routeSections = routeSteps.map((step) => step.section);

    layout.avoidSections(sections, OCCLUSION_COSTS.trail);
    layout.avoidSections(routeSections, OCCLUSION_COSTS.route);
    points
        .filter((point) => isMajorPoint(point) || isTrailPoint(network, point.id))
        .forEach((point) => layout.avoidSymbol(createPointSymbol(point), OCCLUSION_COSTS.symbol));
    addUserPoints(layout, network, options);
    if (zoom >= OVERLAP_MIN_ZOOM) {
        addAllPoints(layout, points, sections);
    } else if (zoom >= CLOSE_BAND.minZoom) {
        addCloseZoomDetails(layout, network, points, sections);
    } else {
        addPointsByImportance(layout, network, points);
    }

    addRouteArrows(layout, splitStepsByProgress(routeSteps, currentStepIndex).upcomingSteps);

    return { symbols: layout.symbols, labels: layout.labels, badges: layout.badges };
}
