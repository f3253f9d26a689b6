import path from 'node:path';

import { parseBorder, type Border } from './border';
import { createElevationSampler, readElevationGrid, type ElevationSampler } from './elevationModel';
import { readOsmExtract } from './geoJson';
import { parsePlaces, type Place } from './places';
import { parseRoads, parseTrailWays, type TrailWay, type WayProperties } from './trailWays';
import { applyWayTagRows, readWayTagRows } from './wayTags';

export interface SourceData {
    /** `YYYY-MM-DD` of the trail extract. */
    extractDate: string;
    ways: TrailWay[];
    /** The base map's roads, from which the links of `road-links.csv` are traced. */
    roads: TrailWay[];
    places: Place[];
    border: Border;
    sampleElevationM: ElevationSampler;
}

export async function readSources(sourceDirectory: string): Promise<SourceData> {
    const getOsmPath = (name: string): string =>
        path.join(sourceDirectory, 'osm', `${name}.geojson`);
    const trails = readOsmExtract<WayProperties>(getOsmPath('trails'));
    if (!trails.timestamp) {
        throw new Error(`${getOsmPath('trails')} has no "timestamp" member`);
    }
    const links = readOsmExtract<WayProperties>(getOsmPath('unmarked-links'));
    const basemap = readOsmExtract<WayProperties>(getOsmPath('basemap'));
    return {
        extractDate: trails.timestamp.split('T')[0],
        ways: [applyWayTagRows(trails, readWayTagRows()), links].flatMap(parseTrailWays),
        roads: parseRoads(basemap),
        places: parsePlaces(readOsmExtract(getOsmPath('points')), basemap),
        border: parseBorder(readOsmExtract(getOsmPath('border'))),
        sampleElevationM: createElevationSampler(
            await readElevationGrid(path.join(sourceDirectory, 'elevation.tif')),
        ),
    };
}
