import type { Locator } from '@playwright/test';

import type { PlanOptions } from '../../src/domain/plan/routePlan';
import { createStoredPlan } from '../../test/fixtures/storedPlan';
import { openRouteDetail } from './planning';
import { type AppDriver, expect } from './test';

const LONG_PRESS_DURATION_MS = 500;
const MOVE_STEP_COUNT = 8;

export async function openPlannedRouteDetail(
    app: AppDriver,
    pointIds: string[],
    options: PlanOptions = {},
) {
    await app.open({ stored: { plan: createStoredPlan(pointIds, options) } });
    await openRouteDetail(app);
}

export function getChart(app: AppDriver) {
    return app.page.getByTestId('profile-chart').filter({ visible: true });
}

export async function openProfileTab(app: AppDriver) {
    await app.page.getByRole('tab', { name: app.t('routeDetail.tab.profile') }).click();
    await expect(app.page.getByTestId('profile-readout')).toBeInViewport({ ratio: 1 });
}

/** Puts a finger on `target`. Horizontal positions are fractions of its width. */
export async function startTouch(target: Locator, startFraction: number) {
    await target.hover({ trial: true });
    const box = (await target.boundingBox())!;
    const devTools = await target.page().context().newCDPSession(target.page());
    const dispatchTouch = (type: 'touchStart' | 'touchMove', fraction: number) =>
        devTools.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: [{ x: box.x + fraction * box.width, y: box.y + box.height / 2 }],
        });
    await dispatchTouch('touchStart', startFraction);
    return {
        waitForLongPress: () => target.page().waitForTimeout(LONG_PRESS_DURATION_MS),
        async moveTo(endFraction: number) {
            for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
                const progress = step / MOVE_STEP_COUNT;
                await dispatchTouch(
                    'touchMove',
                    startFraction + progress * (endFraction - startFraction),
                );
            }
        },
        endTouch: () =>
            devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    };
}
