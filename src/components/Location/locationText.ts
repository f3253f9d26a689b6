import type { TFunction } from 'i18next';

import {
    formatDistance,
    formatDuration,
    formatShortDistance,
} from '../../domain/format/quantities';
import type { Displacement } from '../../domain/geo/compass';
import type { TextContext } from '../textContext';

/** Returns a phrase such as "120 m north-east". */
export function formatDisplacement(
    { distanceM, direction }: Displacement,
    { t, language }: TextContext,
): string {
    return t('location.displacement', {
        distance: formatShortDistance(distanceM, language),
        direction: t(`location.direction.${direction}`),
    });
}

export function formatAccuracy(accuracyM: number, { language }: TextContext): string {
    return accuracyM < 1000 ? `${Math.ceil(accuracyM)} m` : formatDistance(accuracyM, language);
}

export function formatFixAge(ageMin: number, t: TFunction): string {
    if (ageMin >= 60) {
        return t('location.age.hours', { duration: formatDuration(ageMin) });
    }
    return ageMin < 1 ? t('location.age.now') : t('location.age.minutes', { minutes: ageMin });
}
