import { GlobalFonts } from '@napi-rs/canvas';

import type { Size } from '../../../src/domain/map/camera';
import { blendColor, type ColorImage } from '../raster/colorImage';
import { blurRaster, type Raster } from '../raster/raster';
import { createContext, rasterizeLines, readAlpha } from '../vector/drawing';
import {
    type ContourLabel,
    LABEL_HEIGHT_PX,
    LABEL_WIDTH_PX,
    offsetFromLabel,
} from './contourLabelPlacement';

const FONT_FAMILY = 'DM Sans Medium Italic';
const FONT_SIZE_PX = 10.5;
const TEXT_COLOR = '#66543A';
const HALO_COLOR = '#F7F4E8';
const HALO_BLUR_PX = 1.5;
const HALO_MAX_OPACITY = 0.4;

GlobalFonts.registerFromPath(
    require.resolve('@expo-google-fonts/dm-sans/500Medium_Italic/DMSans_500Medium_Italic.ttf'),
    FONT_FAMILY,
);

/** Returns the coverage of the areas under `labels` in which contour lines are interrupted. */
export function rasterizeLabelGaps(size: Size, labels: ContourLabel[]): Raster {
    const halfAxisPx = (LABEL_WIDTH_PX - LABEL_HEIGHT_PX) / 2;
    const axes = labels.map((label) => [
        offsetFromLabel(label, -halfAxisPx, 0),
        offsetFromLabel(label, halfAxisPx, 0),
    ]);
    return rasterizeLines(size, axes, LABEL_HEIGHT_PX);
}

function rasterizeText(size: Size, labels: ContourLabel[]): Raster {
    const context = createContext(size);
    context.font = `${FONT_SIZE_PX}px "${FONT_FAMILY}"`;
    context.textAlign = 'center';
    const digitHeightPx = context.measureText('0').actualBoundingBoxAscent;
    for (const { elevationM, center, angleRad } of labels) {
        context.resetTransform();
        context.translate(center.x, center.y);
        context.rotate(angleRad);
        context.fillText(String(elevationM), 0, digitHeightPx / 2);
    }
    return readAlpha(context);
}

export function paintContourLabels(image: ColorImage, labels: ContourLabel[]): void {
    const text = rasterizeText(image, labels);
    const halo = blurRaster(text, HALO_BLUR_PX);
    blendColor(image, HALO_COLOR, (index) => Math.min(HALO_MAX_OPACITY, 2 * halo.data[index]));
    blendColor(image, TEXT_COLOR, (index) => text.data[index]);
}
