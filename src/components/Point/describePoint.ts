import { formatShortDistance } from '../../domain/format/quantities';
import { computeDisplacement } from '../../domain/geo/compass';
import type { Language } from '../../domain/language';
import { findNearestLandmark } from '../../domain/network/nearestPoint';
import { getPointName } from '../../domain/network/pointName';
import { getPointSide } from '../../domain/network/pointSide';
import type { Point, TrailNetwork } from '../../domain/network/types';
import { i18n } from '../../i18n/i18n';

/** The landmark is always a peak, so Polish and Slovak decline that noun and not the name. */
function composeDescription(network: TrailNetwork, point: Point, language: Language): string {
    const t = i18n.getFixedT(language);
    const type = t(`common.pointType.${point.type}`);
    const side = t(`places.description.side.${getPointSide(point)}`);
    const landmark = findNearestLandmark(network, point);
    if (!landmark) {
        return t('places.description.sentence', { type, side });
    }
    const { distanceM, direction } = computeDisplacement(landmark.point, point);
    return t('places.description.sentenceWithLandmark', {
        type,
        side,
        distance: formatShortDistance(distanceM, language),
        direction: t(`location.direction.${direction}`),
        landmark: getPointName(landmark.point, language),
    });
}

/** Returns the point's description in `language`, or else a sentence composed from the data. */
export function describePoint(network: TrailNetwork, point: Point, language: Language): string {
    const descriptions = {
        en: point.description,
        pl: point.descriptionPl,
        sk: point.descriptionSk,
    };
    return descriptions[language] ?? composeDescription(network, point, language);
}
