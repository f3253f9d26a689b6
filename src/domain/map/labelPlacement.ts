import type { PixelPoint } from '../geo/webMercator';
import { areBoxesOverlapping, createBox, isBoxInBox, isPixelInBox, type Box } from './box';
import type { Size } from './camera';
import type { CollisionGrid } from './CollisionGrid';
import type { MapLabel } from './mapContent';

/** The sides of a symbol on which a label can stand, best first: right, left, below, above. */
const SIDES = [
    { x: 1, y: 0, textAnchor: 'start' },
    { x: -1, y: 0, textAnchor: 'end' },
    { x: 0, y: 1, textAnchor: 'middle' },
    { x: 0, y: -1, textAnchor: 'middle' },
] as const;

const SYMBOL_GAP = 0.5;

/** The state of one marker layout, in world pixels. */
export interface LayoutSpace {
    screenBox: Box;
    /** Symbols, badges and labels that are placed. Nothing may overlap them. */
    placed: CollisionGrid;
    /** The route and the symbols still to be placed. A label covers as few of them as it can. */
    avoided: CollisionGrid;
}

export interface LabelPlacement extends Pick<MapLabel, 'offset' | 'textAnchor'> {
    box: Box;
}

/** Returns null when every side is taken or, for a point on screen, cut by the screen's edge. */
export function findLabelPlacement(
    { screenBox, placed, avoided }: LayoutSpace,
    pixel: PixelPoint,
    symbolSize: Size,
    { width, height }: Size,
): LabelPlacement | null {
    const isOnScreen = isPixelInBox(pixel, screenBox);
    let bestPlacement: LabelPlacement | null = null;
    let bestCost = Infinity;
    for (const side of SIDES) {
        const offset = {
            x: side.x * ((symbolSize.width + width) / 2 + SYMBOL_GAP),
            y: side.y * ((symbolSize.height + height) / 2 + SYMBOL_GAP),
        };
        const box = createBox({ x: pixel.x + offset.x, y: pixel.y + offset.y }, width, height);
        const isCut = isOnScreen
            ? !isBoxInBox(box, screenBox)
            : areBoxesOverlapping(box, screenBox);
        const cost = !isCut && placed.isFree(box) ? avoided.countOverlaps(box) : Infinity;
        if (cost < bestCost) {
            bestPlacement = { textAnchor: side.textAnchor, offset, box };
            bestCost = cost;
        }
        if (cost === 0) {
            break;
        }
    }
    return bestPlacement;
}
