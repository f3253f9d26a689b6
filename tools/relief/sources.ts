import path from 'node:path';

import { type ElevationGrid, readElevationGrid } from '../trail-data/sources/elevationModel';
import { readOsmExtract } from '../trail-data/sources/geoJson';
import { createFeatureIndex, type FeatureIndex } from './vector/featureIndex';

export interface ReliefSources {
    elevationGrid: ElevationGrid;
    features: FeatureIndex;
}

export async function readReliefSources(sourceDirectory: string): Promise<ReliefSources> {
    const [basemap, border, trails] = ['basemap', 'border', 'trails'].map(
        (name) => readOsmExtract(path.join(sourceDirectory, 'osm', `${name}.geojson`)).features,
    );
    // A trail's own highway tag would draw it as a road.
    const hikingRoutes = trails.map((trail) => ({ ...trail, properties: { route: 'hiking' } }));
    return {
        elevationGrid: await readElevationGrid(path.join(sourceDirectory, 'elevation.tif')),
        features: createFeatureIndex([...basemap, ...border, ...hikingRoutes]),
    };
}
