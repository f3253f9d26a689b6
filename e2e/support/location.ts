import type { Page } from '@playwright/test';

import {
    SIMULATION_EVENT,
    type SimulationCommand,
    WALK_END_EVENT,
} from '../../dev/location/simulationCommand';
import { createStoredHike, getHikePosition } from '../../test/fixtures/storedHike';
import type { AppDriver } from './test';

export async function sendSimulationCommand(page: Page, command: SimulationCommand) {
    await page.evaluate(
        ({ eventName, detail }) => window.dispatchEvent(new CustomEvent(eventName, { detail })),
        { eventName: SIMULATION_EVENT, detail: command },
    );
}

/** The tap on the location button makes the app read the new access at once. */
export async function switchLocationScenario(app: AppDriver, parameters: Record<string, string>) {
    await sendSimulationCommand(app.page, { type: 'scenario', parameters });
    await app.getButton(app.t('location.button')).last().click();
}

/** Resolves when the simulated hiker has reached `toFraction` of the current route. */
export async function walkRoute(page: Page, toFraction: number) {
    await Promise.all([
        page.evaluate(
            (eventName) =>
                new Promise<void>((resolve) => window.addEventListener(eventName, () => resolve())),
            WALK_END_EVENT,
        ),
        sendSimulationCommand(page, { type: 'walk', toFraction, metersPerSecond: 2000 }),
    ]);
}

/** Opens the app in hike mode, with the simulated hiker at `fraction` of the route. */
export async function openHike(
    app: AppDriver,
    pointIds: string[],
    fraction: number,
    { location = 'granted', now }: { location?: string; now?: string } = {},
) {
    const { lat, lon } = getHikePosition(pointIds, fraction);
    await app.open({
        now,
        stored: { hike: createStoredHike(pointIds) },
        urlParameters: { location, position: `${lat},${lon}` },
    });
}
