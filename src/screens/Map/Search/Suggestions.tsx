import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/Controls/ListRow';
import { Touchable } from '../../../components/Controls/Touchable';
import { PointRow } from '../../../components/Point/PointRow';
import type { Point } from '../../../domain/network/types';
import { getSearchIndex } from '../../../domain/search/searchIndex';
import { suggestPoints } from '../../../domain/search/suggestPoints';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
    recentPointsCleared,
    selectRecentPointIds,
} from '../../../store/recentPoints/recentPointsSlice';
import { selectNetwork } from '../../../store/selectNetwork';
import { selectSearchMode } from '../../../store/settings/settingsSlice';
import { useStyles } from '../../../theme/theme';
import { ScrollCard } from './ScrollCard';
import { ModeFilters } from './searchModeControls';
import { createStyles } from './styles';

interface SuggestionsProps {
    onSelect(point: Point): void;
    onOpenIdeas(): void;
}

/** Shown while the query is blank. */
export function Suggestions({ onSelect, onOpenIdeas }: SuggestionsProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const network = useAppSelector(selectNetwork);
    const recentPointIds = useAppSelector(selectRecentPointIds);
    const searchMode = useAppSelector(selectSearchMode);
    const { recentPoints, notablePoints } = suggestPoints(network, recentPointIds, searchMode);

    // Builds the index while the keyboard slides in, so that the first keystroke does not wait.
    useEffect(() => {
        const timer = setTimeout(() => getSearchIndex(network), 0);
        return () => clearTimeout(timer);
    }, [network]);

    return (
        <ScrollCard>
            <ModeFilters />
            <PointGroup title={t('search.recent')} points={recentPoints} onSelect={onSelect}>
                <Touchable
                    aria-label={t('search.clearRecentLabel')}
                    style={styles.groupAction}
                    onPress={() => dispatch(recentPointsCleared())}
                >
                    <AppText variant="labelStrong" color="selectedText">
                        {t('search.clearRecent')}
                    </AppText>
                </Touchable>
            </PointGroup>
            <ListRow
                icon="compass-outline"
                label={t('ideas.title')}
                detail={t('search.ideasHint')}
                style={styles.ideasLink}
                onPress={onOpenIdeas}
            />
            <PointGroup title={t('search.notable')} points={notablePoints} onSelect={onSelect} />
        </ScrollCard>
    );
}

interface PointGroupProps extends PropsWithChildren {
    title: string;
    points: readonly Point[];
    onSelect(point: Point): void;
}

/** `children` are shown beside the title. */
function PointGroup({ title, points, onSelect, children }: PointGroupProps): ReactElement | null {
    const styles = useStyles(createStyles);
    if (points.length === 0) {
        return null;
    }
    return (
        <View>
            <View style={styles.groupHeader}>
                <AppText variant="label" color="textMuted" role="heading">
                    {title}
                </AppText>
                {children}
            </View>
            {points.map((point) => (
                <PointRow
                    key={point.id}
                    testID="search-suggestion"
                    point={point}
                    style={styles.row}
                    onPress={() => onSelect(point)}
                />
            ))}
        </View>
    );
}
