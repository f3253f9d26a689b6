import type { PixelPoint } from '../geo/webMercator';
import { areBoxesOverlapping, createBox, isBoxInBox, isPixelInBox, type Box } from './box';
import type { Size } from './camera';
import type { CollisionGrid } from './CollisionGrid';
import type { CostRaster } from './CostRaster';
import type { MapLabel } from './mapContent';

/** Directions from a symbol to its label. `cost` is in the units of the `CostRaster`. */
const DIRECTIONS = [
    { x: 1, y: 0, textAnchor: 'start', cost: 0 },
    { x: -1, y: 0, textAnchor: 'end', cost: 0 },
    { x: 0, y: 1, textAnchor: 'middle', cost: 1 },
    { x: 0, y: -1, textAnchor: 'middle', cost: 1 },
    { x: 1, y: -0.6, textAnchor: 'start', cost: 2 },
    { x: -1, y: -0.6, textAnchor: 'end', cost: 2 },
    { x: 1, y: 0.6, textAnchor: 'start', cost: 2 },
    { x: -1, y: 0.6, textAnchor: 'end', cost: 2 },
] as const;

const SYMBOL_GAP = 0.5;
/** Kept free beside a label, so that it is not read as the name of a neighbouring symbol. */
const SIDE_CLEARANCE = 4;

/** The state of one marker layout, in world pixels. */
export interface LayoutSpace {
    screenBox: Box;
    /** Symbols, badges and labels that are placed. No label may overlap them. */
    placed: CollisionGrid;
    /** Trails, the route and symbols still to be placed. A label hides as little as it can. */
    costs: CostRaster;
}

export interface LabelPlacement extends Pick<MapLabel, 'offset' | 'textAnchor'> {
    box: Box;
}

/** Returns null when every direction is occupied, clipped by the screen's edge, or costs `costLimit`. */
export function findLabelPlacement(
    { screenBox, placed, costs }: LayoutSpace,
    pixel: PixelPoint,
    symbolSize: Size,
    { width, height }: Size,
    costLimit: number,
): LabelPlacement | null {
    const isOnScreen = isPixelInBox(pixel, screenBox);
    let bestPlacement: LabelPlacement | null = null;
    let bestCost = costLimit;
    for (const direction of DIRECTIONS) {
        if (direction.cost >= bestCost) {
            break;
        }
        const offset = {
            x: direction.x * ((symbolSize.width + width) / 2 + SYMBOL_GAP),
            y: direction.y * ((symbolSize.height + height) / 2 + SYMBOL_GAP),
        };
        const box = createBox({ x: pixel.x + offset.x, y: pixel.y + offset.y }, width, height);
        const isClipped = isOnScreen
            ? !isBoxInBox(box, screenBox)
            : areBoxesOverlapping(box, screenBox);
        const clearanceBox = {
            ...box,
            left: box.left - (direction.x > 0 ? 0 : SIDE_CLEARANCE),
            right: box.right + (direction.x < 0 ? 0 : SIDE_CLEARANCE),
        };
        const cost =
            !isClipped && placed.isFree(clearanceBox)
                ? direction.cost + costs.sumCosts(box)
                : Infinity;
        if (cost < bestCost) {
            bestPlacement = { textAnchor: direction.textAnchor, offset, box };
            bestCost = cost;
        }
    }
    return bestPlacement;
}
