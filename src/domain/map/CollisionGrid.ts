import { areBoxesOverlapping, type Box } from './box';

const CELL_SIZE = 64;

function getCellIndex(offset: number, cellCount: number): number {
    return Math.max(0, Math.min(cellCount - 1, Math.floor(offset / CELL_SIZE)));
}

/** A spatial hash of boxes. Those outside `area` are kept in its outermost cells. */
export class CollisionGrid {
    private readonly cells: Box[][];
    private readonly columnCount: number;
    private readonly rowCount: number;

    constructor(private readonly area: Box) {
        this.columnCount = Math.ceil((area.right - area.left) / CELL_SIZE);
        this.rowCount = Math.ceil((area.bottom - area.top) / CELL_SIZE);
        this.cells = Array.from({ length: this.columnCount * this.rowCount }, () => []);
    }

    insertBox(box: Box): void {
        for (const cell of this.getCells(box)) {
            cell.push(box);
        }
    }

    /** A box that shares several cells with `box` is counted once for each of them. */
    countOverlaps(box: Box): number {
        let overlapCount = 0;
        for (const cell of this.getCells(box)) {
            for (let index = 0; index < cell.length; index++) {
                overlapCount += areBoxesOverlapping(box, cell[index]) ? 1 : 0;
            }
        }
        return overlapCount;
    }

    isFree(box: Box): boolean {
        return this.countOverlaps(box) === 0;
    }

    private getCells(box: Box): Box[][] {
        const { area, columnCount, rowCount } = this;
        const firstColumn = getCellIndex(box.left - area.left, columnCount);
        const lastColumn = getCellIndex(box.right - area.left, columnCount);
        const lastRow = getCellIndex(box.bottom - area.top, rowCount);
        const cells: Box[][] = [];
        for (let row = getCellIndex(box.top - area.top, rowCount); row <= lastRow; row++) {
            for (let column = firstColumn; column <= lastColumn; column++) {
                cells.push(this.cells[row * columnCount + column]);
            }
        }
        return cells;
    }
}
