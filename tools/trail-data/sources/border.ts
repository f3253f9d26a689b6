import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon, Position } from 'geojson';

import type { LatLon } from '../../../src/domain/geo/geometry';
import type { Country } from '../../../src/domain/network/types';
import { densifyPolyline } from '../polyline';
import { SpatialIndex } from '../spatialIndex';
import { convertToLatLon, type OsmExtract } from './geoJson';

const BORDER_TOLERANCE_M = 35;
const BORDER_SAMPLE_SPACING_M = 5;

export interface Border {
    getCountry(position: LatLon): Country;
    isOnBorder(position: LatLon): boolean;
}

/** `line` starts and ends north of the trails, so that closing it encloses the Polish side. */
export function createBorder(line: Position[]): Border {
    const polishSide: Polygon = { type: 'Polygon', coordinates: [[...line, line[0]]] };
    const samples = new SpatialIndex(
        densifyPolyline(line.map(convertToLatLon), BORDER_SAMPLE_SPACING_M),
    );
    return {
        getCountry: ({ lat, lon }) => (booleanPointInPolygon([lon, lat], polishSide) ? 'PL' : 'SK'),
        isOnBorder: (position) => samples.findNearest(position, BORDER_TOLERANCE_M) !== undefined,
    };
}

export function parseBorder({ features }: OsmExtract): Border {
    if (features.length !== 1 || features[0].geometry.type !== 'LineString') {
        throw new Error('border.geojson must contain exactly one feature, a LineString');
    }
    return createBorder(features[0].geometry.coordinates);
}
