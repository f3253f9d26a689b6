import type { LatLon } from '../../../src/domain/geo/geometry';
import type { Point } from '../../../src/domain/network/types';
import { createRowError } from '../readTable';
import type { Border } from '../sources/border';
import type { Place } from '../sources/places';
import type { PointSearchRow } from './pointTables';

type PointNames = Pick<Point, 'name' | 'namePl' | 'nameSk' | 'altNames'>;
type PlaceNames = Pick<Place, 'names' | 'namePl' | 'nameSk' | 'altNames'>;

/** Letters and digraphs that Polish has and Slovak lacks. */
const POLISH_SPELLING = /[ąćęłńśźżw]|[crs]z/i;
/** Letters that Slovak has and Polish lacks. */
const SLOVAK_SPELLING = /[áäčďéíĺľňôŕšťúýžv]/i;

/** Removes a translation that equals `name`, and each duplicate in `altNames`. */
export function removeDuplicateNames({ name, namePl, nameSk, altNames }: PointNames): PointNames {
    return {
        name,
        namePl: namePl === name ? undefined : namePl,
        nameSk: nameSk === name ? undefined : nameSk,
        altNames: [...new Set(altNames)].filter((other) => ![name, namePl, nameSk].includes(other)),
    };
}

function splitBilingualName(names: string[]): Pick<Point, 'namePl' | 'nameSk'> {
    if (names.length !== 2) {
        return {};
    }
    const [first, second] = names;
    return POLISH_SPELLING.test(first) || SLOVAK_SPELLING.test(second)
        ? { namePl: first, nameSk: second }
        : { namePl: second, nameSk: first };
}

/** A border point is Polish, with its Polish name, unless `chosenName` is its Slovak name. */
export function resolveNames(
    place: PlaceNames,
    position: LatLon,
    border: Border,
    chosenName?: string,
): PointNames & Pick<Point, 'country' | 'isOnBorder'> {
    const bilingualNames = splitBilingualName(place.names);
    const namePl = place.namePl ?? bilingualNames.namePl;
    const nameSk = place.nameSk ?? bilingualNames.nameSk;
    const isOnBorder = border.isOnBorder(position);
    const side = border.getCountry(position);
    const localName = isOnBorder || side === 'PL' ? namePl : nameSk;
    const name = chosenName ?? localName ?? place.names[0];
    const isNameSlovak = SLOVAK_SPELLING.test(name) || (namePl !== undefined && namePl !== name);
    const borderCountry = isNameSlovak && !POLISH_SPELLING.test(name) ? 'SK' : 'PL';
    const country = isOnBorder ? borderCountry : side;
    return {
        ...removeDuplicateNames({
            name,
            namePl: country === 'PL' ? name : namePl,
            nameSk: country === 'SK' ? name : nameSk,
            altNames: [...place.names, ...place.altNames],
        }),
        country,
        isOnBorder: isOnBorder || undefined,
    };
}

/** Applies `point-search.csv`: translations, colloquial names and importance. */
export function applyPointSearchRows(
    points: readonly Point[],
    rows: readonly PointSearchRow[],
): Point[] {
    const pointsById = new Map(points.map((point) => [point.id, point]));
    for (const row of rows) {
        const point = pointsById.get(row.point_id);
        if (!point) {
            throw createRowError(row, `point_id "${row.point_id}" matches no point`);
        }
        pointsById.set(point.id, {
            ...point,
            ...removeDuplicateNames({
                name: point.name,
                namePl: row.name_pl ?? point.namePl,
                nameSk: row.name_sk ?? point.nameSk,
                altNames: [...row.alt_names, ...point.altNames],
            }),
            importanceScore: row.importance ?? point.importanceScore,
        });
    }
    return [...pointsById.values()];
}
