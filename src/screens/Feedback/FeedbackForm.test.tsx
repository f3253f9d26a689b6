import { fireEvent, screen } from '@testing-library/react-native';

import { createFeedbackItems } from '../../../test/fixtures/feedback';
import { createFeedbackServices, readStoredFeedback } from '../../../test/support/feedback';
import { itOnAndroid, pressDeviceBack } from '../../../test/support/renderApp';
import { renderFeedback } from '../../../test/support/renderFeedback';
import { chooseOption, pressButton } from '../../../test/support/userActions';
import { MAX_ITEM_COUNT } from '../../domain/feedback/feedbackQueue';

const MESSAGE = 'The bridge is gone.';

function getMessageField() {
    return screen.getByLabelText('Message');
}

async function typeMessage(message = MESSAGE) {
    await fireEvent.changeText(getMessageField(), message);
}

async function sendMessage(message = MESSAGE) {
    await typeMessage(message);
    await pressButton('Send');
}

describe('submission', () => {
    it('stores the chosen category and the trimmed message, then clears the field', async () => {
        const services = await renderFeedback();

        await chooseOption('Error');
        await sendMessage(`  ${MESSAGE}\n`);

        expect(readStoredFeedback(services)).toMatchObject([
            { category: 'error', message: MESSAGE },
        ]);
        expect(getMessageField()).toHaveDisplayValue('');
    });

    it('refuses a message of under 10 characters', async () => {
        const services = await renderFeedback();

        await sendMessage('Too short ');

        expect(screen.getByText('Write at least 10 characters')).toBeOnTheScreen();
        expect(readStoredFeedback(services)).toEqual([]);
    });

    it('reports an oversized message while it is typed', async () => {
        await renderFeedback();

        await typeMessage('🏔'.repeat(2001));

        expect(screen.getByText('2001 / 2000')).toBeOnTheScreen();
        expect(screen.getByText('Use at most 2000 characters')).toBeOnTheScreen();
    });

    it('disables the button until the item is stored', async () => {
        const services = await renderFeedback();
        services.keyValueStore.setItem = () => new Promise(() => {});

        await sendMessage();

        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    it('keeps the text when the item cannot be stored', async () => {
        const services = await renderFeedback();
        services.keyValueStore.isFull = true;

        await sendMessage();

        expect(screen.getByText(/Could not save your feedback/)).toBeOnTheScreen();
        expect(getMessageField()).toHaveDisplayValue(MESSAGE);
    });

    it('states when a message written offline will be sent', async () => {
        await renderFeedback({ services: createFeedbackServices({ isOnline: false }) });

        expect(screen.getByText(/next time Limba starts with a connection/)).toBeOnTheScreen();
    });

    it('states why a full queue disables the button', async () => {
        const items = createFeedbackItems(MAX_ITEM_COUNT);
        await renderFeedback({ services: createFeedbackServices({ items }) });

        expect(screen.getByText('Too many unsent messages')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });
});

describe('attachment', () => {
    it('names the marking of a section', async () => {
        await renderFeedback({ params: { sectionId: 'A-B' } });

        expect(screen.getByText('Red trail')).toBeOnTheScreen();
    });

    it('is sent with one message only', async () => {
        const services = await renderFeedback({ params: { sectionId: 'A-B' } });
        expect(screen.getByText('A – B')).toBeOnTheScreen();

        await sendMessage();
        await sendMessage();

        expect(readStoredFeedback(services).map((item) => item.sectionId)).toEqual([
            'A-B',
            undefined,
        ]);
    });

    it('is not sent after it is removed', async () => {
        const services = await renderFeedback({ params: { pointId: 'A' } });

        await pressButton('Remove attachment: A');
        await sendMessage();

        expect(readStoredFeedback(services)[0]).not.toHaveProperty('pointId');
    });
});

describe('leaving the screen', () => {
    it('needs no confirmation after the message is sent', async () => {
        await renderFeedback();
        await sendMessage();

        await pressButton('Back');

        expect(screen.getByText('Open feedback')).toBeOnTheScreen();
    });

    it('discards typed text after a confirmation', async () => {
        await renderFeedback();
        await typeMessage();

        await pressButton('Back');
        await pressButton('Discard');

        expect(screen.getByText('Open feedback')).toBeOnTheScreen();
    });

    it('keeps typed text when the confirmation of a back swipe is cancelled', async () => {
        await renderFeedback();
        await typeMessage();

        await fireEvent(screen.getByText('Feedback'), 'nativeDismissCancelled', {
            nativeEvent: { dismissCount: 1 },
        });
        await pressButton('Cancel');

        expect(getMessageField()).toHaveDisplayValue(MESSAGE);
    });

    itOnAndroid('keeps typed text when device Back is pressed twice', async () => {
        await renderFeedback();
        await typeMessage();

        await pressDeviceBack();
        expect(screen.getByText('Discard your message?')).toBeOnTheScreen();
        await pressDeviceBack();

        expect(getMessageField()).toHaveDisplayValue(MESSAGE);
    });
});
