import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import {
    createFeedbackItem,
    createFeedbackItems,
    FAILED,
    SENT,
} from '../../test/fixtures/feedback';
import {
    getFeedbackCards,
    getMessageField,
    openFeedback,
    reportSelectedFeature,
    sendMessage,
} from '../support/feedback';
import { tapMapSection } from '../support/map';
import { openPointBySearch } from '../support/search';
import { expect, test } from '../support/test';
import { makeEntryUnreadable } from '../support/unreadableStorage';

const MESSAGE = 'The signpost here gives 1:10 to the summit, not 0:55.';
const LONG_MESSAGE = 'Please mark the springs where a bottle can be filled on the way up. '.repeat(
    8,
);
const KEYBOARD_HEIGHT_RATIO = 0.42;

const section = loadBundledNetwork().sections.find(({ id }) => id.includes('zawrat'));

function scrollToTop(locator) {
    return locator.evaluate((element) => element.scrollIntoView());
}

test('feedback form', async ({ app, page, viewport }) => {
    await app.open();
    await openFeedback(app);
    await app.captureScreenshot('feedback-empty');

    await sendMessage(app, 'Hello');
    await app.captureScreenshot('feedback-too-short');

    await getMessageField(app).fill(LONG_MESSAGE.repeat(4));
    await app.captureScreenshot('feedback-too-long');

    await getMessageField(app).fill(MESSAGE);
    const height = Math.round(viewport.height * (1 - KEYBOARD_HEIGHT_RATIO));
    await page.setViewportSize({ ...viewport, height });
    await expect(getMessageField(app)).toBeInViewport({ ratio: 1 });
    await app.captureScreenshot('feedback-above-keyboard');
    await page.setViewportSize(viewport);

    await app.pressButton(app.t('common.action.back'));
    await app.captureScreenshot('feedback-discard');
});

test('report on a point', async ({ app, page, baseURL }) => {
    const request = new Promise((resolve) => void page.route('**/feedback', resolve));
    await app.open({ urlParameters: { apiUrl: baseURL } });
    await openPointBySearch(app, 'chata pod rysmi');
    await reportSelectedFeature(app);
    await getMessageField(app).fill(MESSAGE);
    await app.captureScreenshot('feedback-point');

    await app.pressButton(app.t('feedback.send'));
    await expect(getFeedbackCards(app)).toContainText(app.t('feedback.status.sending'));
    await app.captureScreenshot('feedback-sending');

    await (await request).fulfill({ status: 201 });
    await expect(getFeedbackCards(app)).toContainText(app.t('feedback.status.sent'));
    await app.captureScreenshot('feedback-sent');
});

test('offline report on a section', async ({ app, context, page }) => {
    await app.open();
    await tapMapSection(page, section.id);
    await reportSelectedFeature(app);
    await context.setOffline(true);
    await app.captureScreenshot('feedback-section-offline');

    await sendMessage(app, MESSAGE);
    await expect(getFeedbackCards(app)).toContainText(app.t('feedback.status.queued'));
    await app.captureScreenshot('feedback-queued');
});

test('feedback list', async ({ app, page }) => {
    const feedback = [
        createFeedbackItem(1, { ...SENT, message: LONG_MESSAGE }),
        createFeedbackItem(2, {
            category: 'error',
            message: 'The map went blank after I switched to satellite.',
            failureCount: 1,
        }),
        createFeedbackItem(3, {
            ...FAILED,
            category: 'wrong_information',
            sectionId: section.id,
            message: MESSAGE,
        }),
    ];
    await app.open({ stored: { feedback } });
    await openFeedback(app);
    await scrollToTop(page.getByRole('heading', { name: app.t('feedback.list.title') }));
    await app.captureScreenshot('feedback-list');

    await scrollToTop(app.getButton(app.t('feedback.list.showMore')));
    await app.captureScreenshot('feedback-long-message');

    await getFeedbackCards(app).filter({ hasText: MESSAGE }).getByRole('button').last().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await app.captureScreenshot('feedback-delete');
});

test('full feedback queue', async ({ app, page }) => {
    await app.open({ stored: { feedback: createFeedbackItems(100, FAILED) } });
    await openFeedback(app);

    await expect(page.getByText(app.t('feedback.queueFull.title'))).toBeVisible();
    await scrollToTop(getMessageField(app));
    await app.captureScreenshot('feedback-queue-full');
});

test('unreadable feedback list', async ({ app, page }) => {
    await makeEntryUnreadable(page, 'feedback');
    await app.open();
    await app.pressButton(app.t('storage.unreadable.later'));
    await openFeedback(app);

    await scrollToTop(page.getByText(app.t('feedback.list.unreadable')));
    await expect(app.getButton(app.t('common.action.retry'))).toBeVisible();
    await app.captureScreenshot('feedback-unreadable');
});
