import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { searchPoints } from '../../../domain/search/searchPoints';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectNetwork } from '../../../store/selectNetwork';
import { selectSearchMode, settingsChanged } from '../../../store/settings/settingsSlice';
import { ScrollCard } from './ScrollCard';

export function NoMatches({ query }: { query: string }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const network = useAppSelector(selectNetwork);
    const searchMode = useAppSelector(selectSearchMode);
    const title = t('search.empty.title');
    useAnnouncement(title);
    const hasHiddenMatches = searchMode !== 'all' && searchPoints(network, query, 'all').length > 0;

    return (
        <ScrollCard>
            {hasHiddenMatches ? (
                <EmptyState
                    isSmall
                    icon="filter-outline"
                    title={title}
                    message={t('search.empty.modeHint', { mode: t(`search.mode.${searchMode}`) })}
                    action={{
                        label: t('search.empty.searchAll'),
                        onPress: () => dispatch(settingsChanged({ searchMode: 'all' })),
                    }}
                />
            ) : (
                <EmptyState isSmall icon="magnify" title={title} message={t('search.empty.hint')} />
            )}
        </ScrollCard>
    );
}
