import {
    type LatLon,
    METERS_PER_DEGREE_LAT,
    METERS_PER_DEGREE_LON,
} from '../../src/domain/geo/geometry';

export function shiftPosition({ lat, lon }: LatLon, northM: number, eastM: number): LatLon {
    return { lat: lat + northM / METERS_PER_DEGREE_LAT, lon: lon + eastM / METERS_PER_DEGREE_LON };
}
