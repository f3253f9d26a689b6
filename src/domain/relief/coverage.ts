import type { GeoBounds } from '../geo/geometry';

/** The area that the bundled relief tiles depict. */
export const RELIEF_BOUNDS: GeoBounds = { south: 49.08, west: 19.53, north: 49.35, east: 20.45 };

export const RELIEF_MIN_ZOOM = 9;

/** The highest zoom level that has a tile for every position within `RELIEF_BOUNDS`. */
export const RELIEF_FULL_COVERAGE_ZOOM = 14;

/** Tiles of this zoom level exist only in the mountains. */
export const RELIEF_MAX_ZOOM = 15;

/** The tiles fade to this colour at the edge of `RELIEF_BOUNDS`. */
export const RELIEF_BACKGROUND_COLOR = '#F0EAD8';
