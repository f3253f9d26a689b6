const MAX_RESTING_WINDOW_RATIO = 0.52;

/** A sheet that exceeds the resting height by at most this much rests at its full height. */
const RESTING_TOLERANCE = 48;

interface SheetDimensions {
    /** The height that shows all content, the handle included. Infinity until it is measured. */
    naturalHeight: number;
    windowHeight: number;
    topInset: number;
}

/**
 * Always returns two distinct heights: the library keeps a stale index when the number of snap
 * points decreases, and cannot tell equal snap points apart.
 */
export function computeSnapHeights({
    naturalHeight,
    windowHeight,
    topInset,
}: SheetDimensions): [restingHeight: number, expandedHeight: number] {
    const expandedHeight = Math.ceil(Math.min(naturalHeight, windowHeight - topInset));
    const maxRestingHeight = Math.round(windowHeight * MAX_RESTING_WINDOW_RATIO);
    const isShort = expandedHeight <= maxRestingHeight + RESTING_TOLERANCE;
    return [isShort ? expandedHeight - 1 : maxRestingHeight, expandedHeight];
}
