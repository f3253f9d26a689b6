import {
    createFeedbackItem,
    createFeedbackItems,
    FAILED,
    SENT,
} from '../../../test/fixtures/feedback';
import { MAX_MESSAGE_LENGTH } from './feedbackItem';
import { appendItem, isQueueFull, MAX_ITEM_COUNT } from './feedbackQueue';

const NEW_ITEM = createFeedbackItem(999);

it('drops nothing up to the item limit', () => {
    const items = createFeedbackItems(MAX_ITEM_COUNT - 1, SENT);

    expect(appendItem(items, NEW_ITEM)).toEqual([...items, NEW_ITEM]);
});

it('drops the oldest sent item above the limit, and keeps older unsent ones', () => {
    const unsentItems = [createFeedbackItem(501), createFeedbackItem(502, FAILED)];
    const sentItems = createFeedbackItems(MAX_ITEM_COUNT - 2, SENT);

    const items = appendItem([...unsentItems, ...sentItems], NEW_ITEM);

    expect(items).toEqual([...unsentItems, ...sentItems.slice(1), NEW_ITEM]);
});

it.each([
    ['queued', true],
    ['failed', true],
    ['sent', false],
])('counts a %s item towards a full queue: %s', (status, expected) => {
    const items = [...createFeedbackItems(MAX_ITEM_COUNT - 1), { ...NEW_ITEM, status }];

    expect(isQueueFull(items)).toBe(expected);
});

it('serializes the largest possible list to under 1.3 MB', () => {
    // JSON escapes a control character to six bytes, the most for any code point.
    const items = createFeedbackItems(MAX_ITEM_COUNT, {
        message: '\u0001'.repeat(MAX_MESSAGE_LENGTH),
        sectionId: 'x'.repeat(200),
        appVersion: 'x'.repeat(100),
        dataVersion: 'x'.repeat(100),
    });

    expect(Buffer.byteLength(JSON.stringify(items))).toBeLessThan(1_300_000);
});
