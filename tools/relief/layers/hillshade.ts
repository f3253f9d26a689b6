import { sum } from 'd3-array';

import { clamp, lerp } from '../../../src/domain/interpolation';
import { blendColor, type ColorImage, multiplyColor, scaleBrightness } from '../raster/colorImage';
import { blurRaster, computeGradient, createRaster, type Raster } from '../raster/raster';
import { computeLinearStep, computeSmoothStep } from '../raster/stepFunctions';
import { getZoomValue, type ZoomTable } from '../zoomTable';
import type { Terrain } from './terrain';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Every light is 45° above the horizon. The weights sum to 1. */
const LIGHTS = [
    { azimuthRad: 315 * RADIANS_PER_DEGREE, weight: 0.5 },
    { azimuthRad: 270 * RADIANS_PER_DEGREE, weight: 0.22 },
    { azimuthRad: 0, weight: 0.22 },
    { azimuthRad: 225 * RADIANS_PER_DEGREE, weight: 0.06 },
];

// Unclamped Lambertian shading is linear in the light vector, so the lights add up to one vector.
const LIGHT_EAST = sum(LIGHTS, ({ azimuthRad, weight }) => weight * Math.sin(azimuthRad));
const LIGHT_SOUTH = sum(LIGHTS, ({ azimuthRad, weight }) => -weight * Math.cos(azimuthRad));

const VERTICAL_EXAGGERATION: ZoomTable = [1.8, 1.5, 1.3, 1.1, 1, 0.9, 0.9];

/** Returns the illumination relative to level ground: 0 when level, negative when facing away. */
export function computeShade(elevation: Raster, metersPerPixel: number): Raster {
    const { east, south } = computeGradient(elevation, metersPerPixel);
    return createRaster(elevation, (index) => {
        const normalLength = Math.sqrt(1 + east[index] ** 2 + south[index] ** 2);
        return (1 - east[index] * LIGHT_EAST - south[index] * LIGHT_SOUTH) / normalLength - 1;
    });
}

function computeBlurredShade(terrain: Terrain, sigmaM: number, minSigmaPx: number): Raster {
    const { metersPerPixel, zoom } = terrain.metatile;
    return computeShade(
        blurRaster(terrain.elevation, Math.max(sigmaM / metersPerPixel, minSigmaPx)),
        metersPerPixel / getZoomValue(VERTICAL_EXAGGERATION, zoom),
    );
}

/** Keeps fine detail on rock and high ground, and smooths the slopes below. */
function computeLocalShade(terrain: Terrain): Raster {
    const { elevation, rock } = terrain;
    const fineShade = computeBlurredShade(terrain, 4, 0);
    const mediumShade = computeBlurredShade(terrain, 14, 0.6);
    return createRaster(elevation, (index) => {
        const alpineWeight = 0.6 * computeSmoothStep(elevation.data[index], 1500, 2100);
        const detailWeight = 0.3 + 0.7 * Math.max(rock.data[index], alpineWeight);
        return lerp(mediumShade.data[index], fineShade.data[index], detailWeight);
    });
}

/** Aerial perspective: contrast increases with elevation. */
function computeContrast(elevationM: number): number {
    return (
        0.75 +
        0.1 * computeLinearStep(elevationM, 700, 1400) +
        0.15 * computeLinearStep(elevationM, 1400, 2200)
    );
}

/** Applies an unsharp mask of `localShade`, strongest on rock. */
function sharpenRock(image: ColorImage, localShade: Raster, rock: Raster): void {
    const blurredShade = blurRaster(localShade, 3);
    scaleBrightness(image, (index) => {
        const detail = clamp(localShade.data[index] - blurredShade.data[index], -0.25, 0.25);
        return 1 + detail * (0.12 + 0.16 * rock.data[index]);
    });
}

/** Paints cool shadows and warm highlights. */
export function paintHillshade(image: ColorImage, terrain: Terrain): void {
    const { elevation, rock } = terrain;
    const localShade = computeLocalShade(terrain);
    const coarseShade = computeBlurredShade(terrain, 60, 2);
    const shade = createRaster(
        image,
        (index) => 0.75 * localShade.data[index] + 0.25 * coarseShade.data[index],
    );
    const contrast = createRaster(image, (index) => computeContrast(elevation.data[index]));
    const darkness = createRaster(
        image,
        (index) => computeLinearStep(-shade.data[index], 0, 1.15) * contrast.data[index],
    );

    multiplyColor(image, '#B4BDCB', (index) => darkness.data[index]);
    blendColor(image, '#7F93B0', (index) => 0.42 * darkness.data[index]);
    blendColor(image, '#FFFBEA', (index) => {
        const maxOpacity = 0.5 + 0.3 * computeLinearStep(elevation.data[index], 1500, 2100);
        return (
            computeLinearStep(shade.data[index], 0, 0.3) ** 1.3 * contrast.data[index] * maxOpacity
        );
    });
    sharpenRock(image, localShade, rock);
}
