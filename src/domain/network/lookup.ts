import { memoizeByObject } from '../memoizeByObject';
import type { Point, Section, TrailNetwork } from './types';

const getPointsById = memoizeByObject(
    (network: TrailNetwork) => new Map(network.points.map((point) => [point.id, point])),
);

const getSectionsById = memoizeByObject(
    (network: TrailNetwork) => new Map(network.sections.map((section) => [section.id, section])),
);

/** For an id from storage or from a file, which the network may not contain. */
export function findPoint(network: TrailNetwork, pointId: string): Point | undefined {
    return getPointsById(network).get(pointId);
}

/** For an id from storage or from a file, which the network may not contain. */
export function findSection(network: TrailNetwork, sectionId: string): Section | undefined {
    return getSectionsById(network).get(sectionId);
}

export function getPoint(network: TrailNetwork, pointId: string): Point {
    const point = findPoint(network, pointId);
    if (!point) {
        throw new Error(`pointId "${pointId}" is not in dataVersion ${network.dataVersion}`);
    }
    return point;
}

export function getSection(network: TrailNetwork, sectionId: string): Section {
    const section = findSection(network, sectionId);
    if (!section) {
        throw new Error(`sectionId "${sectionId}" is not in dataVersion ${network.dataVersion}`);
    }
    return section;
}
