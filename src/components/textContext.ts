import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/language';
import type { TrailNetwork } from '../domain/network/types';
import { mergeAdjacentSections, type SectionRange } from '../domain/plan/sectionRanges';
import { useAppSelector } from '../store/hooks';
import { getWaypointName } from '../store/planning/waypointName';
import { selectNetwork } from '../store/selectNetwork';
import { selectLanguage } from '../store/settings/language';

const MAX_LINE_COUNT = 4;

export interface TextContext {
    t: TFunction;
    language: Language;
    network: TrailNetwork;
}

export function useTextContext(): TextContext {
    const { t } = useTranslation();
    return { t, language: useAppSelector(selectLanguage), network: useAppSelector(selectNetwork) };
}

export function formatRangeName(
    { fromPointId, toPointId }: SectionRange,
    { language, network }: TextContext,
): string {
    return [fromPointId, toPointId].map((id) => getWaypointName(network, id, language)).join(' – ');
}

/** Returns a bulleted line for each run of adjacent `sections`, such as "• Zawrat – Świnica". */
export function formatSectionList(sections: readonly SectionRange[], context: TextContext): string {
    const names = mergeAdjacentSections(sections).map((range) => formatRangeName(range, context));
    if (names.length > MAX_LINE_COUNT) {
        const omittedNames = names.splice(MAX_LINE_COUNT - 1);
        names.push(context.t('planning.notice.moreSections', { number: omittedNames.length }));
    }
    return names.map((name) => `•\u00a0${name}`).join('\n');
}
