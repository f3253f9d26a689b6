import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectPositionStatus } from '../../store/itinerary/hikerPosition';

/** Names the hiker's position in the listing and on the profile. */
export function usePositionLabel(): string {
    const { t } = useTranslation();
    return t(`routeDetail.position.${useAppSelector(selectPositionStatus)}`);
}
