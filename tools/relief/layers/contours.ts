import { blendColor, type ColorImage } from '../raster/colorImage';
import { blurRaster, computeSlope, createRaster, type Raster } from '../raster/raster';
import { computeSmoothStep } from '../raster/stepFunctions';
import { rasterizeLines } from '../vector/drawing';
import { getZoomValue, type ZoomTable } from '../zoomTable';
import { placeContourLabels } from './contourLabelPlacement';
import { paintContourLabels, rasterizeLabelGaps } from './contourLabels';
import { type ContourLine, traceContourLines } from './contourLines';
import type { Terrain } from './terrain';

const INTERVAL_M: ZoomTable = [0, 0, 0, 100, 50, 20, 20];
const LINES_PER_INDEX_LINE = 5;

const INTERMEDIATE_WIDTH_PX = 0.6;
const INTERMEDIATE_OPACITY: ZoomTable = [0, 0, 0, 0.28, 0.33, 0.38, 0.46];
const INDEX_WIDTH_PX = 0.9;
const INDEX_OPACITY: ZoomTable = [0, 0, 0, 0.32, 0.44, 0.54, 0.64];

const LABEL_MIN_ZOOM = 13;

/** Rise per metre. A label on steeper ground is illegible against the rock texture. */
const LABEL_MAX_SLOPE = 1;

/** Contours are brown on open ground, green in forest and grey on rock. */
function paintLines(image: ColorImage, { forest, rock }: Terrain, opacity: Raster): void {
    blendColor(
        image,
        '#8F7149',
        (index) => opacity.data[index] * (1 - forest.data[index] - rock.data[index]),
    );
    blendColor(image, '#5F7048', (index) => opacity.data[index] * forest.data[index]);
    blendColor(image, '#5F6470', (index) => opacity.data[index] * rock.data[index]);
}

function rasterizeContours(image: ColorImage, lines: ContourLine[], widthPx: number): Raster {
    const paths = lines.map((line) => line.path);
    return rasterizeLines(image, paths, widthPx);
}

/** Paints contour lines and their labels. Labels avoid the pixels that `obstacles` covers. */
export function paintContours(image: ColorImage, terrain: Terrain, obstacles: Raster): void {
    const { metatile } = terrain;
    const { zoom, metersPerPixel } = metatile;
    const intervalM = getZoomValue(INTERVAL_M, zoom);
    if (intervalM === 0) {
        return;
    }

    const elevation = blurRaster(terrain.elevation, Math.max(11 / metersPerPixel, 0.9));
    const slope = computeSlope(elevation, metersPerPixel);
    const lines = traceContourLines(elevation, intervalM);
    const indexIntervalM = intervalM * LINES_PER_INDEX_LINE;
    const indexLines = lines.filter((line) => line.elevationM % indexIntervalM === 0);
    const intermediateLines = lines.filter((line) => line.elevationM % indexIntervalM !== 0);

    const blocked = createRaster(image, (index) =>
        slope.data[index] > LABEL_MAX_SLOPE ? 1 : obstacles.data[index],
    );
    const labels = zoom >= LABEL_MIN_ZOOM ? placeContourLabels(indexLines, metatile, blocked) : [];

    const gaps = rasterizeLabelGaps(image, labels);
    const indexCoverage = rasterizeContours(image, indexLines, INDEX_WIDTH_PX);
    const intermediateCoverage = rasterizeContours(image, intermediateLines, INTERMEDIATE_WIDTH_PX);
    const indexOpacity = getZoomValue(INDEX_OPACITY, zoom);
    const intermediateOpacity = getZoomValue(INTERMEDIATE_OPACITY, zoom);
    const opacity = createRaster(image, (index) => {
        // Intermediate lines fade out on walls, where they would merge.
        const spacingPx = intervalM / (slope.data[index] * metersPerPixel);
        const lineOpacity = Math.max(
            indexCoverage.data[index] * indexOpacity,
            intermediateCoverage.data[index] *
                intermediateOpacity *
                computeSmoothStep(spacingPx, 2, 4.5),
        );
        return lineOpacity * (1 - gaps.data[index]);
    });

    paintLines(image, terrain, opacity);
    paintContourLabels(image, labels);
}
