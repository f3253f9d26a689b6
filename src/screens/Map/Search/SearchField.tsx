import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';

import { IconButton } from '../../../components/Controls/IconButton';
import { Icon } from '../../../components/Icon';
import { useIsCompact } from '../../../components/useIsCompact';
import { useAppSelector } from '../../../store/hooks';
import { selectSearchMode } from '../../../store/settings/settingsSlice';
import { useColors, useStyles } from '../../../theme/theme';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import { ActiveModeChip } from './searchModeControls';
import { SignpostButton } from './SignpostButton';
import { createStyles } from './styles';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
    query: string;
    isOpen: boolean;
    onQueryChange(query: string): void;
    onOpen(): void;
    onClose(): void;
}

export function SearchField({
    query,
    isOpen,
    onQueryChange,
    onOpen,
    onClose,
}: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const styles = useStyles(createStyles);
    const hasModeChip = useAppSelector(selectSearchMode) !== 'all';
    const isInputNarrow = useIsCompact() || hasModeChip;
    const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

    function focusInput(): void {
        inputRef.current?.focus();
    }

    function clearQuery(): void {
        onQueryChange('');
        focusInput();
    }

    return (
        <View style={styles.field}>
            {isOpen ? (
                <IconButton icon="arrow-left" label={t('search.close')} onPress={onClose} />
            ) : (
                <Pressable aria-hidden tabIndex={-1} style={styles.fieldIcon} onPress={focusInput}>
                    <Icon name="magnify" color="textMuted" />
                </Pressable>
            )}
            <ActiveModeChip />
            <TextInput
                ref={inputRef}
                role="searchbox"
                aria-label={t('search.field')}
                value={query}
                placeholder={t(isInputNarrow ? 'common.action.search' : 'search.placeholder')}
                placeholderTextColor={colors.textMuted}
                cursorColor={colors.selected}
                maxLength={MAX_QUERY_LENGTH}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="search"
                style={styles.input}
                onFocus={onOpen}
                onChangeText={onQueryChange}
            />
            {query !== '' && (
                <IconButton
                    icon="close-circle"
                    label={t('search.clearQuery')}
                    color="textMuted"
                    onPress={clearQuery}
                />
            )}
            {!isOpen && <SignpostButton />}
        </View>
    );
}
