import { lerp } from '../../../src/domain/interpolation';
import type { Size } from '../../../src/domain/map/camera';
import type { PixelFunction } from './raster';

export const CHANNEL_COUNT = 4;

/** Opaque RGBA in sRGB, from 0 to 255. Channels are floats, so that layers add no rounding. */
export interface ColorImage extends Size {
    channels: Float32Array;
}

/** Parses `#RRGGBB`. */
function parseColor(color: string): number[] {
    return [...Buffer.from(color.slice(1), 'hex')];
}

export function createColorImage({ width, height }: Size, color: string): ColorImage {
    const channels = new Float32Array(width * height * CHANNEL_COUNT).fill(255);
    const image = { width, height, channels };
    blendColor(image, color, () => 1);
    return image;
}

/** Composites `color` over `image` in the normal blend mode. */
export function blendColor(image: ColorImage, color: string, getOpacity: PixelFunction): void {
    const [red, green, blue] = parseColor(color);
    const { channels } = image;
    for (let index = 0; index < image.width * image.height; index++) {
        const opacity = getOpacity(index);
        if (opacity > 0) {
            const offset = index * CHANNEL_COUNT;
            channels[offset] = lerp(channels[offset], red, opacity);
            channels[offset + 1] = lerp(channels[offset + 1], green, opacity);
            channels[offset + 2] = lerp(channels[offset + 2], blue, opacity);
        }
    }
}

/** Composites `color` over `image` in the multiply blend mode. */
export function multiplyColor(image: ColorImage, color: string, getOpacity: PixelFunction): void {
    const [red, green, blue] = parseColor(color).map((channel) => 1 - channel / 255);
    const { channels } = image;
    for (let index = 0; index < image.width * image.height; index++) {
        const opacity = getOpacity(index);
        const offset = index * CHANNEL_COUNT;
        channels[offset] *= 1 - red * opacity;
        channels[offset + 1] *= 1 - green * opacity;
        channels[offset + 2] *= 1 - blue * opacity;
    }
}

export function scaleBrightness(image: ColorImage, getFactor: PixelFunction): void {
    const { channels } = image;
    for (let index = 0; index < image.width * image.height; index++) {
        const factor = getFactor(index);
        const offset = index * CHANNEL_COUNT;
        channels[offset] *= factor;
        channels[offset + 1] *= factor;
        channels[offset + 2] *= factor;
    }
}
