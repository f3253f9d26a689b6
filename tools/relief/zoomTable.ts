import { RELIEF_MIN_ZOOM } from '../../src/domain/relief/coverage';

/** A style parameter for each zoom level. */
export type ZoomTable = readonly [
    z9: number,
    z10: number,
    z11: number,
    z12: number,
    z13: number,
    z14: number,
    z15: number,
];

export function getZoomValue(value: ZoomTable | number, zoom: number): number {
    return typeof value === 'number' ? value : value[zoom - RELIEF_MIN_ZOOM];
}
