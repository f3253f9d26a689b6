import type { LatLon } from '../../../src/domain/geo/geometry';
import type { PointType } from '../../../src/domain/network/types';
import type { Place, PlaceKind } from '../sources/places';
import { SpatialIndex } from '../spatialIndex';
import type { TrailPointRow } from './pointTables';

/** The kinds of place that become points. The other kinds only provide junction names. */
export const POINT_TYPE_BY_KIND: Partial<Record<PlaceKind, PointType>> = {
    hut: 'hut',
    peak: 'peak',
    pass: 'pass',
    lake: 'lake',
    waterfall: 'sight',
};

/** How far from a fork or trail end a place may lie and still name it, in order of precedence. */
const NAMING_RADIUS_M_BY_KIND: [PlaceKind, number][] = [
    ['pass', 60],
    ['peak', 60],
    ['guidepost', 60],
    ['lake', 50],
    ['waterfall', 60],
];
const SAME_NAME_RADIUS_M = 400;
const SAME_TYPE_RADIUS_M = 60;

function hasName(place: Place, name: string): boolean {
    return [...place.names, place.namePl, place.nameSk].some(
        (candidate) => candidate?.toLowerCase() === name.toLowerCase(),
    );
}

/** Finds the place that a site stands for, and gives each place to at most one site. */
export class PlaceMatcher {
    private readonly usedPlaces = new Set<Place | undefined>();
    private readonly positionIndex: SpatialIndex<LatLon & { place: Place }>;

    constructor(places: readonly Place[]) {
        this.positionIndex = new SpatialIndex(
            places.flatMap((place) =>
                (place.outline ?? [place]).map(({ lat, lon }) => ({ lat, lon, place })),
            ),
        );
    }

    markUsed(place: Place | undefined): void {
        this.usedPlaces.add(place);
    }

    isUsed(place: Place): boolean {
        return this.usedPlaces.has(place);
    }

    findForKeyNode(position: LatLon): Place | undefined {
        return NAMING_RADIUS_M_BY_KIND.flatMap(([kind, radiusM]) =>
            this.findUnused(position, radiusM).filter((place) => place.kind === kind),
        )[0];
    }

    findForRow(row: TrailPointRow): Place | undefined {
        const hasRowType = (place: Place): boolean => POINT_TYPE_BY_KIND[place.kind] === row.type;
        const nameMatches = this.findUnused(row, SAME_NAME_RADIUS_M).filter((place) =>
            hasName(place, row.name),
        );
        return (
            nameMatches.find(hasRowType) ??
            this.findUnused(row, SAME_TYPE_RADIUS_M).find(hasRowType) ??
            nameMatches.find((place) => place.kind === 'guidepost') ??
            nameMatches.find((place) => place.kind === 'settlement') ??
            nameMatches[0]
        );
    }

    private findUnused(position: LatLon, radiusM: number): Place[] {
        return this.positionIndex
            .findWithin(position, radiusM)
            .map(({ place }) => place)
            .filter((place) => !this.isUsed(place));
    }
}
