import type { AnnualPeriod } from '../calendar/tripDate';
import type { Vertex } from '../geo/geometry';

export const POINT_TYPES = [
    'peak',
    'pass',
    'junction',
    'lake',
    'hut',
    'sight',
    'trailhead',
] as const;
export type PointType = (typeof POINT_TYPES)[number];

export type Country = 'PL' | 'SK';

export const MARK_COLORS = ['red', 'blue', 'green', 'yellow', 'black'] as const;
export type MarkColor = (typeof MARK_COLORS)[number];

/** `none` is an unmarked road link between marked trails. */
export type SectionColor = MarkColor | 'none';

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export type TimeSource = 'published' | 'estimated';

export type SeasonalClosure = AnnualPeriod;

export interface Point {
    /** Stored in users' routes: an id never changes and is never reused. */
    id: string;
    name: string;
    namePl?: string;
    nameSk?: string;
    altNames: string[];
    type: PointType;
    lat: number;
    lon: number;
    elevationM: number;
    country: Country;
    isOnBorder?: boolean;
    /** Integer from 0 to 100. Orders search results and sets the zoom at which a marker appears. */
    importanceScore: number;
    /** English text. */
    description?: string;
    descriptionPl?: string;
    descriptionSk?: string;
}

export interface Section {
    /** Stored in users' routes: an id never changes and is never reused. */
    id: string;
    fromPointId: string;
    toPointId: string;
    markColor: SectionColor;
    extraMarkColors?: MarkColor[];
    distanceM: number;
    ascentM: number;
    descentM: number;
    timeForwardMin: number;
    timeBackwardMin: number;
    timeForwardSource: TimeSource;
    timeBackwardSource: TimeSource;
    difficulty: Difficulty;
    hasChains: boolean;
    /** Walkable only from `fromPointId` to `toPointId`. */
    isOneWay?: boolean;
    seasonalClosure?: SeasonalClosure;
    /** The first and last vertices equal the position and elevation of the two end points. */
    geometry: Vertex[];
}

/** The content of `assets/data/trail-network.json`. It is never mutated. */
export interface TrailNetwork {
    dataVersion: string;
    points: Point[];
    sections: Section[];
}
