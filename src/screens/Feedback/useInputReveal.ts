import type { FlashListRef } from '@shopify/flash-list';
import { type ComponentRef, type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** Keeps the input's label visible above it. */
const LABEL_MARGIN = spacing.xxl;

interface InputReveal<Item> {
    listRef: RefObject<FlashListRef<Item> | null>;
    headerRef: RefObject<ComponentRef<typeof View> | null>;
    inputRef: RefObject<ComponentRef<typeof TextInput> | null>;
    revealFocusedInput(): void;
}

/**
 * Scrolls an input in the list's header to the top when the keyboard opens, which leaves the most
 * room for its counter, error and submit button. The platforms report the keyboard and resize the
 * list in opposite orders, so the caller also passes `revealFocusedInput` to the list's `onLayout`.
 */
export function useInputReveal<Item>(): InputReveal<Item> {
    const listRef = useRef<FlashListRef<Item>>(null);
    const headerRef = useRef<ComponentRef<typeof View>>(null);
    const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

    const revealFocusedInput = useCallback(() => {
        if (headerRef.current && inputRef.current?.isFocused()) {
            inputRef.current.measureLayout(headerRef.current, (_left, top) =>
                listRef.current?.scrollToOffset({ offset: top - LABEL_MARGIN, animated: true }),
            );
        }
    }, []);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
        return () => subscription.remove();
    }, [revealFocusedInput]);

    return { listRef, headerRef, inputRef, revealFocusedInput };
}
