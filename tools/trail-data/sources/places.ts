import type { LatLon } from '../../../src/domain/geo/geometry';
import { densifyPolyline } from '../polyline';
import { SpatialIndex } from '../spatialIndex';
import { convertToLatLon, type OsmExtract, type OsmTags } from './geoJson';

export type PlaceKind =
    'hut' | 'peak' | 'pass' | 'lake' | 'waterfall' | 'guidepost' | 'settlement' | 'locality';

/** A named OpenStreetMap feature. */
export interface Place extends LatLon {
    kind: PlaceKind;
    /** A feature on the border has two, from a `name` tag such as "Volovec / Wołowiec". */
    names: string[];
    namePl?: string;
    nameSk?: string;
    altNames: string[];
    elevationM?: number;
    hasWikidata: boolean;
    /** The shore of a lake. */
    outline?: LatLon[];
}

const KIND_BY_TAG: [key: string, value: RegExp, kind: PlaceKind][] = [
    ['tourism', /^alpine_hut$/, 'hut'],
    ['natural', /^peak$/, 'peak'],
    ['natural', /^saddle$/, 'pass'],
    ['mountain_pass', /^yes$/, 'pass'],
    ['natural', /^water$/, 'lake'],
    ['waterway', /^waterfall$/, 'waterfall'],
    ['information', /^guidepost$/, 'guidepost'],
    ['place', /^(town|village|suburb)$/, 'settlement'],
    ['railway', /^station$/, 'settlement'],
    ['place', /./, 'locality'],
    ['natural', /^valley$/, 'locality'],
];
/** Ice climbs are mapped as waterfalls. */
const ICE_CLIMB_NAME = /(^| )[lľ]ad(opád)?( |$)/i;
const DUPLICATE_RADIUS_M = 500;
const SHORE_SAMPLE_SPACING_M = 10;

/** Ignores a spot height that is mapped as a name, and capitalises names like "sedlo Váha". */
function parseNames(nameTag: string): string[] {
    return nameTag
        .split('/')
        .map((name) => name.trim())
        .filter((name) => /\p{Letter}/u.test(name))
        .map((name) => name[0].toUpperCase() + name.slice(1));
}

function parsePlace(tags: OsmTags, position: LatLon): Place | undefined {
    const kind = KIND_BY_TAG.find(([key, value]) => value.test(tags[key] ?? ''))?.[2];
    const names = parseNames(tags.name ?? '');
    if (!kind || names.length === 0 || (kind === 'waterfall' && ICE_CLIMB_NAME.test(names[0]))) {
        return undefined;
    }
    return {
        ...position,
        kind,
        names,
        namePl: tags['name:pl'],
        nameSk: tags['name:sk'],
        altNames: [tags.alt_name, tags['name:en'], tags['name:de'], tags['name:hu']]
            .flatMap((value) => value?.split(';') ?? [])
            .map((name) => name.trim()),
        elevationM: Number.parseFloat(tags.ele ?? '') || undefined,
        hasWikidata: tags.wikidata !== undefined,
    };
}

function haveCommonName(first: Place, second: Place): boolean {
    return first.names.some((name) => second.names.includes(name));
}

/** Of nearby places with the same kind and name, keeps the best documented, then the highest. */
function removeDuplicates(places: Place[]): Place[] {
    const rankedPlaces = places.toSorted(
        (first, second) =>
            Number(second.hasWikidata) - Number(first.hasWikidata) ||
            (second.elevationM ?? 0) - (first.elevationM ?? 0),
    );
    const placeIndex = new SpatialIndex(rankedPlaces);
    const keptPlaces = new Set<Place>();
    for (const place of rankedPlaces) {
        const isDuplicate = placeIndex
            .findWithin(place, DUPLICATE_RADIUS_M)
            .some(
                (other) =>
                    keptPlaces.has(other) &&
                    other.kind === place.kind &&
                    haveCommonName(place, other),
            );
        if (!isDuplicate) {
            keptPlaces.add(place);
        }
    }
    return [...keptPlaces];
}

function findShore(lake: Place, waterAreas: OsmExtract['features']): LatLon[] | undefined {
    return waterAreas
        .filter(({ properties }) => parseNames(properties.name ?? '')[0] === lake.names[0])
        .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates[0]] : []))
        .map((ring) => densifyPolyline(ring.map(convertToLatLon), SHORE_SAMPLE_SPACING_M))
        .find((shore) => new SpatialIndex(shore).findNearest(lake, DUPLICATE_RADIUS_M));
}

export function parsePlaces(points: OsmExtract, basemap: OsmExtract): Place[] {
    const places = points.features.flatMap(({ geometry, properties }) =>
        geometry.type === 'Point'
            ? (parsePlace(properties, convertToLatLon(geometry.coordinates)) ?? [])
            : [],
    );
    const waterAreas = basemap.features.filter(({ properties }) => properties.natural === 'water');
    return removeDuplicates(places).map((place) =>
        place.kind === 'lake' ? { ...place, outline: findShore(place, waterAreas) } : place,
    );
}
