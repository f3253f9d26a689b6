import { clamp } from '../interpolation';

/** Walking time as a percentage of the listed times. */
export const MIN_PACE_PERCENT = 70;
export const DEFAULT_PACE_PERCENT = 100;
export const MAX_PACE_PERCENT = 150;
export const PACE_STEP_PERCENT = 10;

export function clampPacePercent(pacePercent: number): number {
    return clamp(pacePercent, MIN_PACE_PERCENT, MAX_PACE_PERCENT);
}
