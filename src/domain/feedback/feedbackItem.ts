import { z } from 'zod';

export const FEEDBACK_CATEGORIES = ['suggestion', 'error', 'wrong_information'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

/** In Unicode code points, after trimming. The server applies the same limits. */
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;

/** Also removes U+0000 and unpaired surrogates, which pasted text can have and the server rejects. */
function normalizeMessage(text: string): string {
    return text.replace(/([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g, '$1').trim();
}

/** Returns the length that the limits apply to. */
export function getMessageLength(text: string): number {
    return [...normalizeMessage(text)].length;
}

/** The values of the form. */
export const feedbackDraftSchema = z.object({
    category: z.enum(FEEDBACK_CATEGORIES),
    message: z.string().overwrite(normalizeMessage).min(MIN_MESSAGE_LENGTH).max(MAX_MESSAGE_LENGTH),
});

/** A stored item. The form has already normalized and validated its message. */
export const feedbackItemSchema = z.object({
    id: z.guid(),
    category: z.enum(FEEDBACK_CATEGORIES),
    message: z.string(),
    pointId: z.string().optional(),
    sectionId: z.string().optional(),
    appVersion: z.string(),
    dataVersion: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    status: z.enum(['queued', 'sent', 'failed']),
    failureCount: z.int().nonnegative(),
});

export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;
export type FeedbackItem = z.infer<typeof feedbackItemSchema>;
export type FeedbackAttachment = Pick<FeedbackItem, 'pointId' | 'sectionId'>;
export type FeedbackStatus = FeedbackItem['status'];
