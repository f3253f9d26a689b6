import { clamp } from '../../../src/domain/interpolation';

/** Rises linearly from 0 at `start` to 1 at `end`, and is clamped outside. */
export function computeLinearStep(value: number, start: number, end: number): number {
    return clamp((value - start) / (end - start), 0, 1);
}

/** Rises from 0 at `start` to 1 at `end` with zero derivative at both. */
export function computeSmoothStep(value: number, start: number, end: number): number {
    const fraction = computeLinearStep(value, start, end);
    return fraction * fraction * (3 - 2 * fraction);
}
