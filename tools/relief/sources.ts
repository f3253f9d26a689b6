import path from 'node:path';

import type { LatLon } from '../../src/domain/geo/geometry';
import { readOsmExtract, toLatLon } from '../trail-data/sources/geoJson';
import { type ElevationGrid, readElevationGrid } from './elevationGrid';
import { createFeatureIndex, type FeatureIndex, getShape } from './vector/featureIndex';

export interface ReliefSources {
    elevationGrid: ElevationGrid;
    features: FeatureIndex;
    trailPositions: LatLon[];
}

export async function readReliefSources(sourceDirectory: string): Promise<ReliefSources> {
    const [basemap, border, trails] = ['basemap', 'border', 'trails'].map(
        (name) => readOsmExtract(path.join(sourceDirectory, 'osm', `${name}.geojson`)).features,
    );
    return {
        elevationGrid: await readElevationGrid(path.join(sourceDirectory, 'elevation.tif')),
        features: createFeatureIndex([...basemap, ...border]),
        trailPositions: trails.flatMap((trail) => getShape(trail.geometry).flat()).map(toLatLon),
    };
}
