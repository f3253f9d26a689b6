import type { SKRSContext2D } from '@napi-rs/canvas';

import { RELIEF_BACKGROUND_COLOR, RELIEF_BOUNDS } from '../../../src/domain/relief/coverage';
import { type Metatile, projectToMetatile } from '../metatile';

const FADE_WIDTH_M = 1000;
const MIN_FADE_WIDTH_PX = 20;

/** Fades the image to the background colour toward `RELIEF_BOUNDS`, where the vector data ends. */
export function drawEdgeFade(context: SKRSContext2D, metatile: Metatile): void {
    const { north, west, south, east } = RELIEF_BOUNDS;
    const { x: left, y: top } = projectToMetatile({ lat: north, lon: west }, metatile);
    const { x: right, y: bottom } = projectToMetatile({ lat: south, lon: east }, metatile);
    const widthPx = Math.max(FADE_WIDTH_M / metatile.metersPerPixel, MIN_FADE_WIDTH_PX);
    const gradients = [
        context.createLinearGradient(left, 0, left + widthPx, 0),
        context.createLinearGradient(right, 0, right - widthPx, 0),
        context.createLinearGradient(0, top, 0, top + widthPx),
        context.createLinearGradient(0, bottom, 0, bottom - widthPx),
    ];
    for (const gradient of gradients) {
        gradient.addColorStop(0, RELIEF_BACKGROUND_COLOR);
        gradient.addColorStop(1, `${RELIEF_BACKGROUND_COLOR}00`);
        context.fillStyle = gradient;
        context.fillRect(0, 0, metatile.width, metatile.height);
    }
}
