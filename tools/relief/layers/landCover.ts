import { pairs } from 'd3-array';

import { RELIEF_BACKGROUND_COLOR } from '../../../src/domain/relief/coverage';
import { blendColor, type ColorImage, createColorImage } from '../raster/colorImage';
import { computeLinearStep, computeSmoothStep } from '../raster/stepFunctions';
import { rasterizeAreas, type ShapeQuery } from '../vector/drawing';
import type { Terrain } from './terrain';

/** Hypsometric tints: foothills, montane forest, dwarf pine, alpine meadow, summits. */
const GROUND_TINTS = [
    { elevationM: 700, color: RELIEF_BACKGROUND_COLOR },
    { elevationM: 950, color: '#ECE9D1' },
    { elevationM: 1200, color: '#E1E5C5' },
    { elevationM: 1450, color: '#D5DDB9' },
    { elevationM: 1650, color: '#D8DFBC' },
    { elevationM: 1850, color: '#EAE8CD' },
    { elevationM: 2050, color: '#EFEADA' },
    { elevationM: 2400, color: '#F2EFE8' },
];

/** Returns the unshaded ground: elevation tints under meadows, rock, towns, forest and wetland. */
export function renderLandCover(terrain: Terrain, findShapes: ShapeQuery): ColorImage {
    const { metatile, elevation, forest, rock } = terrain;
    const meadow = rasterizeAreas(metatile, findShapes('meadow'));
    const residentialArea = rasterizeAreas(metatile, findShapes('residentialArea'));
    const wetland = rasterizeAreas(metatile, findShapes('wetland'));

    const image = createColorImage(metatile, GROUND_TINTS[0].color);
    for (const [lower, upper] of pairs(GROUND_TINTS)) {
        blendColor(image, upper.color, (index) =>
            computeLinearStep(elevation.data[index], lower.elevationM, upper.elevationM),
        );
    }
    blendColor(image, '#E6E8CA', (index) => {
        const lowlandWeight = 1 - computeSmoothStep(elevation.data[index], 1250, 1500);
        return 0.45 * meadow.data[index] * lowlandWeight;
    });
    blendColor(image, '#E9E5DD', (index) => 0.85 * rock.data[index]);
    blendColor(image, '#E4DACB', (index) => 0.8 * residentialArea.data[index]);
    blendColor(image, '#C5D2AC', (index) => forest.data[index]);
    blendColor(image, '#C6DACB', (index) => 0.5 * wetland.data[index]);
    return image;
}
