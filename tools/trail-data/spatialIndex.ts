import Flatbush from 'flatbush';

import { type LatLon, projectToMeters } from '../../src/domain/geo/geometry';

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
