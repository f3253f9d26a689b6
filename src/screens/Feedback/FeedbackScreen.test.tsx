import { act, screen } from '@testing-library/react-native';

import {
    createFeedbackItem,
    createFeedbackItems,
    FAILED,
    SENT,
} from '../../../test/fixtures/feedback';
import {
    createFeedbackServices,
    FEEDBACK_KEY,
    readStoredFeedback,
} from '../../../test/support/feedback';
import { renderFeedback } from '../../../test/support/renderFeedback';
import { pressButton } from '../../../test/support/userActions';

function renderItems(items, serviceOptions = {}) {
    return renderFeedback({ services: createFeedbackServices({ items, ...serviceOptions }) });
}

it('lists the newest item first', async () => {
    await renderItems(createFeedbackItems(2));

    expect(screen.getAllByTestId('feedback-card')[0]).toHaveTextContent(/Message number 2/);
});

it('lists an item whose point is no longer in the trail data', async () => {
    await renderItems([createFeedbackItem(1, { pointId: 'removed' })]);

    expect(screen.getByText('Message number 1')).toBeOnTheScreen();
});

it('shows a failed item as sending, then as sent, after "Send again"', async () => {
    const services = await renderItems([createFeedbackItem(1, FAILED)], { behavior: 'hang' });
    expect(screen.getByText('Failed')).toBeOnTheScreen();

    await pressButton('Send again');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();

    await act(() => services.feedbackGateway.requests[0].resolve('sent'));
    expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('offers "Send now" for a queued item once the device is online', async () => {
    const services = await renderItems([createFeedbackItem(1)], { isOnline: false });
    expect(screen.queryByText('Send now')).toBeNull();

    await act(() => services.connectivity.setValue(true));
    await pressButton('Send now');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('deletes a sent item without a confirmation', async () => {
    await renderItems([createFeedbackItem(1, SENT)]);

    await pressButton('Delete message of 14 July 2027, 11:30');

    expect(screen.getByText(/What you send appears here/)).toBeOnTheScreen();
});

it('deletes an unsent item only after a confirmation', async () => {
    const services = await renderItems([createFeedbackItem(1)]);

    await pressButton(/^Delete message/);
    expect(readStoredFeedback(services)).toHaveLength(1);

    await pressButton('Delete');
    expect(readStoredFeedback(services)).toEqual([]);
});

it('expands a long message', async () => {
    const message = 'x'.repeat(500);
    await renderItems([createFeedbackItem(1, { message })]);
    expect(screen.getByText(message)).toHaveProp('numberOfLines', 4);

    await pressButton('Show more');

    expect(screen.getByText(message).props.numberOfLines).toBeUndefined();
});

it('loads the items when a failed read is retried', async () => {
    const services = createFeedbackServices({ items: [createFeedbackItem(1)] });
    services.keyValueStore.unreadableKeys.add(FEEDBACK_KEY);
    await renderFeedback({ services });

    services.keyValueStore.unreadableKeys.clear();
    await pressButton('Try again');

    expect(screen.getByText('Message number 1')).toBeOnTheScreen();
});
