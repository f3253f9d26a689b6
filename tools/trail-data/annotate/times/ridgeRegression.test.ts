import { solveRidgeRegression } from './ridgeRegression';

describe('solveRidgeRegression', () => {
    it('solves a heavily weighted system', () => {
        const equations = [
            { columns: [0, 1], values: [1, 1], target: 5, weight: 1e6 },
            { columns: [0, 1], values: [2, -1], target: 1, weight: 1e6 },
        ];

        expect([...solveRidgeRegression(equations, 2)]).toEqual([
            expect.closeTo(2),
            expect.closeTo(3),
        ]);
    });

    it('shrinks a coefficient by weight / (weight + 1)', () => {
        const equations = [{ columns: [0], values: [1], target: 8, weight: 3 }];

        expect(solveRidgeRegression(equations, 1)[0]).toBeCloseTo(6);
    });
});
