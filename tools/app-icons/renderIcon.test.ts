import { ICON_SIZE_PX, ICON_VARIANTS, renderIcon } from './renderIcon';

const CENTER_PX = ICON_SIZE_PX / 2;

function renderAlphaChannel(variant) {
    const { data } = renderIcon(variant)
        .getContext('2d')
        .getImageData(0, 0, ICON_SIZE_PX, ICON_SIZE_PX);
    return data.filter((_, byteIndex) => byteIndex % 4 === 3);
}

/** Returns the diameter, relative to the image, of the centred circle through `pixelIndex`. */
function getRelativeDiameter(pixelIndex) {
    const x = pixelIndex % ICON_SIZE_PX;
    const y = Math.floor(pixelIndex / ICON_SIZE_PX);
    return Math.hypot(x - CENTER_PX, y - CENTER_PX) / CENTER_PX;
}

it('draws the store icon without transparency', () => {
    expect(renderAlphaChannel(ICON_VARIANTS.icon).every((alpha) => alpha === 255)).toBe(true);
});

it('keeps the top of the pine inside the 66 dp safe zone of the adaptive icon', () => {
    const topPixelIndex = renderAlphaChannel(ICON_VARIANTS['adaptive-icon']).indexOf(255);

    expect(getRelativeDiameter(topPixelIndex)).toBeLessThan(66 / 108);
});

it('keeps the splash image inside the 192 dp circle that Android shows', () => {
    const isCropped = renderAlphaChannel(ICON_VARIANTS.splash).some(
        (alpha, pixelIndex) => alpha > 0 && getRelativeDiameter(pixelIndex) > 192 / 200,
    );

    expect(isCropped).toBe(false);
});
