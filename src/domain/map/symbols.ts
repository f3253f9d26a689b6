import type { Size } from './camera';

/** The side of each square symbol image in points, and its order from bottom to top. */
export const SYMBOLS = {
    oneWay: { size: 16, zIndex: 1 },
    chains: { size: 18, zIndex: 1 },
    routeArrow: { size: 16, zIndex: 1 },
    selection: { size: 38, zIndex: 2 },
    junction: { size: 10, zIndex: 3 },
    pass: { size: 14, zIndex: 3 },
    peak: { size: 14, zIndex: 3 },
    lake: { size: 14, zIndex: 3 },
    sight: { size: 16, zIndex: 3 },
    trailhead: { size: 18, zIndex: 3 },
    hut: { size: 18, zIndex: 3 },
    location: { size: 28, zIndex: 6 },
    staleLocation: { size: 28, zIndex: 6 },
} as const;

export type SymbolName = keyof typeof SYMBOLS;

export const LABEL_Z_INDEX = 4;
export const BADGE_Z_INDEX = 5;

export function getSymbolSize(name: SymbolName): Size {
    return { width: SYMBOLS[name].size, height: SYMBOLS[name].size };
}
