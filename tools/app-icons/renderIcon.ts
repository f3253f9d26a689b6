import { type Canvas, createCanvas, Path2D } from '@napi-rs/canvas';

import { lightColors } from '../../src/theme/colors';
import { LIMBA_MARK_LAYERS, LIMBA_MARK_SIZE } from '../../src/theme/limbaMark';

export const ICON_SIZE_PX = 1024;
/** In units of the mark. The clip removes the outer half of the stroke. */
const OUTLINE_STROKE_WIDTH = 5;

interface IconVariant {
    /** The side of the mark as a fraction of the side of the image. */
    markScale: number;
    /** Fills the mark's square. Without it the background is transparent. */
    background?: string;
    /** Crops the mark to a circle with a mint outline. */
    isRound?: boolean;
}

export const ICON_VARIANTS = {
    // Opaque and square: iOS applies its own mask.
    icon: { markScale: 1, background: lightColors.primary },
    // Android shows the central 72 dp of a 108 dp layer, over the colour in app.config.ts.
    'adaptive-icon': { markScale: 72 / 108 },
    // Android crops a splash image to a 192 dp circle, and app.config.ts sets its width to 200 dp.
    splash: { markScale: 0.8, isRound: true },
} satisfies Record<string, IconVariant>;

export function renderIcon({ markScale, background, isRound }: IconVariant): Canvas {
    const canvas = createCanvas(ICON_SIZE_PX, ICON_SIZE_PX);
    const context = canvas.getContext('2d');
    const marginPx = (ICON_SIZE_PX * (1 - markScale)) / 2;
    const pixelsPerUnit = (ICON_SIZE_PX * markScale) / LIMBA_MARK_SIZE;
    context.translate(marginPx, marginPx);
    context.scale(pixelsPerUnit, pixelsPerUnit);

    if (isRound) {
        const radius = LIMBA_MARK_SIZE / 2;
        context.arc(radius, radius, radius, 0, 2 * Math.PI);
        context.clip();
        context.strokeStyle = lightColors.highlight;
        context.lineWidth = OUTLINE_STROKE_WIDTH;
        context.stroke();
    }
    if (background) {
        context.fillStyle = background;
        context.fillRect(0, 0, LIMBA_MARK_SIZE, LIMBA_MARK_SIZE);
    }
    context.fillStyle = lightColors.highlight;
    for (const { path, opacity } of LIMBA_MARK_LAYERS) {
        context.globalAlpha = opacity;
        context.fill(new Path2D(path));
    }
    return canvas;
}
