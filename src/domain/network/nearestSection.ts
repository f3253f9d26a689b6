import { least, minIndex, pairs } from 'd3-array';
import Flatbush from 'flatbush';

import {
    computeBounds,
    computeCumulativeDistancesM,
    type GeoBounds,
    getVertexPosition,
    type LatLon,
    projectToMeters,
} from '../geo/geometry';
import { projectOntoSegment } from '../geo/segmentProjection';
import { lerp } from '../interpolation';
import { memoizeByObject } from '../memoizeByObject';
import type { Section, TrailNetwork } from './types';

export interface NearestSection {
    section: Section;
    /** From the given position to the trail. */
    distanceM: number;
    /** Along the section from `fromPointId`, between 0 and `section.distanceM`. */
    offsetM: number;
}

/** The index is in metres, so that it measures true distances. */
function convertBoundsToMeters(bounds: GeoBounds): [number, number, number, number] {
    const southWest = projectToMeters({ lat: bounds.south, lon: bounds.west });
    const northEast = projectToMeters({ lat: bounds.north, lon: bounds.east });
    return [southWest.x, southWest.y, northEast.x, northEast.y];
}

const getSectionIndex = memoizeByObject((network: TrailNetwork) => {
    const index = new Flatbush(network.sections.length);
    for (const section of network.sections) {
        index.add(...convertBoundsToMeters(computeBounds(section.geometry)));
    }
    index.finish();
    return index;
});

/** Returns the sections whose bounding boxes intersect `bounds`. */
export function findSectionsInBounds(network: TrailNetwork, bounds: GeoBounds): Section[] {
    return getSectionIndex(network)
        .search(...convertBoundsToMeters(bounds))
        .map((sectionIndex) => network.sections[sectionIndex]);
}

function projectOntoSection(position: LatLon, section: Section): NearestSection {
    const { geometry } = section;
    const projections = pairs(geometry.map(getVertexPosition), (from, to) =>
        projectOntoSegment(position, from, to),
    );
    const segmentIndex = minIndex(projections, (projection) => projection.distanceM);
    const { distanceM, fraction } = projections[segmentIndex];
    const distancesM = computeCumulativeDistancesM(geometry);
    const [startM, endM] = distancesM.slice(segmentIndex);
    const lengthM = distancesM[distancesM.length - 1] || 1;
    const offsetM = (lerp(startM, endM, fraction) / lengthM) * section.distanceM;
    return { section, distanceM, offsetM };
}

/** Returns undefined when no trail passes within `maxDistanceM` of `position`. */
export function findNearestSection(
    network: TrailNetwork,
    position: LatLon,
    maxDistanceM: number,
): NearestSection | undefined {
    const { x, y } = projectToMeters(position);
    const candidates = getSectionIndex(network)
        .neighbors(x, y, Infinity, maxDistanceM)
        .map((sectionIndex) => projectOntoSection(position, network.sections[sectionIndex]))
        .filter((candidate) => candidate.distanceM <= maxDistanceM);
    return least(candidates, (candidate) => candidate.distanceM);
}
