import type { LatLon } from '../geo/geometry';
import { projectToPixels } from '../geo/webMercator';
import type { Language } from '../language';
import type { Point, Section } from '../network/types';
import { createBox, expandBox, type Box } from './box';
import {
    getMetersPerPoint,
    getViewportBox,
    unprojectBox,
    type Size,
    type Viewport,
} from './camera';
import { CollisionGrid } from './CollisionGrid';
import { CostRaster } from './CostRaster';
import { findLabelPlacement, type LayoutSpace } from './labelPlacement';
import { getLabelText } from './labelText';
import type { MarkerArea } from './lineSymbols';
import { LABEL_COLORS, LABEL_HALO_COLORS } from './mapColors';
import type { MapBadge, MapLabel, MapSymbol } from './mapContent';
import { getSectionSimplifier } from './mergeSections';
import { SYMBOLS } from './symbols';
import { OVERVIEW_BAND, VALLEY_BAND } from './zoomBands';

/** Symbols, labels, badges and the location dot together. Each is a native view. */
const MAX_MARKER_COUNT = 120;
/** Labels and badges together. Android rasterises each of them separately. */
const MAX_TEXT_COUNT = 40;
/** The location dot is not laid out here. */
const MAX_SYMBOL_COUNT = MAX_MARKER_COUNT - MAX_TEXT_COUNT - 1;
/** Points leave this many symbols for arrows and chains. */
const RESERVED_LINE_SYMBOL_COUNT = 10;

/** Markers are also laid out this far outside the screen, so a short pan reveals no empty map. */
const OVERSCAN = 64;
/** Labels avoid a coarser line than the drawn one, with about one vertex in this many points. */
const RASTER_VERTEX_SPACING = 14;

/** Collects the markers of one viewport, and rejects those that collide or exceed the budget. */
export class MarkerLayout {
    readonly area: MarkerArea;
    readonly symbols: MapSymbol[] = [];
    readonly labels: MapLabel[] = [];
    readonly badges: MapBadge[] = [];
    private readonly space: LayoutSpace;

    constructor(
        viewport: Viewport,
        private readonly language: Language,
        private readonly isDarkBackground: boolean,
    ) {
        const { zoom } = viewport.camera;
        const screenBox = getViewportBox(viewport);
        const layoutBox = expandBox(screenBox, OVERSCAN);
        this.area = { bounds: unprojectBox(layoutBox, zoom), zoom };
        this.space = {
            screenBox,
            placed: new CollisionGrid(),
            costs: new CostRaster(layoutBox, this.area.bounds),
        };
    }

    /** Makes labels avoid `sections` where they can. `cost` replaces an earlier one. */
    avoidSections(sections: readonly Section[], cost: number): void {
        const { bounds, zoom } = this.area;
        const spacingM = RASTER_VERTEX_SPACING * getMetersPerPoint(bounds.north, zoom);
        // Both bands' lines are cached for drawing. Only the overview's vertices are evenly spaced.
        const spacingRatio = spacingM / OVERVIEW_BAND.minVertexSpacingM;
        const simplifySection = getSectionSimplifier(
            spacingRatio < 1 ? VALLEY_BAND : OVERVIEW_BAND,
        );
        const stride = Math.max(1, Math.round(spacingRatio));
        for (const section of sections) {
            this.space.costs.drawLine(simplifySection(section), stride, cost);
        }
    }

    avoidSymbol({ name, position }: MapSymbol, cost: number): void {
        this.space.costs.fillBox(this.createBoxAt(position, SYMBOLS[name].size), cost);
    }

    canPlaceSymbol({ name, position, pointId }: MapSymbol, clearance: number): boolean {
        const reservedCount = pointId ? RESERVED_LINE_SYMBOL_COUNT : 0;
        return (
            this.symbols.length + reservedCount < MAX_SYMBOL_COUNT &&
            this.space.placed.isFree(this.createBoxAt(position, SYMBOLS[name].size + 2 * clearance))
        );
    }

    addSymbol(symbol: MapSymbol): void {
        this.symbols.push(symbol);
        this.space.placed.insertBox(this.createBoxAt(symbol.position, SYMBOLS[symbol.name].size));
    }

    addBadge(badge: MapBadge): void {
        this.badges.push(badge);
        this.space.placed.insertBox(this.createBoxAt(badge.position, badge.width, badge.height));
    }

    /** Returns whether the label was placed beside a symbol of `symbolSize`. */
    tryAddLabel(point: Point, symbolSize: Size, costLimit = Infinity): boolean {
        if (this.labels.length + this.badges.length >= MAX_TEXT_COUNT) {
            return false;
        }
        const text = getLabelText(point, this.language);
        const pixel = projectToPixels(point, this.area.zoom);
        const placement = findLabelPlacement(this.space, pixel, symbolSize, text, costLimit);
        if (!placement) {
            return false;
        }
        const { offset, textAnchor, box } = placement;
        const color = this.isDarkBackground ? LABEL_HALO_COLORS.light : LABEL_COLORS[point.type];
        this.space.placed.insertBox(box);
        this.labels.push({
            ...text,
            id: ['label', point.id, this.language, offset.x, offset.y, color].join(':'),
            pointId: point.id,
            position: point,
            offset,
            textAnchor,
            color,
            haloColor: LABEL_HALO_COLORS[this.isDarkBackground ? 'dark' : 'light'],
        });
        return true;
    }

    /** Returns a box in world pixels, centred on `position`. */
    createBoxAt(position: LatLon, width: number, height = width): Box {
        return createBox(projectToPixels(position, this.area.zoom), width, height);
    }
}
