import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Controls/Pill';
import { Touchable } from '../../../components/Controls/Touchable';
import { Icon, type IconName } from '../../../components/Icon';
import { POINT_TYPE_ICONS } from '../../../components/Point/PointTypeIcon';
import { useIsCompact } from '../../../components/useIsCompact';
import { SEARCH_MODES, type SearchMode } from '../../../domain/search/searchMode';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSearchMode, settingsChanged } from '../../../store/settings/settingsSlice';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

const FILTER_MODES = SEARCH_MODES.filter((searchMode) => searchMode !== 'all');

const FILTER_ICONS: Record<Exclude<SearchMode, 'all'>, IconName> = {
    peaks: POINT_TYPE_ICONS.peak,
    passes: POINT_TYPE_ICONS.pass,
    lakesAndSights: POINT_TYPE_ICONS.lake,
    junctions: POINT_TYPE_ICONS.junction,
};

/** Shows a search mode other than `all` inside the field. A press resets it. */
export function ActiveModeChip(): ReactElement | null {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const isCompact = useIsCompact();
    const searchMode = useAppSelector(selectSearchMode);
    if (searchMode === 'all') {
        return null;
    }
    const label = t(`search.mode.${searchMode}`);
    return (
        <Touchable
            aria-label={t('search.clearMode', { mode: label })}
            style={styles.modeButton}
            onPress={() => dispatch(settingsChanged({ searchMode: 'all' }))}
        >
            <View style={styles.modeChip}>
                {isCompact ? (
                    <Icon name={FILTER_ICONS[searchMode]} size={20} color="selectedText" />
                ) : (
                    <AppText variant="labelStrong" color="selectedText">
                        {label}
                    </AppText>
                )}
                <Icon name="close" size={16} color="selectedText" />
            </View>
        </Touchable>
    );
}

/** Offers the other search modes while the mode is `all`. */
export function ModeFilters(): ReactElement | null {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const activeMode = useAppSelector(selectSearchMode);
    if (activeMode !== 'all') {
        return null;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.modeFilters}
        >
            {FILTER_MODES.map((searchMode) => {
                const label = t(`search.mode.${searchMode}`);
                return (
                    <Pill
                        key={searchMode}
                        icon={FILTER_ICONS[searchMode]}
                        label={label}
                        aria-label={t('search.applyMode', { mode: label })}
                        onPress={() => dispatch(settingsChanged({ searchMode }))}
                    />
                );
            })}
        </ScrollView>
    );
}
