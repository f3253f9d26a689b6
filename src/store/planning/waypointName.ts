import type { Language } from '../../domain/language';
import { findPoint } from '../../domain/network/lookup';
import { getPointName } from '../../domain/network/pointName';
import type { TrailNetwork } from '../../domain/network/types';
import { i18n } from '../../i18n/i18n';

/** A stored plan can hold a `pointId` that a later data version has removed. */
export function getWaypointName(
    network: TrailNetwork,
    pointId: string,
    language: Language,
): string {
    const point = findPoint(network, pointId);
    return point ? getPointName(point, language) : i18n.t('planning.unknownPoint');
}
