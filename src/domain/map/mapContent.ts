import type { LatLon, Vertex } from '../geo/geometry';
import type { PixelPoint } from '../geo/webMercator';
import type { Size } from './camera';
import type { SymbolName } from './symbols';

// What a map view draws. Widths, sizes and offsets are density-independent points. An `id`
// identifies the appearance too: a changed item has a new `id`, so views mount it again.

export interface LineStyle {
    color: string;
    width: number;
    /** Dash and gap lengths. Only closed sections are dashed. */
    dashPattern?: readonly [dash: number, gap: number];
}

export interface MapLine extends LineStyle {
    vertices: readonly Vertex[];
}

/** Lines that are mounted and removed together, ordered from bottom to top. */
export interface MapLineLayer {
    id: string;
    lines: readonly MapLine[];
}

/** An image centred on `position`. */
export interface MapSymbol {
    id: string;
    name: SymbolName;
    position: LatLon;
    /** Clockwise from north. */
    rotationDeg?: number;
    /** The point that a press on this symbol selects. */
    pointId?: string;
}

export type LabelWeight = 'medium' | 'bold';

export interface LabelLine {
    text: string;
    fontSize: number;
    weight: LabelWeight;
    /** From the top of the label. */
    baselineY: number;
}

/** The name and elevation of a point, in a box beside its symbol. */
export interface MapLabel extends Size {
    id: string;
    pointId: string;
    position: LatLon;
    /** From `position` to the centre of the box. */
    offset: PixelPoint;
    textAnchor: 'start' | 'middle' | 'end';
    lines: readonly LabelLine[];
    color: string;
    haloColor: string;
}

/** The numbers of a waypoint, centred on `position`. */
export interface MapBadge extends Size {
    id: string;
    pointId: string;
    position: LatLon;
    text: string;
    isStart: boolean;
}

export interface MapMarkers {
    symbols: readonly MapSymbol[];
    labels: readonly MapLabel[];
    badges: readonly MapBadge[];
}

export interface MapCircle {
    center: LatLon;
    radiusM: number;
    fillColor: string;
    strokeColor: string;
}

export interface LocationMarker {
    symbol: MapSymbol;
    accuracyCircle: MapCircle;
}
