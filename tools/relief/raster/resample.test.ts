import { range } from 'd3-array';

import { resampleGrid } from './resample';

const SIDE = 40;

function createGrid(getSample: (column: number, row: number) => number) {
    const samples = range(SIDE * SIDE).map((index) =>
        getSample(index % SIDE, Math.floor(index / SIDE)),
    );
    return { width: SIDE, height: SIDE, samples };
}

describe('resampleGrid', () => {
    const plane = createGrid((column, row) => column + 100 * row);

    it('reproduces a plane between the samples', () => {
        const { data } = resampleGrid(plane, [10.25, 10.5], [5, 5.5]);

        expect([...data]).toEqual([510.25, 510.5, 560.25, 560.5]);
    });

    it('repeats the edge for positions outside the grid', () => {
        const { data } = resampleGrid(plane, [-9, -8], [5, 6]);

        expect([...data]).toEqual([500, 500, 600, 600]);
    });

    it('averages detail that is finer than the output', () => {
        const stripes = createGrid((column) => column % 2);

        const { data } = resampleGrid(stripes, [12, 16, 20], [12, 16]);

        expect([...data]).toEqual(Array(6).fill(expect.closeTo(0.5)));
    });
});
