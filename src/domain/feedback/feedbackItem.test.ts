import { feedbackDraftSchema, getMessageLength } from './feedbackItem';

function parseMessage(message) {
    return feedbackDraftSchema.shape.message.safeParse(message);
}

it.each([
    [9, false],
    [10, true],
    [2000, true],
    [2001, false],
])('validates a message of %i astral code points as %s', (length, expected) => {
    expect(parseMessage('🏔'.repeat(length)).success).toBe(expected);
});

it('measures a message after trimming', () => {
    expect(parseMessage(' \n123456789\u00a0\ufeff').success).toBe(false);
});

it.each([
    ['U+0000', '\0'],
    ['an unpaired high surrogate', '\ud83c'],
    ['an unpaired low surrogate', '\udfd4'],
])('removes %s, which the server rejects', (_description, codePoint) => {
    expect(parseMessage(`Ľadový${codePoint} štít 🏔 ${codePoint}`).data).toBe('Ľadový štít 🏔');
});

it('gives the counter the length that is validated', () => {
    expect(getMessageLength('  Rysy\0 🏔\n')).toBe(6);
});
