const MAX_ITERATION_COUNT = 500;
const SQUARED_RESIDUAL_TOLERANCE = 1e-8;

/** The sum over `i` of `values[i] * coefficients[columns[i]]` should equal `target`. */
export interface SparseEquation {
    columns: number[];
    values: number[];
    target: number;
    weight: number;
}

export function evaluateEquation(
    { columns, values }: Pick<SparseEquation, 'columns' | 'values'>,
    coefficients: Float64Array,
): number {
    let total = 0;
    for (let index = 0; index < columns.length; index++) {
        total += values[index] * coefficients[columns[index]];
    }
    return total;
}

function addEquation(vector: Float64Array, equation: SparseEquation, scale: number): void {
    for (let index = 0; index < equation.columns.length; index++) {
        vector[equation.columns[index]] += equation.weight * scale * equation.values[index];
    }
}

function computeDotProduct(left: Float64Array, right: Float64Array): number {
    let total = 0;
    for (let index = 0; index < left.length; index++) {
        total += left[index] * right[index];
    }
    return total;
}

/**
 * Minimises the weighted squared error plus the squared norm of the coefficients, with the
 * conjugate gradient method on the normal equations.
 */
export function solveRidgeRegression(
    equations: readonly SparseEquation[],
    columnCount: number,
): Float64Array {
    const coefficients = new Float64Array(columnCount);
    const residual = new Float64Array(columnCount);
    equations.forEach((equation) => addEquation(residual, equation, equation.target));
    const direction = residual.slice();
    let squaredResidual = computeDotProduct(residual, residual);

    for (
        let iteration = 0;
        iteration < MAX_ITERATION_COUNT && squaredResidual > SQUARED_RESIDUAL_TOLERANCE;
        iteration++
    ) {
        const product = direction.slice();
        for (const equation of equations) {
            addEquation(product, equation, evaluateEquation(equation, direction));
        }
        const stepSize = squaredResidual / computeDotProduct(direction, product);
        for (let column = 0; column < columnCount; column++) {
            coefficients[column] += stepSize * direction[column];
            residual[column] -= stepSize * product[column];
        }
        const residualRatio = computeDotProduct(residual, residual) / squaredResidual;
        for (let column = 0; column < columnCount; column++) {
            direction[column] = residual[column] + residualRatio * direction[column];
        }
        squaredResidual *= residualRatio;
    }
    return coefficients;
}
