import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PillGroup } from '../../components/Controls/PillGroup';
import { type Language, LANGUAGES } from '../../domain/language';
import { MAP_MODES } from '../../domain/map/mapMode';
import { ROUTE_GOALS } from '../../domain/routing/types';
import { SEARCH_MODES } from '../../domain/search/searchMode';
import type { Settings } from '../../storage/settingsEntry';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    selectGoal,
    selectLanguageSetting,
    selectMapMode,
    selectSearchMode,
    settingsChanged,
} from '../../store/settings/settingsSlice';
import { useStyles } from '../../theme/theme';
import { GoalSwitch } from './GoalSwitch';
import { MapModeTiles } from './MapModeTiles';
import { createStyles } from './styles';

/** Not translated, so that a reader finds their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', pl: 'Polski', sk: 'Slovenčina' };

interface SettingGroupProps extends PropsWithChildren {
    title: string;
    note?: string;
}

function SettingGroup({ title, note, children }: SettingGroupProps): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.group}>
            <View style={styles.groupHeader}>
                <AppText variant="label" color="textMuted" role="heading">
                    {title}
                </AppText>
                {note !== undefined && (
                    <AppText variant="caption" color="selectedText">
                        {note}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
}

export function MapModeChoice(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const activeMode = useAppSelector(selectMapMode);
    const title = t('sidePanel.mapModeTitle');
    const note = t(
        activeMode === 'terrain' ? 'sidePanel.worksOffline' : 'sidePanel.needsConnection',
    );
    return (
        <SettingGroup title={title} note={note}>
            <MapModeTiles
                label={title}
                options={MAP_MODES.map((value) => ({
                    value,
                    label: t(`sidePanel.mapMode.${value}`),
                }))}
                value={activeMode}
                onChange={(mapMode) => dispatch(settingsChanged({ mapMode }))}
            />
        </SettingGroup>
    );
}

export function SearchModeChoice(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const activeMode = useAppSelector(selectSearchMode);
    const title = t('sidePanel.searchModeTitle');
    return (
        <SettingGroup title={title}>
            <PillGroup
                label={title}
                options={SEARCH_MODES.map((value) => ({ value, label: t(`search.mode.${value}`) }))}
                value={activeMode}
                background="surface"
                onChange={(searchMode) => dispatch(settingsChanged({ searchMode }))}
            />
        </SettingGroup>
    );
}

export function GoalChoice(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const activeGoal = useAppSelector(selectGoal);
    const title = t('sidePanel.goalTitle');
    return (
        <SettingGroup title={title}>
            <GoalSwitch
                label={title}
                options={ROUTE_GOALS.map((value) => ({ value, label: t(`common.goal.${value}`) }))}
                value={activeGoal}
                onChange={(goal) => dispatch(settingsChanged({ goal }))}
            />
        </SettingGroup>
    );
}

export function LanguageChoice(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const languageSetting = useAppSelector(selectLanguageSetting);
    const title = t('sidePanel.languageTitle');
    return (
        <SettingGroup title={title}>
            <PillGroup<Settings['language']>
                label={title}
                options={[
                    { value: 'system', label: t('sidePanel.systemLanguage') },
                    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
                ]}
                value={languageSetting}
                background="surface"
                onChange={(language) => dispatch(settingsChanged({ language }))}
            />
        </SettingGroup>
    );
}
