import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Pill } from '../../components/Controls/Pill';
import type { ChoiceProps } from '../../components/Controls/PillGroup';
import type { IconName } from '../../components/Icon';
import { useDifficultyLimitOptions } from '../../components/Route/useDifficultyLimitOptions';
import { DURATION_CLASSES, MAX_DURATION_HOURS } from '../../domain/ideas/classicFilter';
import type { Country } from '../../domain/network/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filterChanged, selectClassicFilter } from '../../store/ideas/ideasSlice';
import { useStyles } from '../../theme/theme';
import { ChoiceDialog } from './ChoiceDialog';
import { createStyles } from './styles';

const SIDES: Country[] = ['PL', 'SK'];

interface FilterPillProps<Value> extends ChoiceProps<Value | undefined> {
    icon: IconName;
    message?: string;
    /** Shown on the pill while it has a value. Defaults to the label of the chosen option. */
    valueLabel?: string;
}

function FilterPill<Value>({
    icon,
    valueLabel,
    ...choiceProps
}: FilterPillProps<Value>): ReactElement {
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const { label, options, value } = choiceProps;
    const isActive = value !== undefined;
    const activeLabel = valueLabel ?? options.find((option) => option.value === value)?.label ?? '';
    return (
        <>
            <Pill
                icon={icon}
                label={isActive ? activeLabel : label}
                aria-label={isActive ? `${label}: ${activeLabel}` : label}
                background="surface"
                isSelected={isActive}
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <ChoiceDialog {...choiceProps} onDismiss={() => setIsDialogOpen(false)} />
            )}
        </>
    );
}

export function FilterRow(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const filter = useAppSelector(selectClassicFilter);
    const limitOptions = useDifficultyLimitOptions();
    const anyOption = { value: undefined, label: t('ideas.filter.any') };
    const durationOptions = DURATION_CLASSES.map((value) => ({
        value,
        label: t(`ideas.filter.duration.${value}`, MAX_DURATION_HOURS),
    }));
    const sideOptions = SIDES.map((value) => ({ value, label: t(`common.side.${value}`) }));

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scrollRow}
            contentContainerStyle={styles.filters}
        >
            <Pill
                role="checkbox"
                icon="calendar-check-outline"
                label={t('ideas.filter.open')}
                background="surface"
                isSelected={filter.isOpenOnly}
                onPress={() => dispatch(filterChanged({ isOpenOnly: !filter.isOpenOnly }))}
            />
            <FilterPill
                icon="clock-outline"
                label={t('common.figure.time')}
                options={[anyOption, ...durationOptions]}
                value={filter.duration}
                onChange={(duration) => dispatch(filterChanged({ duration }))}
            />
            <FilterPill
                icon="stairs"
                label={t('common.figure.difficulty')}
                message={t('ideas.limitHint')}
                valueLabel={t('planning.activeOption.maxDifficulty', {
                    level: filter.maxDifficulty,
                })}
                options={limitOptions}
                value={filter.maxDifficulty}
                onChange={(maxDifficulty) => dispatch(filterChanged({ maxDifficulty }))}
            />
            <FilterPill
                icon="flag-outline"
                label={t('ideas.filter.side')}
                options={[anyOption, ...sideOptions]}
                value={filter.side}
                onChange={(side) => dispatch(filterChanged({ side }))}
            />
        </ScrollView>
    );
}
