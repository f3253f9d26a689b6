import Flatbush from 'flatbush';
import type { Feature, Geometry, Position } from 'geojson';

import { computeBounds, type GeoBounds } from '../../../src/domain/geo/geometry';

/** The OpenStreetMap tags of each class that the builder uses. Other features are ignored. */
const TAGS_BY_FEATURE_CLASS = {
    meadow: ['landuse=meadow', 'natural=grassland'],
    residentialArea: ['landuse=residential'],
    forest: ['landuse=forest', 'natural=wood'],
    wetland: ['natural=wetland'],
    stream: ['waterway=stream'],
    river: ['waterway=river'],
    lake: ['natural=water'],
    building: ['building=*'],
    track: ['highway=track'],
    serviceRoad: ['highway=service'],
    street: ['highway=residential', 'highway=unclassified', 'highway=pedestrian'],
    tertiaryRoad: ['highway=tertiary'],
    secondaryRoad: ['highway=secondary'],
    primaryRoad: ['highway=primary', 'highway=trunk', 'highway=motorway'],
    railway: ['railway=rail', 'railway=narrow_gauge', 'railway=funicular'],
    lift: ['aerialway=cable_car', 'aerialway=gondola', 'aerialway=chair_lift'],
    stateBorder: ['admin_level=2'],
    trail: ['route=hiking'],
};

export type FeatureClass = keyof typeof TAGS_BY_FEATURE_CLASS;

const FEATURE_CLASS_BY_TAG = new Map(
    Object.entries(TAGS_BY_FEATURE_CLASS).flatMap(([featureClass, tags]) =>
        tags.map((tag) => [tag, featureClass as FeatureClass]),
    ),
);

/** The lines of a linear feature or the rings of an area, as `[lon, lat]` positions. */
type FeatureShape = Position[][];

export interface FeatureIndex {
    /** Returns the shapes whose bounding box intersects `bounds`, in source order. */
    findShapes(featureClass: FeatureClass, bounds: GeoBounds): FeatureShape[];
}

function classifyFeature({ properties }: Feature): FeatureClass | undefined {
    return Object.entries(properties ?? {})
        .flatMap(([key, value]) => [`${key}=${value}`, `${key}=*`])
        .map((tag) => FEATURE_CLASS_BY_TAG.get(tag))
        .find((featureClass) => featureClass !== undefined);
}

function getShape(geometry: Geometry): FeatureShape {
    switch (geometry.type) {
        case 'LineString':
            return [geometry.coordinates];
        case 'MultiLineString':
        case 'Polygon':
            return geometry.coordinates;
        case 'MultiPolygon':
            return geometry.coordinates.flat();
        default:
            return [];
    }
}

export function createFeatureIndex(features: Feature[]): FeatureIndex {
    const entries = features
        .map((feature) => ({
            featureClass: classifyFeature(feature),
            shape: getShape(feature.geometry),
        }))
        .filter(({ featureClass, shape }) => featureClass !== undefined && shape.length > 0);
    if (entries.length === 0) {
        throw new Error('The basemap has no line or area with a supported OpenStreetMap tag.');
    }

    const spatialIndex = new Flatbush(entries.length);
    for (const { shape } of entries) {
        const bounds = computeBounds(shape.flat().map(([lon, lat]) => [lat, lon, 0]));
        spatialIndex.add(bounds.west, bounds.south, bounds.east, bounds.north);
    }
    spatialIndex.finish();

    return {
        findShapes: (featureClass, { west, south, east, north }) =>
            spatialIndex
                .search(west, south, east, north)
                .filter((index) => entries[index].featureClass === featureClass)
                .sort((first, second) => first - second)
                .map((index) => entries[index].shape),
    };
}
