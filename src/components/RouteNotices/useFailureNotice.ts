import { getSection } from '../../domain/network/lookup';
import type { RoutingOptions } from '../../domain/routing/types';
import { useAppSelector } from '../../store/hooks';
import {
    selectRelaxedOptions,
    selectRouteFailure,
    selectRoutingOptions,
} from '../../store/planning/routeSelectors';
import {
    formatRangeName,
    formatSectionList,
    type TextContext,
    useTextContext,
} from '../textContext';
import type { NoticeContent } from './noticeContent';

interface BlockingOption {
    reason: string;
    actionLabel: string;
}

function listBlockingOptions(
    options: RoutingOptions,
    relaxedOptions: RoutingOptions,
    context: TextContext,
): BlockingOption[] {
    const { t, network } = context;
    const blockingOptions: BlockingOption[] = [];
    const required = relaxedOptions.maxDifficulty;
    if (required !== options.maxDifficulty) {
        blockingOptions.push({
            reason: t('planning.blocked.maxDifficulty', { required, limit: options.maxDifficulty }),
            actionLabel: t('planning.blocked.raiseLimit', { level: required }),
        });
    }
    const requiredSections = (options.avoidedSectionIds ?? [])
        .filter((sectionId) => !relaxedOptions.avoidedSectionIds?.includes(sectionId))
        .map((sectionId) => getSection(network, sectionId));
    if (requiredSections.length > 0) {
        const sections = formatSectionList(requiredSections, context);
        blockingOptions.push({
            reason: t('planning.blocked.avoidedSections', { sections }),
            actionLabel: t('planning.blocked.allowSections'),
        });
    }
    return blockingOptions;
}

/** Explains why the plan has no route, with the smallest change of options that gives one. */
export function useFailureNotice(): NoticeContent | null {
    const context = useTextContext();
    const failure = useAppSelector(selectRouteFailure);
    const options = useAppSelector(selectRoutingOptions);
    const relaxedOptions = useAppSelector(selectRelaxedOptions);
    if (!failure) {
        return null;
    }
    const { t } = context;
    const leg = formatRangeName(failure, context);
    if (!relaxedOptions) {
        return {
            icon: 'map-marker-off-outline',
            tone: 'warning',
            title: t('planning.error.noTrail'),
            message: t('planning.blocked.noTrail', { leg }),
        };
    }
    const blockingOptions = listBlockingOptions(options, relaxedOptions, context);
    const reasons = blockingOptions.map((option) => option.reason);
    const { maxDifficulty, avoidedSectionIds } = relaxedOptions;
    return {
        icon: 'alert-circle-outline',
        tone: 'warning',
        title: t('planning.blocked.title'),
        message: [t('planning.blocked.leg', { leg }), ...reasons].join('\n'),
        action: {
            label:
                reasons.length > 1
                    ? t('planning.blocked.liftBoth')
                    : blockingOptions[0].actionLabel,
            options: { maxDifficulty, avoidedSectionIds: avoidedSectionIds?.slice() },
        },
    };
}
