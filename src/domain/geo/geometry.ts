import CheapRuler from 'cheap-ruler';

export interface LatLon {
    lat: number;
    lon: number;
}

export interface PlanarPoint {
    x: number;
    y: number;
}

export interface GeoBounds {
    south: number;
    west: number;
    north: number;
    east: number;
}

export type Vertex = readonly [lat: number, lon: number, elevationM: number];

const TATRA_LATITUDE = 49.2;

/** Planar approximation. Its error is below 0.4% between latitudes 49.0 and 49.4. */
const ruler = new CheapRuler(TATRA_LATITUDE, 'meters');

export const METERS_PER_DEGREE_LAT = ruler.distance([0, 0], [0, 1]);
export const METERS_PER_DEGREE_LON = ruler.distance([0, 0], [1, 0]);

/** Returns planar coordinates in metres, with x growing eastward and y northward. */
export function projectToMeters({ lat, lon }: LatLon): PlanarPoint {
    return { x: lon * METERS_PER_DEGREE_LON, y: lat * METERS_PER_DEGREE_LAT };
}

export function getVertexPosition([lat, lon]: Vertex): LatLon {
    return { lat, lon };
}

export function computeDistanceM(from: LatLon, to: LatLon): number {
    return ruler.distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** Returns degrees clockwise from north, in the range [0, 360). */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
    return (ruler.bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

/** Returns the horizontal distance from the first vertex to each vertex of `geometry`. */
export function computeCumulativeDistancesM(geometry: readonly Vertex[]): number[] {
    const distancesM = [0];
    for (let index = 1; index < geometry.length; index++) {
        const northM = (geometry[index][0] - geometry[index - 1][0]) * METERS_PER_DEGREE_LAT;
        const eastM = (geometry[index][1] - geometry[index - 1][1]) * METERS_PER_DEGREE_LON;
        distancesM.push(distancesM[index - 1] + Math.hypot(northM, eastM));
    }
    return distancesM;
}

export function computeBounds(geometry: readonly Vertex[]): GeoBounds {
    const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
    for (const vertex of geometry) {
        bounds.south = Math.min(bounds.south, vertex[0]);
        bounds.north = Math.max(bounds.north, vertex[0]);
        bounds.west = Math.min(bounds.west, vertex[1]);
        bounds.east = Math.max(bounds.east, vertex[1]);
    }
    return bounds;
}

export function isWithinBounds({ lat, lon }: LatLon, bounds: GeoBounds): boolean {
    return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
