import type { Country, Point } from './types';

export function getPointSide(point: Point): Country | 'border' {
    return point.isOnBorder ? 'border' : point.country;
}
