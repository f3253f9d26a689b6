import type { Metatile } from '../metatile';
import { blendColor, type ColorImage } from '../raster/colorImage';
import type { Raster } from '../raster/raster';
import { computeLinearStep } from '../raster/stepFunctions';
import { rasterizeLines, type ShapeQuery } from '../vector/drawing';
import { getZoomValue, type ZoomTable } from '../zoomTable';
import type { Terrain } from './terrain';

const WIDTH_PX: ZoomTable = [0, 0, 0.5, 0.6, 0.75, 0.95, 1.2];
const OPACITY: ZoomTable = [0, 0, 0.45, 0.65, 0.8, 0.9, 0.9];

export function rasterizeStreams(metatile: Metatile, findShapes: ShapeQuery): Raster {
    const widthPx = getZoomValue(WIDTH_PX, metatile.zoom);
    return rasterizeLines(metatile, findShapes('stream').flat(), widthPx);
}

/** Paints the coverage `streams`, fainter toward the headwaters. */
export function paintStreams(image: ColorImage, terrain: Terrain, streams: Raster): void {
    const opacity = getZoomValue(OPACITY, terrain.metatile.zoom);
    blendColor(image, '#74A9C2', (index) => {
        const headwaterFade = 0.3 * computeLinearStep(terrain.elevation.data[index], 1200, 1700);
        return streams.data[index] * opacity * (1 - headwaterFade);
    });
}
