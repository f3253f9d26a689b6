import type { LatLon, Vertex } from '../geo/geometry';
import { projectToPixels } from '../geo/webMercator';
import type { Language } from '../language';
import type { Point } from '../network/types';
import { createBox, expandBox, type Box } from './box';
import { getViewportBox, unprojectBox, type Size, type Viewport } from './camera';
import { CollisionGrid } from './CollisionGrid';
import { CostRaster } from './CostRaster';
import { findLabelPlacement, type LayoutSpace } from './labelPlacement';
import { getLabelText } from './labelText';
import type { MarkerArea } from './lineSymbols';
import { LABEL_COLORS, LABEL_HALO_COLORS } from './mapColors';
import type { MapBadge, MapLabel, MapSymbol } from './mapContent';
import { SYMBOLS } from './symbols';

/** One less than the map's budget of 120 images: the location dot is not laid out here. */
const MAX_SYMBOL_COUNT = 119;
/** Labels and badges together. Android rasterises each of them separately. */
const MAX_TEXT_COUNT = 40;

/** Markers are also laid out this far outside the screen, so a short pan reveals no bare map. */
const OVERSCAN = 64;

/** Collects the markers of one viewport, and refuses those that collide or exceed the budget. */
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

    /** Labels keep off the line when they have the choice. `cost` replaces an earlier one. */
    avoidLine(vertices: readonly Vertex[], cost: number): void {
        this.space.costs.drawLine(vertices, cost);
    }

    avoidSymbol({ name, position }: MapSymbol, cost: number): void {
        this.space.costs.fillBox(this.createBoxAt(position, SYMBOLS[name].size), cost);
    }

    hasRoomFor({ name, position }: MapSymbol, clearance: number): boolean {
        return (
            this.symbols.length < MAX_SYMBOL_COUNT &&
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

    /** Returns whether there was room for the label beside a symbol of `symbolSize`. */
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
