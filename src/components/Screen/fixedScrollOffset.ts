/**
 * For FlashList's `maintainVisibleContentPosition`. By default the list scrolls to follow its first
 * visible item when that item moves or the content above it changes.
 */
export const FIXED_SCROLL_OFFSET = { disabled: true };
