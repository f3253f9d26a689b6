import type { PixelPoint } from '../geo/webMercator';

/** An axis-aligned rectangle in pixels, with y growing downward. */
export interface Box {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

export function createBox({ x, y }: PixelPoint, width: number, height = width): Box {
    return {
        left: x - width / 2,
        top: y - height / 2,
        right: x + width / 2,
        bottom: y + height / 2,
    };
}

export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
    return {
        left: left - margin,
        top: top - margin,
        right: right + margin,
        bottom: bottom + margin,
    };
}

export function isPixelInBox({ x, y }: PixelPoint, box: Box): boolean {
    return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function isBoxInBox(inner: Box, outer: Box): boolean {
    return (
        inner.left >= outer.left &&
        inner.right <= outer.right &&
        inner.top >= outer.top &&
        inner.bottom <= outer.bottom
    );
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
    return (
        first.left < second.right &&
        second.left < first.right &&
        first.top < second.bottom &&
        second.top < first.bottom
    );
}
