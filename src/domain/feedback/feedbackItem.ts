import { z } from 'zod';

export const FEEDBACK_CATEGORIES = ['suggestion', 'error', 'wrong_information'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

/** In Unicode code points, after trimming. The server applies the same limits. */
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;

/** U+0000 and unpaired surrogates. Pasted text can contain them, and the server rejects them. */
const UNSUPPORTED_CODE_POINT = /^[\0\uD800-\uDFFF]$/;

function normalizeMessage(text: string): string {
    return [...text]
        .filter((codePoint) => !UNSUPPORTED_CODE_POINT.test(codePoint))
        .join('')
        .trim();
}

/** Returns the length that the limits apply to. */
export function getMessageLength(text: string): number {
    return [...normalizeMessage(text)].length;
}

/** The values of the form. */
export const feedbackDraftSchema = z.object({
    category: z.enum(FEEDBACK_CATEGORIES),
    message: z.string().overwrite(normalizeMessage).min(MIN_MESSAGE_LENGTH).max(MAX_MESSAGE_LENGTH),
    pointId: z.string().optional(),
    sectionId: z.string().optional(),
});

export const feedbackItemSchema = z.object({
    id: z.guid(),
    ...feedbackDraftSchema.shape,
    /** Validated once, by the form: start-up does not normalize every stored message again. */
    message: z.string(),
    appVersion: z.string(),
    dataVersion: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    status: z.enum(['queued', 'sent', 'failed']),
    failureCount: z.int().nonnegative(),
});

export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;
export type FeedbackAttachment = Pick<FeedbackDraft, 'pointId' | 'sectionId'>;
export type FeedbackItem = z.infer<typeof feedbackItemSchema>;
export type FeedbackStatus = FeedbackItem['status'];
