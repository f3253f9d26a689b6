import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Point } from '../../../domain/network/types';
import { useAppNavigation } from '../../../navigation/types';
import { useScreenBackHandler } from '../../../providers/useBackHandler';
import { useAppDispatch } from '../../../store/hooks';
import { openSearchResult } from '../../../store/recentPoints/openSearchResult';
import { useStyles } from '../../../theme/theme';
import { MAP_MARGIN } from '../../../theme/tokens';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { createStyles } from './styles';
import { Suggestions } from './Suggestions';

interface SearchPanelProps {
    top: number;
    /** Also called with false on unmount. Its identity must be stable. */
    onOpenChange(isOpen: boolean): void;
}

/** Fills its parent. While closed, only the field takes touches. */
export function SearchPanel({ top, onOpenChange }: SearchPanelProps): ReactElement {
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const safeArea = useSafeAreaInsets();
    const [isOpen, setIsOpen] = useState(false);
    const [query, setQuery] = useState('');

    useEffect(() => {
        onOpenChange(isOpen);
        return () => onOpenChange(false);
    }, [isOpen, onOpenChange]);

    function closeSearch(): void {
        Keyboard.dismiss();
        setIsOpen(false);
        setQuery('');
    }

    function openPoint(point: Point): void {
        closeSearch();
        dispatch(openSearchResult(point));
    }

    function openIdeas(): void {
        closeSearch();
        navigation.navigate('HikeIdeas');
    }

    useScreenBackHandler('search', isOpen, closeSearch);
    const hasQuery = query.trim() !== '';

    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-safeArea.bottom}
            testID="search-panel"
            style={styles.panel}
            onAccessibilityEscape={closeSearch}
        >
            {isOpen && (
                <Animated.View entering={FadeIn.duration(150)} style={styles.backdrop}>
                    <StatusBar style="light" />
                    <Pressable
                        aria-hidden
                        accessible={false}
                        style={StyleSheet.absoluteFill}
                        onPress={closeSearch}
                    />
                </Animated.View>
            )}
            <View
                style={[
                    styles.cards,
                    { marginTop: top, marginBottom: safeArea.bottom + MAP_MARGIN },
                ]}
            >
                <SearchField
                    query={query}
                    isOpen={isOpen}
                    onQueryChange={setQuery}
                    onOpen={() => setIsOpen(true)}
                    onClose={closeSearch}
                />
                {isOpen && hasQuery && <SearchResults query={query} onSelect={openPoint} />}
                {isOpen && !hasQuery && (
                    <Suggestions onSelect={openPoint} onOpenIdeas={openIdeas} />
                )}
            </View>
        </KeyboardAvoidingView>
    );
}
