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
import { MAX_ITEM_COUNT } from '../../domain/feedback/feedbackQueue';
import { deleteFeedback, resendFeedback, submitFeedback } from './feedbackEditing';
import { selectFeedbackItems } from './feedbackSlice';

jest.useFakeTimers();

const DRAFT = { category: 'wrong_information', message: 'The time is wrong.', pointId: 'rysy' };
const FAILED_ITEM = createFeedbackItem(1, FAILED);

async function submitDraft(store) {
    const error = await store.dispatch(submitFeedback(DRAFT));
    await flushPromises();
    return error;
}

describe('submitFeedback', () => {
    it('resolves with the item stored while the request is still in flight', async () => {
        const { store, services } = await startFeedbackStore({ behavior: 'hang' });

        await submitDraft(store);

        expect(readStoredFeedback(services)).toEqual([
            {
                ...DRAFT,
                id: '00000000-0000-4000-8000-000000000001',
                appVersion: '1.0.0',
                dataVersion: 'test',
                createdAt: '2027-07-15T06:00:00.000Z',
                status: 'queued',
                failureCount: 0,
            },
        ]);
    });

    it('does not send an item that could not be stored', async () => {
        const { store, services, requests } = await startFeedbackStore();
        services.keyValueStore.isFull = true;

        expect(await submitDraft(store)).toBe('writeFailed');
        expect(requests).toEqual([]);
    });

    it.each([
        [{}, 'Message sent'],
        [{ isOnline: false }, 'Message saved on this phone'],
        [{ behavior: 'refuse' }, 'Limba will try again'],
    ])('with %j shows "%s"', async (serviceOptions, expected) => {
        const { store } = await startFeedbackStore(serviceOptions);

        await submitDraft(store);

        expect(getSnackbarMessage(store)).toContain(expected);
    });

    it('keeps the item queued when its new status cannot be stored', async () => {
        const { store, services, requests } = await startFeedbackStore({ behavior: 'hang' });
        await submitDraft(store);

        services.keyValueStore.isFull = true;
        requests[0].resolve('sent');
        await flushPromises();

        expect(selectFeedbackItems(store.getState())).toMatchObject([{ status: 'queued' }]);
        expect(getSnackbarMessage(store)).toContain('Could not save');
    });

    it('stores both of two concurrent submissions', async () => {
        const { store, services } = await startFeedbackStore();

        await Promise.all([submitDraft(store), submitDraft(store)]);

        expect(readStoredFeedback(services)).toMatchObject([SENT, SENT]);
    });

    it('refuses the submission that would exceed the limit of unsent items', async () => {
        const items = createFeedbackItems(MAX_ITEM_COUNT - 1);
        const { store, services } = await startFeedbackStore({ items, isOnline: false });

        const errors = await Promise.all([submitDraft(store), submitDraft(store)]);

        expect(errors).toEqual([null, 'queueFull']);
        expect(readStoredFeedback(services)).toMatchObject([...items, DRAFT]);
    });
});

describe('resendFeedback', () => {
    async function resendFailedItem(serviceOptions = {}) {
        const context = await startFeedbackStore({ items: [FAILED_ITEM], ...serviceOptions });
        await context.store.dispatch(resendFeedback(FAILED_ITEM.id));
        return context;
    }

    it('sends a failed item under its original id', async () => {
        const { services, requests } = await resendFailedItem();

        expect(requests[0].item.id).toBe(FAILED_ITEM.id);
        expect(readStoredFeedback(services)).toMatchObject([SENT]);
    });

    it('restarts the failure count, so that automatic retries resume', async () => {
        const { services } = await resendFailedItem({ behavior: 'refuse' });

        expect(readStoredFeedback(services)).toMatchObject([{ status: 'queued', failureCount: 1 }]);
    });

    it('queues a failed item while offline', async () => {
        const { services } = await resendFailedItem({ isOnline: false });

        expect(readStoredFeedback(services)).toMatchObject([{ status: 'queued', failureCount: 0 }]);
    });

    it('makes one request for two concurrent calls', async () => {
        const { store, services, requests } = await startFeedbackStore({ items: [FAILED_ITEM] });
        const resendItem = () => store.dispatch(resendFeedback(FAILED_ITEM.id));

        await Promise.all([resendItem(), resendItem()]);

        expect(requests).toHaveLength(1);
        expect(readStoredFeedback(services)).toMatchObject([SENT]);
    });
});

describe('deleteFeedback', () => {
    it('removes only the item with the given id', async () => {
        const items = createFeedbackItems(2);
        const { store, services } = await startFeedbackStore({ items });

        await store.dispatch(deleteFeedback(items[0].id));

        expect(readStoredFeedback(services)).toEqual([items[1]]);
    });

    it('keeps the item and shows the cause when the write fails', async () => {
        const { store, services } = await startFeedbackStore({ items: [FAILED_ITEM] });
        services.keyValueStore.isFull = true;

        await store.dispatch(deleteFeedback(FAILED_ITEM.id));

        expect(selectFeedbackItems(store.getState())).toEqual([FAILED_ITEM]);
        expect(getSnackbarMessage(store)).toContain('Could not save');
    });
});
