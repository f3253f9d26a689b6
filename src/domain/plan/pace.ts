/** Walking time as a percentage of the listed times. */
export const MIN_PACE_PERCENT = 70;
export const DEFAULT_PACE_PERCENT = 100;
export const MAX_PACE_PERCENT = 150;
