import { LOCATION_COLORS, POINT_COLORS, ROUTE_COLORS } from '../../src/domain/map/mapColors';
import type { SymbolName } from '../../src/domain/map/symbols';

/** Drawings use a square of this side, with the origin at its centre. */
export const DRAWING_SIZE = 24;

export interface Shape {
    /** SVG path data. */
    path: string;
    fill?: string;
    stroke?: { color: string; width: number };
}

const WHITE = '#FFFFFF';
const OUTLINE_COLOR = '#23292C';

function fillPath(path: string, fill: string): Shape {
    return { path, fill };
}

function strokePath(path: string, color: string, width: number): Shape {
    return { path, stroke: { color, width } };
}

function fillWithHalo(path: string, fill: string, haloWidth: number): Shape[] {
    return [strokePath(path, WHITE, haloWidth * 2), fillPath(path, fill)];
}

function createCirclePath(radius: number): string {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function drawLocationDot(color: string): Shape[] {
    return [
        fillPath(createCirclePath(11.5), '#0000000F'),
        fillPath(createCirclePath(10.5), '#0000002A'),
        fillPath(createCirclePath(9.8), WHITE),
        fillPath(createCirclePath(7), color),
    ];
}

const ROUNDED_SQUARE =
    'M-5.5-10h11q4.5 0 4.5 4.5v11q0 4.5-4.5 4.5h-11q-4.5 0-4.5-4.5v-11q0-4.5 4.5-4.5z';
const HOUSE = 'M0-7 7.4 0H5.2v6.2H1.6V1.8h-3.2v4.4h-3.6V0h-2.2z';
const SIGNPOST = 'M-1.9-7h2.2v1.8H4L6.9-2.3 4 .6H.3V7h-2.2V.6H-6v-5.8h4.1z';
const STAR = 'M0-6.9 1.9-2.4 6.7-2 3 1.2 4.1 5.9 0 3.4-4.1 5.9-3 1.2-6.7-2-1.9-2.4z';
const WAVES = 'M-5.4-2.3q2.7-2.8 5.4 0t5.4 0M-5.4 2.5q2.7-2.8 5.4 0t5.4 0';
const SADDLE = 'M-8.4-7.6Q0 1 8.4-7.6M-8.4 7.6Q0-1 8.4 7.6';
const ARROWHEAD = 'M0-9 7.4 7.6 0 3.8-7.4 7.6z';
const CHAIN_LINKS =
    'M-.9-3.6.6-5.1a3.2 3.2 0 0 1 4.5 4.5L3.6.9M.9 3.6-.6 5.1A3.2 3.2 0 0 1-5.1.6L-3.6-.9M-2 2 2-2';

/** Arrows point north; the map rotates them. */
export const DRAWINGS: Record<SymbolName, Shape[]> = {
    peak: fillWithHalo('M0-9.6 9.4 6.8H-9.4z', POINT_COLORS.peak, 2.1),
    pass: [strokePath(SADDLE, WHITE, 7), strokePath(SADDLE, POINT_COLORS.pass, 3)],
    junction: [
        fillPath(createCirclePath(10.8), POINT_COLORS.junction),
        fillPath(createCirclePath(7.2), WHITE),
    ],
    lake: [
        ...fillWithHalo(createCirclePath(9.9), POINT_COLORS.lake, 1.9),
        strokePath(WAVES, WHITE, 1.9),
    ],
    sight: [...fillWithHalo(createCirclePath(10), POINT_COLORS.sight, 1.8), fillPath(STAR, WHITE)],
    hut: [...fillWithHalo(ROUNDED_SQUARE, POINT_COLORS.hut, 1.8), fillPath(HOUSE, WHITE)],
    trailhead: [
        ...fillWithHalo(ROUNDED_SQUARE, POINT_COLORS.trailhead, 1.8),
        fillPath(SIGNPOST, WHITE),
    ],
    chains: [
        fillPath(createCirclePath(10), WHITE),
        strokePath(createCirclePath(10), OUTLINE_COLOR, 1.1),
        strokePath(CHAIN_LINKS, OUTLINE_COLOR, 1.8),
    ],
    oneWay: fillWithHalo('M0-10 7.2-.4H2.2V9.8h-4.4V-.4h-5z', OUTLINE_COLOR, 1.9),
    routeArrow: [strokePath(ARROWHEAD, ROUTE_COLORS.casing, 4.4), fillPath(ARROWHEAD, WHITE)],
    selection: [
        fillPath(createCirclePath(10.4), `${ROUTE_COLORS.line}B3`),
        strokePath(createCirclePath(10.4), WHITE, 2.8),
        strokePath(createCirclePath(10.4), ROUTE_COLORS.casing, 1.4),
    ],
    location: drawLocationDot(LOCATION_COLORS.current),
    staleLocation: drawLocationDot(LOCATION_COLORS.stale),
};
