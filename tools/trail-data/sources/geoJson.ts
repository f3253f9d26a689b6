import { readFileSync } from 'node:fs';

import type { Feature, Geometry, Position } from 'geojson';

import type { LatLon } from '../../../src/domain/geo/geometry';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmExtract<Properties = OsmTags> {
    /** ISO 8601 time of the Overpass query. */
    timestamp?: string;
    features: Feature<Geometry, Properties>[];
}

export function readOsmExtract<Properties = OsmTags>(filePath: string): OsmExtract<Properties> {
    // TextDecoder drops a byte order mark, which JSON.parse rejects.
    const text = new TextDecoder().decode(readFileSync(filePath));
    try {
        const extract = JSON.parse(text);
        if (!Array.isArray(extract?.features)) {
            throw new Error('"features" is not an array');
        }
        return extract;
    } catch (error) {
        const reason = (error as Error).message;
        throw new Error(`${filePath} is not a GeoJSON FeatureCollection: ${reason}`, {
            cause: error,
        });
    }
}

export function convertToLatLon([lon, lat]: Position): LatLon {
    return { lat, lon };
}
