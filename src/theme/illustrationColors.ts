import { TRAIL_MARK_COLORS } from '../domain/map/mapColors';
import { lightColors } from './colors';

/** The same in both themes, as the route pictures beside them are. */
export const ILLUSTRATION_COLORS = {
    daySky: '#C4EBE6',
    dawnSky: '#FDE9C4',
    sun: '#FFC55C',
    farRidge: '#6DBFB0',
    nearRidge: lightColors.selected,
    foreground: '#1B343E',
    meadow: '#B9DC9A',
    water: '#8FE0DA',
    snow: '#FFFFFF',
    marker: TRAIL_MARK_COLORS.red,
};
