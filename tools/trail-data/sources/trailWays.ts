import type { LatLon } from '../../../src/domain/geo/geometry';
import {
    MARK_COLORS,
    type MarkColor,
    type SeasonalClosure,
} from '../../../src/domain/network/types';
import { convertToLatLon, type OsmExtract, type OsmTags } from './geoJson';

export type WayProperties = OsmTags & { '@relations'?: { reltags: OsmTags }[] };

export interface WayAttributes {
    /** Empty for an unmarked link. */
    colors: MarkColor[];
    isOneWay: boolean;
    closure?: SeasonalClosure;
    /** 1 to 6 for T1 to T6, and 0 when the way has no `sac_scale` tag. */
    sacGrade: number;
    isRoad: boolean;
    isAided: boolean;
    /** False for a bridge, tunnel or cave, where the elevation model does not apply. */
    isOnGround: boolean;
}

export interface TrailWay extends WayAttributes {
    positions: LatLon[];
}

const SAC_SCALES = [
    'hiking',
    'mountain_hiking',
    'demanding_mountain_hiking',
    'alpine_hiking',
    'demanding_alpine_hiking',
    'difficult_alpine_hiking',
];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const FOOTPATH_HIGHWAYS = ['path', 'footway', 'steps'];
/** Excludes trunk roads, which may be closed to walkers, and tracks, which may be private. */
const LINK_HIGHWAY = /^(secondary|tertiary|unclassified|residential|service|pedestrian)$/;
const PAVED_SURFACE = /^(asphalt|concrete|paved|paving_stones|sett)/;
const AID_TAGS = ['safety_rope', 'assisted_trail', 'rungs', 'ladder'];
const MONTH_DAY = `(${MONTHS.join('|')}) (\\d{1,2})`;
const CLOSURE_CONDITION = new RegExp(`^no @ \\(?${MONTH_DAY} ?- ?${MONTH_DAY}\\)?$`);

function hasTag(tags: OsmTags, key: string): boolean {
    return tags[key] !== undefined && tags[key] !== 'no';
}

function convertToMonthDay(monthName: string, day: string): string {
    return `${String(MONTHS.indexOf(monthName) + 1).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function parseClosure(tags: OsmTags): SeasonalClosure | undefined {
    const condition = tags['foot:conditional'] ?? tags['access:conditional'];
    if (condition === undefined) {
        return undefined;
    }
    const match = CLOSURE_CONDITION.exec(condition);
    if (!match) {
        throw new Error(`conditional access "${condition}" is not like "no @ (Nov 01-May 31)"`);
    }
    return {
        from: convertToMonthDay(match[1], match[2]),
        to: convertToMonthDay(match[3], match[4]),
    };
}

export function parseWayAttributes(tags: WayProperties): WayAttributes {
    const symbols = (tags['@relations'] ?? []).map(({ reltags }) => reltags['osmc:symbol']);
    const isForVehicles = tags.highway !== undefined && !FOOTPATH_HIGHWAYS.includes(tags.highway);
    const footOneWayTag = tags['oneway:foot'] ?? (isForVehicles ? 'no' : tags.oneway) ?? 'no';
    if (footOneWayTag !== 'yes' && footOneWayTag !== 'no') {
        throw new Error(`oneway value "${footOneWayTag}" is neither "yes" nor "no"`);
    }
    return {
        colors: MARK_COLORS.filter((color) => symbols.some((symbol) => symbol?.startsWith(color))),
        isOneWay: footOneWayTag === 'yes',
        closure: parseClosure(tags),
        sacGrade: SAC_SCALES.indexOf(tags.sac_scale ?? '') + 1,
        isRoad: isForVehicles || PAVED_SURFACE.test(tags.surface ?? ''),
        isAided: AID_TAGS.some((key) => hasTag(tags, key)),
        isOnGround: !hasTag(tags, 'bridge') && !hasTag(tags, 'tunnel'),
    };
}

/** Omits ways that are permanently closed to walkers. */
export function parseTrailWays({ features }: OsmExtract<WayProperties>): TrailWay[] {
    return features.flatMap(({ id, geometry, properties }) => {
        if (geometry.type !== 'LineString' || (properties.foot ?? properties.access) === 'no') {
            return [];
        }
        const positions = geometry.coordinates.map(convertToLatLon);
        try {
            return { ...parseWayAttributes(properties), positions };
        } catch (error) {
            const wayName = id ?? `Way from ${positions[0].lat},${positions[0].lon}`;
            throw new Error(`${wayName}: ${(error as Error).message}`, { cause: error });
        }
    });
}

export function parseRoads({ features }: OsmExtract<WayProperties>): TrailWay[] {
    return parseTrailWays({
        features: features.filter(({ properties }) => LINK_HIGHWAY.test(properties.highway ?? '')),
    });
}
