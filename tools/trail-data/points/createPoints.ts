import type { LatLon } from '../../../src/domain/geo/geometry';
import type { Point, PointType } from '../../../src/domain/network/types';
import type { Draft } from '../assignIds';
import type { GraphNode } from '../graph/trailGraph';
import { roundPosition } from '../polyline';
import type { Place } from '../sources/places';
import type { SourceData } from '../sources/readSources';
import { SpatialIndex } from '../spatialIndex';
import { computeImportanceScore } from './importance';
import { POINT_TYPE_BY_KIND } from './PlaceMatcher';
import { resolveNames } from './pointNames';
import { findLandmarks, type Site } from './selectSites';

type PointSources = Pick<SourceData, 'places' | 'border' | 'sampleElevationM'>;

/** The elevation model reads sharp summits low, and errs by 30 m or more without LiDAR. */
const MAX_RIDGE_ELEVATION_ERROR_M = 45;
const MAX_OFF_TRAIL_ELEVATION_ERROR_M = 120;
const MAX_ELEVATION_ERROR_M = 15;
const MAX_TRAILHEAD_ELEVATION_M = 1100;
const MAX_OFF_TRAIL_DISTANCE_M = 4000;
const SETTLEMENT_RADIUS_M = 600;

/** Prefers the surveyed `taggedM` when the elevation model makes it plausible. */
export function chooseElevationM(
    modelM: number,
    taggedM: number | undefined,
    maxErrorM: number,
): number {
    const isPlausible = taggedM !== undefined && Math.abs(taggedM - modelM) <= maxErrorM;
    return Math.round(isPlausible ? taggedM : modelM);
}

function getSiteType({ node, place, row }: Site, elevationM: number): PointType {
    const isValleyEnd = node.edges.length === 1 && elevationM <= MAX_TRAILHEAD_ELEVATION_M;
    const placeType = place && POINT_TYPE_BY_KIND[place.kind];
    return row?.type ?? placeType ?? (isValleyEnd ? 'trailhead' : 'junction');
}

function findLocalityName(
    position: LatLon,
    type: PointType,
    placeIndex: SpatialIndex<Place>,
): string {
    const settlement = placeIndex
        .findWithin(position, SETTLEMENT_RADIUS_M)
        .find((place) => type === 'trailhead' && place.kind === 'settlement');
    const place = settlement ?? placeIndex.findNearest(position);
    if (!place) {
        throw new Error('points.geojson contains no named place');
    }
    return place.names[0];
}

/** Returns one point for each of `sites`, in the same order. */
export function createTrailPoints(sites: readonly Site[], sources: PointSources): Draft<Point>[] {
    const placeIndex = new SpatialIndex(sources.places);
    return sites.map((site) => {
        const { node, place, row } = site;
        const modelM = sources.sampleElevationM(node);
        const type = getSiteType(site, modelM);
        const isOnRidge = type === 'peak' || type === 'pass';
        const maxErrorM = isOnRidge ? MAX_RIDGE_ELEVATION_ERROR_M : MAX_ELEVATION_ERROR_M;
        const elevationM =
            row?.elevation_m ?? chooseElevationM(modelM, place?.elevationM, maxErrorM);
        const namedPlace = place ?? {
            names: [row?.name ?? findLocalityName(node, type, placeIndex)],
            altNames: [],
        };
        return {
            ...resolveNames(namedPlace, node, sources.border, row?.name),
            ...roundPosition(node),
            type,
            elevationM,
            importanceScore: computeImportanceScore({ type, elevationM, place, isOnTrail: true }),
        };
    });
}

/** A crag on a trail that does not split it is left out: the app would call it off-trail. */
export function createOffTrailPoints(
    nodes: readonly GraphNode[],
    sites: readonly Site[],
    sources: PointSources,
): Draft<Point>[] {
    const nodeIndex = new SpatialIndex(nodes);
    const landmarks = findLandmarks(sources.places, nodeIndex);
    const onTrailPlaces = new Set([...sites, ...landmarks].map(({ place }) => place));
    return sources.places.flatMap((place) => {
        const type = POINT_TYPE_BY_KIND[place.kind];
        if (
            !type ||
            onTrailPlaces.has(place) ||
            !nodeIndex.findNearest(place, MAX_OFF_TRAIL_DISTANCE_M)
        ) {
            return [];
        }
        const modelM = sources.sampleElevationM(place);
        const elevationM = chooseElevationM(
            modelM,
            place.elevationM,
            MAX_OFF_TRAIL_ELEVATION_ERROR_M,
        );
        return {
            ...resolveNames(place, place, sources.border),
            ...roundPosition(place),
            type,
            elevationM,
            importanceScore: computeImportanceScore({ type, elevationM, place, isOnTrail: false }),
        };
    });
}
