import { runQuery } from '../dev/database';
import { TEAM_ADDRESS, test } from './support/backend';
import {
    getFeedbackCards,
    getMessageField,
    openFeedback,
    reportSelectedFeature,
    sendMessage,
} from './support/feedback';
import { openPointBySearch } from './support/search';
import { expect } from './support/test';

const MESSAGE = `Łańcuch pod szczytem jest zerwany 🏔\n.\nReťaz "chýba"; <b>'50%'</b>`;

test('a report written offline reaches the mailbox after a restart', async ({
    apiUrl,
    databaseUrl,
    smtpListener,
    app,
    context,
}) => {
    const readRows = () =>
        runQuery(databaseUrl, 'SELECT category, message, point_id FROM feedback');
    await app.open({ urlParameters: { apiUrl } });
    await context.setOffline(true);
    await openPointBySearch(app, 'giewont');
    await reportSelectedFeature(app);
    await sendMessage(app, MESSAGE);

    await expect(getFeedbackCards(app)).toContainText('Queued');
    expect(await readRows()).toEqual([]);

    await context.setOffline(false);
    await app.restart();
    await openFeedback(app);

    await expect(getFeedbackCards(app)).toContainText('Sent');
    expect(await readRows()).toEqual([
        { category: 'wrong_information', message: MESSAGE, point_id: 'giewont' },
    ]);
    await expect.poll(() => smtpListener.mails).toHaveLength(1);
    const [mail] = smtpListener.mails;
    expect(mail.to.text).toBe(TEAM_ADDRESS);
    expect(mail.text).toContain('Point: giewont');
    expect(mail.text).toContain(MESSAGE);
});

test('the message field and the button fit in the height that a keyboard leaves', async ({
    app,
    page,
}) => {
    await app.open();
    await openFeedback(app);
    await getMessageField(app).fill(MESSAGE);

    await page.setViewportSize({ width: 390, height: 480 });

    await expect(getMessageField(app)).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Send')).toBeInViewport({ ratio: 1 });
});

test('a submitted message scrolls into view', async ({ app }) => {
    await app.open();
    await openFeedback(app);

    await sendMessage(app, MESSAGE);

    await expect(getFeedbackCards(app)).toBeInViewport({ ratio: 1 });
});
