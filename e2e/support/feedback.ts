import { toggleSheet } from './search';
import type { AppDriver } from './test';

export function getMessageField(app: AppDriver) {
    return app.page.getByRole('textbox', { name: app.t('feedback.message.label') });
}

export function getFeedbackCards(app: AppDriver) {
    return app.page.getByTestId('feedback-card');
}

export async function openFeedback(app: AppDriver) {
    await app.openSidePanelLink(app.t('feedback.title'));
}

/** Opens the form from the sheet of the selected point or section. */
export async function reportSelectedFeature(app: AppDriver) {
    await toggleSheet(app);
    await app.pressButton(app.t('routeDetail.section.report'));
}

export async function sendMessage(app: AppDriver, message: string) {
    await getMessageField(app).fill(message);
    await app.pressButton(app.t('feedback.send'));
}
