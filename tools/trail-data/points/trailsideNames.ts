import { cumsum, group } from 'd3-array';

import type { LatLon } from '../../../src/domain/geo/geometry';
import type { Point } from '../../../src/domain/network/types';
import { sumLengthM } from '../sections/sectionAttributes';
import type { TracedSection } from '../sections/traceSections';
import type { Place } from '../sources/places';
import { SpatialIndex } from '../spatialIndex';
import { POINT_TYPE_BY_KIND } from './PlaceMatcher';
import { removeDuplicateNames } from './pointNames';

/** A place within this distance of a trail is not off-trail. */
export const TRAILSIDE_RADIUS_M = 20;

interface TrailSample extends LatLon {
    /** The index of the nearer end of the section, measured along the trail. */
    pointIndex: number;
}

function listTrailSamples({ edges, fromSiteIndex, toSiteIndex }: TracedSection): TrailSample[] {
    const offsetsM = cumsum(edges, (edge) => edge.lengthM);
    const halfLengthM = sumLengthM(edges) / 2;
    return edges.map(({ to: { lat, lon } }, index) => ({
        lat,
        lon,
        pointIndex: offsetsM[index] <= halfLengthM ? fromSiteIndex : toSiteIndex,
    }));
}

/**
 * Adds the names of each summit, pass, lake and waterfall that lies on a section without splitting
 * it to the `altNames` of that section's nearer end.
 */
export function addTrailsideNames(
    points: readonly Point[],
    sections: readonly TracedSection[],
    unusedPlaces: readonly Place[],
): Point[] {
    const trailIndex = new SpatialIndex(sections.flatMap(listTrailSamples));
    const findPointIndex = (place: Place): number | undefined =>
        (place.outline ?? [place])
            .flatMap((position) => trailIndex.findNearest(position, TRAILSIDE_RADIUS_M) ?? [])
            .at(0)?.pointIndex;
    const placesByPointIndex = group(
        unusedPlaces.filter(({ kind }) => POINT_TYPE_BY_KIND[kind]),
        findPointIndex,
    );
    return points.map((point, pointIndex) => {
        const trailsideNames = (placesByPointIndex.get(pointIndex) ?? [])
            .flatMap(({ names, namePl, nameSk }) => [...names, namePl, nameSk])
            .filter((name) => name !== undefined);
        const altNames = [...point.altNames, ...trailsideNames];
        return { ...point, ...removeDuplicateNames({ ...point, altNames }) };
    });
}
