import { areBoxesOverlapping, type Box } from './box';

const ROW_HEIGHT = 48;

/** Finds overlaps among the boxes of one screen. A screen is narrow, so they are indexed by row only. */
export class CollisionGrid {
    private readonly boxesByRow = new Map<number, Box[]>();

    insertBox(box: Box): void {
        for (let row = Math.floor(box.top / ROW_HEIGHT); row * ROW_HEIGHT < box.bottom; row++) {
            const boxes = this.boxesByRow.get(row) ?? [];
            boxes.push(box);
            this.boxesByRow.set(row, boxes);
        }
    }

    isFree(box: Box): boolean {
        for (let row = Math.floor(box.top / ROW_HEIGHT); row * ROW_HEIGHT < box.bottom; row++) {
            if (this.boxesByRow.get(row)?.some((other) => areBoxesOverlapping(box, other))) {
                return false;
            }
        }
        return true;
    }
}
