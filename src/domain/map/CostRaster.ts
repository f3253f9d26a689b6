import type { GeoBounds, Vertex } from '../geo/geometry';
import { clamp } from '../interpolation';
import type { Box } from './box';

const CELL_SIZE = 8;

/** Records what a label would hide in each cell of `area`, which spans `bounds`. */
export class CostRaster {
    private readonly costs: Uint8Array;
    private readonly columnCount: number;
    private readonly rowCount: number;

    constructor(
        private readonly area: Box,
        private readonly bounds: GeoBounds,
    ) {
        this.columnCount = Math.ceil((area.right - area.left) / CELL_SIZE);
        this.rowCount = Math.ceil((area.bottom - area.top) / CELL_SIZE);
        this.costs = new Uint8Array(this.columnCount * this.rowCount);
    }

    /** Joins every `stride`th vertex and the last. Within one screen the projection is near linear. */
    drawLine(vertices: readonly Vertex[], stride: number, cost: number): void {
        const { area, bounds, costs, columnCount, rowCount } = this;
        const columnsPerDegree = (area.right - area.left) / CELL_SIZE / (bounds.east - bounds.west);
        const rowsPerDegree = (area.bottom - area.top) / CELL_SIZE / (bounds.north - bounds.south);
        let x = (vertices[0][1] - bounds.west) * columnsPerDegree;
        let y = (bounds.north - vertices[0][0]) * rowsPerDegree;
        const lastIndex = vertices.length - 1;
        for (let index = stride; index < lastIndex + stride; index += stride) {
            const vertex = vertices[Math.min(index, lastIndex)];
            const deltaX = (vertex[1] - bounds.west) * columnsPerDegree - x;
            const deltaY = (bounds.north - vertex[0]) * rowsPerDegree - y;
            const stepCount = Math.round(Math.sqrt(deltaX * deltaX + deltaY * deltaY));
            const stepX = deltaX / stepCount;
            const stepY = deltaY / stepCount;
            for (let step = 0; step < stepCount; step++) {
                if (x >= 0 && x < columnCount && y >= 0 && y < rowCount) {
                    costs[Math.floor(y) * columnCount + Math.floor(x)] = cost;
                }
                x += stepX;
                y += stepY;
            }
        }
    }

    fillBox(box: Box, cost: number): void {
        const { left, top, right, bottom } = this.getCellRange(box);
        for (let row = top; row < bottom; row++) {
            this.costs.fill(cost, row * this.columnCount + left, row * this.columnCount + right);
        }
    }

    sumCosts(box: Box): number {
        const { costs, columnCount } = this;
        const { left, top, right, bottom } = this.getCellRange(box);
        let sum = 0;
        for (let row = top; row < bottom; row++) {
            for (let column = left; column < right; column++) {
                sum += costs[row * columnCount + column];
            }
        }
        return sum;
    }

    /** Returns the cells whose centres lie in `box`; `right` and `bottom` are exclusive. */
    private getCellRange(box: Box): Box {
        const { area, columnCount, rowCount } = this;
        return {
            left: roundToCell(box.left - area.left, columnCount),
            top: roundToCell(box.top - area.top, rowCount),
            right: roundToCell(box.right - area.left, columnCount),
            bottom: roundToCell(box.bottom - area.top, rowCount),
        };
    }
}

function roundToCell(offset: number, cellCount: number): number {
    return clamp(Math.round(offset / CELL_SIZE), 0, cellCount);
}
