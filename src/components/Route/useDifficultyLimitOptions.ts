import { useTranslation } from 'react-i18next';

import { DIFFICULTIES, type Difficulty } from '../../domain/network/types';
import type { ChoiceProps } from '../Controls/PillGroup';

/** The highest difficulty excludes nothing, so it is shown as "No limit". */
export const DIFFICULTY_LIMITS = DIFFICULTIES.slice(0, -1);

export function useDifficultyLimitOptions(): ChoiceProps<Difficulty | undefined>['options'] {
    const { t } = useTranslation();
    return [
        { value: undefined, label: t('tripOptions.difficulty.noLimit') },
        ...DIFFICULTY_LIMITS.map((level) => ({
            value: level,
            label: `${level} · ${t(`common.difficulty.level${level}`)}`,
        })),
    ];
}
