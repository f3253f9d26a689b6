import { least } from 'd3-array';

import type { PixelPoint } from '../geo/webMercator';
import { type Box, createBox, expandBox, isBoxInBox, isPixelInBox } from '../map/box';
import type { Size } from '../map/camera';
import type { RoutePictureLayout } from './routePictureLayout';

const ANCHOR_GAP = 12;
const LINE_CLEARANCE = 8;

/** Returns the box beside `anchor` that is inside the picture and covers the least of the route. */
export function placeCallout(
    { line, viewport }: RoutePictureLayout,
    { x, y }: PixelPoint,
    { width, height }: Size,
): Box {
    const offsetX = width / 2 + ANCHOR_GAP;
    const offsetY = height / 2 + ANCHOR_GAP;
    const boxes = [
        { x: x + offsetX, y },
        { x: x - offsetX, y },
        { x, y: y - offsetY },
        { x, y: y + offsetY },
        { x: x + width / 2, y: y - offsetY },
        { x: x - width / 2, y: y - offsetY },
    ].map((center) => createBox(center, width, height));
    const pictureBox = {
        left: 0,
        top: 0,
        right: viewport.size.width,
        bottom: viewport.size.height,
    };

    function countCoveredVertices(box: Box): number {
        const clearedBox = expandBox(box, LINE_CLEARANCE);
        return line.filter((vertex) => isPixelInBox(vertex, clearedBox)).length;
    }
    const fittingBoxes = boxes.filter((box) => isBoxInBox(box, pictureBox));
    return least(fittingBoxes, countCoveredVertices) ?? boxes[0];
}
