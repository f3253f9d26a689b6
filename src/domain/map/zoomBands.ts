import type { LineStyle } from './mapContent';

/** A range of zoom levels within which the trail lines stay mounted. */
export interface ZoomBand {
    name: string;
    minZoom: number;
    minVertexSpacingM: number;
    trailWidth: number;
    routeWidth: number;
    dashPattern: NonNullable<LineStyle['dashPattern']>;
}

export const OVERVIEW_BAND: ZoomBand = {
    name: 'overview',
    minZoom: 0,
    minVertexSpacingM: 140,
    trailWidth: 1.3,
    routeWidth: 4.2,
    dashPattern: [3, 2],
};

export const VALLEY_BAND: ZoomBand = {
    name: 'valley',
    minZoom: 11.25,
    minVertexSpacingM: 40,
    trailWidth: 2,
    routeWidth: 5,
    dashPattern: [5, 3],
};

/** Only this band shows shared markings, one-way arrows and chains. */
export const CLOSE_BAND: ZoomBand = {
    name: 'close',
    minZoom: 13.25,
    minVertexSpacingM: 0,
    trailWidth: 2.6,
    routeWidth: 6,
    dashPattern: [7, 4],
};

export function getZoomBand(zoom: number): ZoomBand {
    return [CLOSE_BAND, VALLEY_BAND].find((band) => zoom >= band.minZoom) ?? OVERVIEW_BAND;
}
