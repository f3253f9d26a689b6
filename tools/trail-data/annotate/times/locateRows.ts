import { cumsum, pairs } from 'd3-array';

import {
    computeDistanceM,
    getVertexPosition,
    type LatLon,
} from '../../../../src/domain/geo/geometry';
import type { Section } from '../../../../src/domain/network/types';
import { densifyPolyline } from '../../polyline';
import { createRowError } from '../../readTable';
import { SpatialIndex } from '../../spatialIndex';
import type { SectionPosition } from '../segmentGraph';
import type { PublishedTimeRow } from '../tables';

const SAMPLE_SPACING_M = 10;
const MAX_SNAP_DISTANCE_M = 60;

function sampleSection(section: Section): (SectionPosition & LatLon)[] {
    const positions = densifyPolyline(section.geometry.map(getVertexPosition), SAMPLE_SPACING_M);
    const offsetsM = cumsum([0, ...pairs(positions, computeDistanceM)]);
    return positions.map(({ lat, lon }, index) => ({
        lat,
        lon,
        section,
        offsetM: offsetsM[index],
    }));
}

/** Returns, for each row, the nearest section position to each coordinate of its `path`. */
export function locateRows(
    sections: readonly Section[],
    rows: readonly PublishedTimeRow[],
): SectionPosition[][] {
    const spatialIndex = new SpatialIndex(sections.flatMap(sampleSection));
    return rows.map((row) =>
        row.path.map(({ lat, lon }) => {
            const position = spatialIndex.findNearest({ lat, lon }, MAX_SNAP_DISTANCE_M);
            if (!position) {
                throw createRowError(
                    row,
                    `no section lies within ${MAX_SNAP_DISTANCE_M} m of "${lat} ${lon}"`,
                );
            }
            return position;
        }),
    );
}
