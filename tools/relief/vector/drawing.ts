import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import type { PixelPoint } from '../../../src/domain/geo/webMercator';
import type { Size } from '../../../src/domain/map/camera';
import { getMetatileBounds, type Metatile, projectToMetatile } from '../metatile';
import { CHANNEL_COUNT } from '../raster/colorImage';
import { createRaster, type Raster } from '../raster/raster';
import type { FeatureClass, FeatureIndex } from './featureIndex';

export type PixelPath = PixelPoint[];
export type PixelShape = PixelPath[];

/** Returns the shapes of a class that intersect a metatile, in the pixels of its image. */
export type ShapeQuery = (featureClass: FeatureClass) => PixelShape[];

export function createShapeQuery(features: FeatureIndex, metatile: Metatile): ShapeQuery {
    const bounds = getMetatileBounds(metatile);
    return (featureClass) =>
        features
            .findShapes(featureClass, bounds)
            .map((shape) =>
                shape.map((path) =>
                    path.map(([lon, lat]) => projectToMetatile({ lat, lon }, metatile)),
                ),
            );
}

export function createContext({ width, height }: Size): SKRSContext2D {
    const context = createCanvas(width, height).getContext('2d');
    context.lineJoin = 'round';
    context.lineCap = 'round';
    return context;
}

function tracePaths(context: SKRSContext2D, paths: PixelPath[]): void {
    context.beginPath();
    for (const [start, ...points] of paths) {
        context.moveTo(start.x, start.y);
        points.forEach(({ x, y }) => context.lineTo(x, y));
    }
}

/** Strokes all of `paths` in one operation, so that translucent lines do not darken at joints. */
export function strokePaths(context: SKRSContext2D, paths: PixelPath[], widthPx: number): void {
    if (widthPx > 0) {
        tracePaths(context, paths);
        context.lineWidth = widthPx;
        context.stroke();
    }
}

export function fillShapes(context: SKRSContext2D, shapes: PixelShape[]): void {
    for (const shape of shapes) {
        tracePaths(context, shape);
        context.fill('evenodd');
    }
}

/** Returns the alpha channel of the context's canvas, from 0 to 1. */
export function readAlpha(context: SKRSContext2D): Raster {
    const { width, height } = context.canvas;
    const { data } = context.getImageData(0, 0, width, height);
    return createRaster({ width, height }, (index) => data[index * CHANNEL_COUNT + 3] / 255);
}

/** Returns the antialiased coverage of `shapes`, from 0 to 1. */
export function rasterizeAreas(size: Size, shapes: PixelShape[]): Raster {
    const context = createContext(size);
    // Additive coverage leaves no hairline between areas that share an edge.
    context.globalCompositeOperation = 'lighter';
    fillShapes(context, shapes);
    return readAlpha(context);
}

/** Returns the antialiased coverage of `paths`, from 0 to 1. */
export function rasterizeLines(size: Size, paths: PixelPath[], widthPx: number): Raster {
    const context = createContext(size);
    strokePaths(context, paths, widthPx);
    return readAlpha(context);
}
