import type { SectionColor } from '../network/types';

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
    walkedLine: '#C3CBCE',
    walkedCasing: '#6F7C81',
} as const;
