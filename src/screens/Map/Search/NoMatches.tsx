import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Controls/Button';
import { RidgeIllustration } from '../../../components/Screen/RidgeIllustration';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsCompact } from '../../../components/useIsCompact';
import { searchPoints } from '../../../domain/search/searchPoints';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectNetwork } from '../../../store/selectNetwork';
import { selectSearchMode, settingsChanged } from '../../../store/settings/settingsSlice';
import { useStyles } from '../../../theme/theme';
import { ScrollCard } from './ScrollCard';
import { createStyles } from './styles';

const ILLUSTRATION_SIZE = 96;

/** Lower than `EmptyState`, so that its button stays above the keyboard on a small phone. */
export function NoMatches({ query }: { query: string }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const dispatch = useAppDispatch();
    const network = useAppSelector(selectNetwork);
    const searchMode = useAppSelector(selectSearchMode);
    const title = t('search.empty.title');
    useAnnouncement(title);
    const hasHiddenMatches = searchMode !== 'all' && searchPoints(network, query, 'all').length > 0;
    const hint = hasHiddenMatches
        ? t('search.empty.modeHint', { mode: t(`search.mode.${searchMode}`) })
        : t('search.empty.hint');

    return (
        <ScrollCard>
            <View style={styles.noMatches}>
                <View style={styles.noMatchesRow}>
                    {!isCompact && <RidgeIllustration icon="magnify" size={ILLUSTRATION_SIZE} />}
                    <View style={styles.noMatchesText}>
                        <AppText variant="heading" role="heading">
                            {title}
                        </AppText>
                        <AppText variant="bodySmall" color="textMuted">
                            {hint}
                        </AppText>
                    </View>
                </View>
                {hasHiddenMatches && (
                    <Button
                        label={t('search.empty.searchAll')}
                        onPress={() => dispatch(settingsChanged({ searchMode: 'all' }))}
                    />
                )}
            </View>
        </ScrollCard>
    );
}
