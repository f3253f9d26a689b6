import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { PointRow } from '../../../components/Point/PointRow';
import { FIXED_SCROLL_OFFSET } from '../../../components/Screen/fixedScrollOffset';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { Point } from '../../../domain/network/types';
import { searchPoints, type SearchResult } from '../../../domain/search/searchPoints';
import { useAppSelector } from '../../../store/hooks';
import { selectNetwork } from '../../../store/selectNetwork';
import { selectSearchMode } from '../../../store/settings/settingsSlice';
import { useStyles } from '../../../theme/theme';
import { NoMatches } from './NoMatches';
import { ModeFilters } from './searchModeControls';
import { createStyles } from './styles';

/** One row. FlashList needs a viewport before it can measure its content. */
const MIN_LIST_HEIGHT = 74;

interface SearchResultsProps {
    query: string;
    onSelect(point: Point): void;
}

export function SearchResults({ query, onSelect }: SearchResultsProps): ReactElement {
    const network = useAppSelector(selectNetwork);
    const searchMode = useAppSelector(selectSearchMode);
    const results = useMemo(
        () => searchPoints(network, query, searchMode),
        [network, query, searchMode],
    );
    return results.length > 0 ? (
        <ResultList query={query} results={results} onSelect={onSelect} />
    ) : (
        <NoMatches query={query} />
    );
}

interface ResultListProps extends SearchResultsProps {
    results: readonly SearchResult[];
}

function ResultList({ query, results, onSelect }: ResultListProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const listRef = useRef<FlashListRef<SearchResult>>(null);
    const [contentHeight, setContentHeight] = useState(0);
    useAnnouncement(t('search.resultCount', { count: results.length }));

    useEffect(() => {
        listRef.current?.scrollToTop({ animated: false });
    }, [results]);

    return (
        <View style={[styles.listCard, { height: Math.max(contentHeight, MIN_LIST_HEIGHT) }]}>
            <FlashList
                ref={listRef}
                data={results}
                keyExtractor={({ point }) => point.id}
                renderItem={({ item: { point, matchedName } }) => (
                    <PointRow
                        testID="search-result"
                        point={point}
                        matchedName={matchedName}
                        query={query}
                        style={styles.row}
                        onPress={() => onSelect(point)}
                    />
                )}
                ListHeaderComponent={ModeFilters}
                maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.listContent}
                onScrollBeginDrag={() => Keyboard.dismiss()}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
            />
        </View>
    );
}
