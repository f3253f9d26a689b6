import { isWithinBounds, type LatLon } from '../../../src/domain/geo/geometry';
import type { Point, PointType } from '../../../src/domain/network/types';
import { RELIEF_BOUNDS } from '../../../src/domain/relief/coverage';
import type { Draft } from '../assignIds';
import type { GraphNode } from '../graph/trailGraph';
import { roundPosition } from '../polyline';
import type { Place } from '../sources/places';
import type { SourceData } from '../sources/readSources';
import { SpatialIndex } from '../spatialIndex';
import { computeImportanceScore } from './importance';
import { POINT_TYPE_BY_KIND } from './PlaceMatcher';
import { resolveNames } from './pointNames';
import type { Site } from './selectSites';
import { TRAILSIDE_RADIUS_M } from './trailsideNames';

type PointSources = Pick<SourceData, 'places' | 'border' | 'sampleElevationM'>;

/**
 * How far an `ele` tag may differ from the elevation model. The model rounds off ridges, and
 * misses the top of a rock tower by 100 m where it has no LiDAR.
 */
const MAX_ELEVATION_ERROR_M = { gentleGround: 15, ridgeTrail: 45, offTrailRidge: 120 };
const MAX_TRAILHEAD_ELEVATION_M = 1100;
const MAX_OFF_TRAIL_DISTANCE_M = 4000;
const SETTLEMENT_RADIUS_M = 600;

function isRidgePlace({ kind }: Place): boolean {
    return kind === 'peak' || kind === 'pass';
}

/** Prefers the surveyed `ele` tag when the elevation model makes it plausible. */
function chooseElevationM(place: Place | undefined, modelM: number, ridgeErrorM: number): number {
    const maxErrorM =
        place && isRidgePlace(place) ? ridgeErrorM : MAX_ELEVATION_ERROR_M.gentleGround;
    const taggedM = place?.elevationM ?? modelM;
    return Math.round(Math.abs(taggedM - modelM) <= maxErrorM ? taggedM : modelM);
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
        const elevationM =
            row?.elevation_m ?? chooseElevationM(place, modelM, MAX_ELEVATION_ERROR_M.ridgeTrail);
        const type = getSiteType(site, elevationM);
        const namedPlace = place ?? {
            names: [row?.name ?? findLocalityName(node, type, placeIndex)],
            altNames: [],
        };
        // The border follows the crest, which the trail may miss by a few metres.
        const borderPosition =
            place && isRidgePlace(place) && sources.border.isOnBorder(place) ? place : node;
        return {
            ...resolveNames(namedPlace, borderPosition, sources.border, row?.name),
            ...roundPosition(node),
            type,
            elevationM,
            importanceScore: computeImportanceScore({ type, elevationM, place, isOnTrail: true }),
        };
    });
}

/** Excludes places within `TRAILSIDE_RADIUS_M` of a trail, which `addTrailsideNames` handles. */
export function createOffTrailPoints(
    unusedPlaces: readonly Place[],
    nodes: readonly GraphNode[],
    sources: PointSources,
): Draft<Point>[] {
    const nodeIndex = new SpatialIndex(nodes);
    const isNearTrail = (place: Place, radiusM: number): boolean =>
        (place.outline ?? [place]).some((position) => nodeIndex.findNearest(position, radiusM));
    const isOffTrail = (place: Place): boolean =>
        isWithinBounds(place, RELIEF_BOUNDS) &&
        !isNearTrail(place, TRAILSIDE_RADIUS_M) &&
        isNearTrail(place, MAX_OFF_TRAIL_DISTANCE_M);

    return unusedPlaces.flatMap((place) => {
        const type = POINT_TYPE_BY_KIND[place.kind];
        if (!type || !isOffTrail(place)) {
            return [];
        }
        const modelM = sources.sampleElevationM(place);
        const elevationM = chooseElevationM(place, modelM, MAX_ELEVATION_ERROR_M.offTrailRidge);
        return {
            ...resolveNames(place, place, sources.border),
            ...roundPosition(place),
            type,
            elevationM,
            importanceScore: computeImportanceScore({ type, elevationM, place, isOnTrail: false }),
        };
    });
}
