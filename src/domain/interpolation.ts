export function clamp(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value));
}

/** Linear interpolation: returns `from` at a `fraction` of 0 and `to` at 1. */
export function lerp(from: number, to: number, fraction: number): number {
    return from + (to - from) * fraction;
}
