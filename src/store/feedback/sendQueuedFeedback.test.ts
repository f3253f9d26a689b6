import {
    createFeedbackItem,
    createFeedbackItems,
    FAILED,
    SENT,
} from '../../../test/fixtures/feedback';
import { readStoredFeedback } from '../../../test/support/feedback';
import { flushPromises } from '../../../test/support/flushPromises';
import { startFeedbackStore } from '../../../test/support/startFeedbackStore';
import { getSnackbarMessage } from '../../../test/support/startStore';
import { selectSnackbarContent } from '../snackbar/snackbarSlice';
import { deleteFeedback, resendFeedback } from './feedbackEditing';
import { sendQueuedFeedback } from './sendQueuedFeedback';

jest.useFakeTimers();

const [ITEM, SECOND_ITEM] = createFeedbackItems(2);

async function startSending(serviceOptions = {}) {
    const context = await startFeedbackStore({ items: [ITEM], ...serviceOptions });
    void context.store.dispatch(sendQueuedFeedback());
    await flushPromises();
    return context;
}

async function completeRequest(request, result) {
    request.resolve(result);
    await flushPromises();
}

it('sends only the queued items, oldest first', async () => {
    const items = [ITEM, createFeedbackItem(3, SENT), createFeedbackItem(4, FAILED), SECOND_ITEM];

    const { requests } = await startSending({ items });

    expect(requests.map(({ item }) => item)).toEqual([ITEM, SECOND_ITEM]);
});

it('stores an accepted item as sent', async () => {
    const { services } = await startSending();

    expect(readStoredFeedback(services)).toEqual([{ ...ITEM, status: 'sent' }]);
});

describe('failures', () => {
    it.each([
        ['refuse', 0, 'queued'],
        ['disconnect', 0, 'queued'],
        ['refuse', 1, 'queued'],
        ['refuse', 2, 'failed'],
    ])(
        'counts "%s" after %i failures and leaves the item %s',
        async (behavior, failureCount, status) => {
            const { services } = await startSending({
                items: [{ ...ITEM, failureCount }],
                behavior,
            });

            expect(readStoredFeedback(services)).toEqual([
                { ...ITEM, status, failureCount: failureCount + 1 },
            ]);
        },
    );

    it('shows no message while an automatic retry remains', async () => {
        const { store } = await startSending({ behavior: 'refuse' });

        expect(selectSnackbarContent(store.getState())).toBeNull();
    });

    it('states where to resend an item whose last automatic retry failed', async () => {
        const items = [{ ...ITEM, failureCount: 2 }];

        const { store } = await startSending({ items, behavior: 'refuse' });

        expect(getSnackbarMessage(store)).toContain('Open Feedback');
    });

    it('continues with the next item after a failure', async () => {
        const { requests } = await startSending({ items: [ITEM, SECOND_ITEM], behavior: 'refuse' });

        expect(requests).toHaveLength(2);
    });
});

describe('timeout', () => {
    it.each([
        [9_999, 0],
        [10_000, 1],
    ])(
        'after %i ms with a hanging gateway gives failureCount %i',
        async (elapsedMs, failureCount) => {
            const { services } = await startSending({ behavior: 'hang' });

            await jest.advanceTimersByTimeAsync(elapsedMs);

            expect(readStoredFeedback(services)).toEqual([{ ...ITEM, failureCount }]);
        },
    );

    it('aborts the request', async () => {
        const { requests } = await startSending({ behavior: 'hang' });

        await jest.advanceTimersByTimeAsync(10_000);

        expect(requests[0].signal.aborted).toBe(true);
    });

    it('allows another attempt afterwards', async () => {
        const { store, services } = await startSending({ behavior: 'hang' });
        await jest.advanceTimersByTimeAsync(10_000);
        services.feedbackGateway.behavior = 'succeed';

        await store.dispatch(resendFeedback(ITEM.id));

        expect(readStoredFeedback(services)).toMatchObject([SENT]);
    });
});

describe('offline', () => {
    it('makes no request and counts no failure', async () => {
        const { services, requests } = await startSending({ isOnline: false });

        expect(requests).toEqual([]);
        expect(readStoredFeedback(services)).toEqual([ITEM]);
    });

    it('counts no failure when the connection is lost during the request', async () => {
        const { services, requests } = await startSending({ behavior: 'hang' });

        services.connectivity.setValue(false);
        await completeRequest(requests[0], 'unreachable');

        expect(readStoredFeedback(services)).toEqual([ITEM]);
    });
});

describe('concurrent changes', () => {
    const TWO_HANGING_ITEMS = { items: [ITEM, SECOND_ITEM], behavior: 'hang' };

    it('does not resend an item that is in flight', async () => {
        const { store, requests } = await startSending({ behavior: 'hang' });

        await store.dispatch(resendFeedback(ITEM.id));

        expect(requests).toHaveLength(1);
    });

    it.each(['sent', 'refused'])(
        'does not restore an item deleted in flight and then %s',
        async (result) => {
            const { store, services, requests } = await startSending({ behavior: 'hang' });

            void store.dispatch(deleteFeedback(ITEM.id));
            await completeRequest(requests[0], result);

            expect(readStoredFeedback(services)).toEqual([]);
        },
    );

    it('skips an item that was deleted before its attempt', async () => {
        const { store, requests } = await startSending(TWO_HANGING_ITEMS);

        await store.dispatch(deleteFeedback(SECOND_ITEM.id));
        await completeRequest(requests[0], 'sent');

        expect(requests).toHaveLength(1);
    });

    it('skips an item that was sent manually before its attempt', async () => {
        const { store, services, requests } = await startSending(TWO_HANGING_ITEMS);
        services.feedbackGateway.behavior = 'succeed';

        await store.dispatch(resendFeedback(SECOND_ITEM.id));
        await completeRequest(requests[0], 'sent');

        expect(requests).toHaveLength(2);
        expect(readStoredFeedback(services)).toMatchObject([SENT, SENT]);
    });
});
