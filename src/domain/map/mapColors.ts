import type { PointType, SectionColor } from '../network/types';

export const TRAIL_MARK_COLORS: Record<SectionColor, string> = {
    red: '#D7263D',
    blue: '#1C68D1',
    green: '#1E8E3E',
    yellow: '#F2C200',
    black: '#1B1B1B',
    none: '#7C8488',
};

export const ROUTE_COLORS = {
    line: '#78DBC8',
    casing: '#264653',
    closure: '#B52A55',
    walkedLine: '#C3CBCE',
    walkedCasing: '#6F7C81',
} as const;

/** Colours of the point symbols. */
export const POINT_COLORS: Record<PointType, string> = {
    peak: '#33261C',
    pass: '#4D3D2F',
    junction: '#37444A',
    lake: '#2B7FAE',
    hut: '#9A4318',
    sight: '#74479B',
    trailhead: '#264653',
};

export const LOCATION_COLORS = { current: '#1A73E8', stale: '#7C8488' } as const;

/** Label text on the light backgrounds. On satellite images every label is white. */
export const LABEL_COLORS: Record<PointType, string> = {
    peak: '#241A12',
    pass: '#3D3024',
    junction: '#2F3B40',
    lake: '#14557C',
    hut: '#7A310C',
    sight: '#58307C',
    trailhead: '#17333F',
};

export const LABEL_HALO_COLORS = { light: '#FFFDF6', dark: '#101A1E' } as const;
