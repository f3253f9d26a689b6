import { expect, type Page } from '@playwright/test';

import { SET_CAMERA_EVENT } from '../../dev/map/cameraEvent';
import type { LatLon } from '../../src/domain/geo/geometry';
import { MAX_ZOOM, type Camera } from '../../src/domain/map/camera';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getPoint } from '../../src/domain/network/lookup';
import { getSectionMiddle } from '../../test/fixtures/map';

interface TapOptions {
    /** The default shows every point. A lower zoom looks better in a screenshot. */
    zoom?: number;
    isLongPress?: boolean;
}

export async function getMapCamera(page: Page): Promise<Camera> {
    const map = page.getByTestId('map');
    await expect(map).toHaveAttribute('data-camera');
    return JSON.parse((await map.getAttribute('data-camera'))!);
}

export async function panMap(page: Page, { lat, lon }: LatLon, zoom: number) {
    await getMapCamera(page);
    await page.getByTestId('map').evaluate(
        (element, { eventName, camera }) => {
            element.dispatchEvent(new CustomEvent(eventName, { detail: camera }));
        },
        { eventName: SET_CAMERA_EVENT, camera: { center: { lat, lon }, zoom } },
    );
    const center = { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) };
    await expect.poll(() => getMapCamera(page)).toEqual({ center, zoom });
}

/** Dispatches the tap on the map itself, so a panel over its centre does not intercept it. */
export async function tapMap(
    page: Page,
    position: LatLon,
    { zoom = MAX_ZOOM, isLongPress = false }: TapOptions = {},
) {
    await panMap(page, position, zoom);
    await page.getByTestId('map').evaluate(
        (element, eventName) => {
            const { x, y, width, height } = element.getBoundingClientRect();
            const center = { clientX: x + width / 2, clientY: y + height / 2 };
            element.dispatchEvent(new MouseEvent(eventName, { ...center, bubbles: true }));
        },
        isLongPress ? 'contextmenu' : 'click',
    );
}

export function tapMapPoint(page: Page, pointId: string, options?: TapOptions) {
    return tapMap(page, getPoint(loadBundledNetwork(), pointId), options);
}

export function tapMapSection(page: Page, sectionId: string, options?: TapOptions) {
    return tapMap(page, getSectionMiddle(loadBundledNetwork(), sectionId), options);
}

export async function waitForRelief(page: Page) {
    await page.locator('.leaflet-tile-loaded img').first().waitFor();
}
