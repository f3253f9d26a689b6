import { type Canvas, ImageData } from '@napi-rs/canvas';

import { paintContours } from './layers/contours';
import { drawEdgeFade } from './layers/edgeFade';
import { paintHillshade } from './layers/hillshade';
import { renderLandCover } from './layers/landCover';
import { renderOverlay } from './layers/overlay';
import { paintStreams, rasterizeStreams } from './layers/streams';
import { createTerrain } from './layers/terrain';
import type { Metatile } from './metatile';
import { createRaster } from './raster/raster';
import type { ReliefSources } from './sources';
import { createContext, createShapeQuery, rasterizeLines, readAlpha } from './vector/drawing';
import { warpElevation } from './warpElevation';

/** The app draws the trails over the tiles, so labels keep clear of them. */
const TRAIL_CLEARANCE_WIDTH_PX = 10;

/** Returns the finished image of `metatile`, margin included. */
export function renderMetatile(sources: ReliefSources, metatile: Metatile): Canvas {
    const findShapes = createShapeQuery(sources.features, metatile);
    const elevation = warpElevation(sources.elevationGrid, metatile);
    const terrain = createTerrain(metatile, elevation, findShapes);

    const streams = rasterizeStreams(metatile, findShapes);
    const overlay = renderOverlay(metatile, findShapes);
    const overlayAlpha = readAlpha(overlay);
    const trails = rasterizeLines(metatile, findShapes('trail').flat(), TRAIL_CLEARANCE_WIDTH_PX);
    const labelObstacles = createRaster(
        metatile,
        (index) => overlayAlpha.data[index] + streams.data[index] + trails.data[index],
    );

    const image = renderLandCover(terrain, findShapes);
    paintHillshade(image, terrain);
    paintContours(image, terrain, labelObstacles);
    paintStreams(image, terrain, streams);

    const context = createContext(metatile);
    const pixels = new ImageData(new Uint8ClampedArray(image.channels), image.width, image.height);
    context.putImageData(pixels, 0, 0);
    context.drawImage(overlay.canvas, 0, 0);
    drawEdgeFade(context, metatile);
    return context.canvas;
}
