import { formatRangeName, useTextContext } from '../../components/textContext';
import type { FeedbackAttachment } from '../../domain/feedback/feedbackItem';
import { findPoint, findSection } from '../../domain/network/lookup';
import { getPointName } from '../../domain/network/pointName';
import type { Point, Section } from '../../domain/network/types';

export type AttachedFeature = { name: string } & ({ point: Point } | { section: Section });

/** Returns null without an attachment, or when newer trail data no longer has the feature. */
export function useAttachedFeature({
    pointId,
    sectionId,
}: FeedbackAttachment): AttachedFeature | null {
    const context = useTextContext();
    const section = sectionId && findSection(context.network, sectionId);
    if (section) {
        return { name: formatRangeName(section, context), section };
    }
    const point = pointId && findPoint(context.network, pointId);
    return point ? { name: getPointName(point, context.language), point } : null;
}
