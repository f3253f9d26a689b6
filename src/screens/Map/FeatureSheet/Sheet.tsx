import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
    type PropsWithChildren,
    type ReactElement,
    useEffect,
    useLayoutEffect,
    useMemo,
    useRef,
    useState,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { SEARCH_FIELD_HEIGHT } from '../Search/styles';
import { SheetBackground, SheetHandle } from './sheetParts';
import { computeSnapHeights } from './snapHeights';
import { createStyles, HANDLE_HEIGHT } from './styles';

/** The identity of each callback must be stable. Each is called with 0 on unmount. */
export interface SheetLayoutCallbacks {
    /** Called with the resting height. */
    onHeightChange(height: number): void;
    /** Called with the height by which the current snap point exceeds the resting height. */
    onExpansionChange(expansionHeight: number): void;
}

interface SheetProps extends PropsWithChildren, SheetLayoutCallbacks {
    /** A change remounts `children` and returns the sheet to its resting height. */
    contentKey: string;
    /** Called when the user drags the sheet off the screen. */
    onClose(): void;
}

/** Open while mounted. It expands up to the search field, and the map above it stays usable. */
export function Sheet({
    contentKey,
    onHeightChange,
    onExpansionChange,
    onClose,
    children,
}: SheetProps): ReactElement {
    const styles = useStyles(createStyles);
    const safeArea = useSafeAreaInsets();
    // Unlike the window dimensions, the frame includes the system bars on every Android version.
    const windowHeight = useSafeAreaFrame().height;
    const sheetRef = useRef<BottomSheet>(null);
    const [naturalHeight, setNaturalHeight] = useState(Infinity);
    const [isExpanded, setIsExpanded] = useState(false);

    const topInset = safeArea.top + SEARCH_FIELD_HEIGHT + 2 * spacing.sm;
    const snapHeights = useMemo(
        () => computeSnapHeights({ naturalHeight, windowHeight, topInset }),
        [naturalHeight, windowHeight, topInset],
    );
    const [restingHeight, expandedHeight] = snapHeights;
    const expansionHeight = isExpanded ? expandedHeight - restingHeight : 0;

    useLayoutEffect(() => {
        onHeightChange(restingHeight);
        return () => onHeightChange(0);
    }, [restingHeight, onHeightChange]);

    useEffect(() => {
        onExpansionChange(expansionHeight);
        return () => onExpansionChange(0);
    }, [expansionHeight, onExpansionChange]);

    useEffect(() => {
        sheetRef.current?.snapToIndex(0);
    }, [contentKey]);

    return (
        <Animated.View
            exiting={SlideOutDown}
            pointerEvents="box-none"
            style={StyleSheet.absoluteFill}
            onAccessibilityEscape={onClose}
        >
            <BottomSheet
                ref={sheetRef}
                snapPoints={snapHeights}
                topInset={topInset}
                enableDynamicSizing={false}
                enablePanDownToClose
                // By default the content is one accessibility element, which hides its controls on iOS.
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
                onChange={(snapIndex) => setIsExpanded(snapIndex > 0)}
                onClose={onClose}
            >
                <BottomSheetScrollView
                    key={contentKey}
                    testID="feature-sheet"
                    contentContainerStyle={[
                        styles.content,
                        { paddingBottom: safeArea.bottom + spacing.lg },
                    ]}
                    onContentSizeChange={(_width, height) =>
                        setNaturalHeight(height + HANDLE_HEIGHT)
                    }
                >
                    {children}
                </BottomSheetScrollView>
            </BottomSheet>
        </Animated.View>
    );
}
