import type { FlashListRef } from '@shopify/flash-list';
import { type ComponentRef, type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { FeedbackItem } from '../../domain/feedback/feedbackItem';

/** Keeps the input's label visible above it. */
const LABEL_MARGIN = 32;
/** Keeps the list's heading visible above the first item. */
const HEADING_MARGIN = 56;

interface FormScrolling {
    listRef: RefObject<FlashListRef<FeedbackItem> | null>;
    headerRef: RefObject<ComponentRef<typeof View> | null>;
    inputRef: RefObject<ComponentRef<typeof TextInput> | null>;
    /**
     * Leaves the most room above the keyboard for the input, its error and the submit button.
     * Pass it to the list's `onLayout`: Android resizes the list only after `keyboardDidShow`.
     */
    scrollToFocusedInput(): void;
    /** Takes effect after the next render, which adds the item and clears the form. */
    scrollToNewItem(): void;
}

/** Scrolls the list whose header contains the form. */
export function useFormScrolling(): FormScrolling {
    const listRef = useRef<FlashListRef<FeedbackItem>>(null);
    const headerRef = useRef<ComponentRef<typeof View>>(null);
    const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
    const [newItemCount, setNewItemCount] = useState(0);
    const isMotionReduced = useReducedMotion();

    const scrollToFocusedInput = useCallback(() => {
        if (headerRef.current && inputRef.current?.isFocused()) {
            inputRef.current.measureLayout(headerRef.current, (_left, top) =>
                listRef.current?.scrollToOffset({
                    offset: top - LABEL_MARGIN,
                    animated: !isMotionReduced,
                }),
            );
        }
    }, [isMotionReduced]);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
        return () => subscription.remove();
    }, [scrollToFocusedInput]);

    useEffect(() => {
        if (newItemCount > 0 && listRef.current) {
            const offset = listRef.current.getFirstItemOffset() - HEADING_MARGIN;
            listRef.current.scrollToOffset({ offset, animated: !isMotionReduced });
        }
    }, [newItemCount, isMotionReduced]);

    return {
        listRef,
        headerRef,
        inputRef,
        scrollToFocusedInput,
        scrollToNewItem: () => setNewItemCount((count) => count + 1),
    };
}
