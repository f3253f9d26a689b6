import { parseSummaryLabel } from '../../test/support/summaryLabel';
import { tapMapPoint } from './map';
import type { AppDriver } from './test';

/** Enters planning mode with the signpost button, and taps each point on the map. */
export async function planRoute(app: AppDriver, ...pointIds: string[]) {
    await app.pressButton(app.t('planning.enter'));
    for (const pointId of pointIds) {
        await tapMapPoint(app.page, pointId);
    }
}

export function getSummary(app: AppDriver) {
    return app.page.getByRole('button', {
        name: app.t('common.routeDetailLabel', { figures: '' }),
    });
}

export async function getSummaryFigures(app: AppDriver) {
    return parseSummaryLabel((await getSummary(app).getAttribute('aria-label'))!);
}

export function getNoticeChips(app: AppDriver) {
    return app.page.getByRole('button', { name: app.t('planning.summary.notices') });
}

export async function openRouteDetail(app: AppDriver) {
    await getSummary(app).click();
}

export async function openTripOptions(app: AppDriver) {
    await app.pressButton(app.t('tripOptions.title'));
}

/** Confirms `YYYY-MM-DD` or `HH:MM` in the open picker. */
export async function confirmPickerValue(app: AppDriver, value: string) {
    await app.page.getByRole('dialog').locator('input').fill(value);
    await app.pressButton(app.t('common.action.ok'));
}
