import { getPoint } from '../../domain/network/lookup';
import { getPointName } from '../../domain/network/pointName';
import { useAppSelector } from '../../store/hooks';
import { selectNetwork } from '../../store/selectNetwork';
import { selectLanguage } from '../../store/settings/language';

/** Returns a lookup of names in the interface language. It throws for an unknown `pointId`. */
export function usePointName(): (pointId: string) => string {
    const network = useAppSelector(selectNetwork);
    const language = useAppSelector(selectLanguage);
    return (pointId) => getPointName(getPoint(network, pointId), language);
}
