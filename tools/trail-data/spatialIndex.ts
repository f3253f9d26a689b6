import Flatbush from 'flatbush';

import {
    METERS_PER_DEGREE_LAT,
    METERS_PER_DEGREE_LON,
    type LatLon,
} from '../../src/domain/geo/geometry';

export function projectToMeters({ lat, lon }: LatLon): { x: number; y: number } {
    return { x: lon * METERS_PER_DEGREE_LON, y: lat * METERS_PER_DEGREE_LAT };
}

export class SpatialIndex<Item extends LatLon> {
    /** Undefined when there are no items, which Flatbush does not accept. */
    private readonly tree?: Flatbush;

    constructor(private readonly items: readonly Item[]) {
        if (items.length === 0) {
            return;
        }
        this.tree = new Flatbush(items.length);
        for (const { x, y } of items.map(projectToMeters)) {
            this.tree.add(x, y);
        }
        this.tree.finish();
    }

    /** Returns the nearest item first. */
    findWithin(position: LatLon, radiusM: number, maxCount = Infinity): Item[] {
        const { x, y } = projectToMeters(position);
        const indexes = this.tree?.neighbors(x, y, maxCount, radiusM) ?? [];
        return indexes.map((index) => this.items[index]);
    }

    findNearest(position: LatLon, radiusM = Infinity): Item | undefined {
        return this.findWithin(position, radiusM, 1)[0];
    }
}
