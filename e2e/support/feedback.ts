import { openPointBySearch } from './search';
import type { AppDriver } from './test';

export function getMessageField(app: AppDriver) {
    return app.page.getByRole('textbox', { name: app.t('feedback.message.label') });
}

export function getFeedbackCards(app: AppDriver) {
    return app.page.getByTestId('feedback-card');
}

export async function openFeedback(app: AppDriver) {
    await app.openSidePanelLink(app.t('sidePanel.link.Feedback'));
}

export async function openPointReport(app: AppDriver, query: string) {
    await openPointBySearch(app, query);
    await app.pressButton(app.t('routeDetail.section.report'));
}

export async function sendMessage(app: AppDriver, message: string) {
    await getMessageField(app).fill(message);
    await app.pressButton(app.t('feedback.send'));
}
