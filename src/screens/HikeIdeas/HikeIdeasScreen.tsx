import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { FIXED_SCROLL_OFFSET } from '../../components/Screen/fixedScrollOffset';
import { Screen, useContentPadding } from '../../components/Screen/Screen';
import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { useAppNavigation } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openIdea } from '../../store/ideas/openIdea';
import { selectPacePercent } from '../../store/settings/settingsSlice';
import { ClosedHikeDialog } from './ClosedHikeDialog';
import { DateButton } from './DateButton';
import { EmptyIdeaList } from './EmptyIdeaList';
import { IdeaCard } from './IdeaCard';
import { IdeasHeader } from './IdeasHeader';
import { useIdeas } from './useIdeas';

export function HikeIdeasScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const contentPadding = useContentPadding();
    const pacePercent = useAppSelector(selectPacePercent);
    const { ideas, isPending } = useIdeas();
    const [closedIdea, setClosedIdea] = useState<HikeIdea | null>(null);

    const planIdea = useCallback(
        (idea: HikeIdea) => {
            setClosedIdea(null);
            dispatch(openIdea(idea));
            navigation.popTo('Home');
        },
        [dispatch, navigation],
    );
    const renderItem = useCallback<ListRenderItem<HikeIdea>>(
        ({ item }) => (
            <IdeaCard
                idea={item}
                onPress={item.closedSections.length > 0 ? setClosedIdea : planIdea}
            />
        ),
        [planIdea],
    );
    const footnote = t('ideas.footnote', { percent: pacePercent });

    return (
        <Screen barContent={<DateButton />}>
            <FlashList
                data={ideas}
                keyExtractor={(idea) => idea.route.pointIds.join()}
                renderItem={renderItem}
                maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
                contentContainerStyle={contentPadding}
                ListHeaderComponent={<IdeasHeader ideaCount={ideas.length} />}
                ListEmptyComponent={<EmptyIdeaList isPending={isPending} />}
                ListFooterComponent={
                    ideas.length > 0 ? (
                        <Footnote icon="information-outline" text={footnote} />
                    ) : null
                }
            />
            {closedIdea && (
                <ClosedHikeDialog
                    idea={closedIdea}
                    onConfirm={() => planIdea(closedIdea)}
                    onDismiss={() => setClosedIdea(null)}
                />
            )}
        </Screen>
    );
}
