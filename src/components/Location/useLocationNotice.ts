import type { LocationStatus } from '../../domain/location/locationStatus';
import { useServices } from '../../providers/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectFixAgeMin, selectLocationStatus } from '../../store/location/locationSelectors';
import { selectLocationFix } from '../../store/location/locationSlice';
import type { RootState } from '../../store/types';
import type { IconName } from '../Icon';
import type { NoticeProps } from '../Notice';
import { useTextContext } from '../textContext';
import type { Tone } from '../tone';
import { formatAccuracy, formatFixAge } from './locationText';

type LocationProblem = Exclude<LocationStatus, 'current'>;

interface LocationNoticeContent extends NoticeProps {
    status: LocationProblem;
    title: string;
    tone: Tone;
}

const APPEARANCES: Record<LocationProblem, { icon: IconName; tone: Tone }> = {
    undetermined: { icon: 'map-marker-question-outline', tone: 'neutral' },
    denied: { icon: 'map-marker-off-outline', tone: 'warning' },
    servicesOff: { icon: 'map-marker-off-outline', tone: 'warning' },
    approximate: { icon: 'map-marker-radius-outline', tone: 'warning' },
    waiting: { icon: 'satellite-variant', tone: 'neutral' },
    stale: { icon: 'clock-alert-outline', tone: 'warning' },
    outsideTatras: { icon: 'image-filter-hdr', tone: 'neutral' },
    inaccurate: { icon: 'map-marker-radius-outline', tone: 'warning' },
};

/** Constant for any other status, so that a good fix causes no render. */
function selectPoorAccuracyM(state: RootState): number {
    const fix = selectLocationFix(state);
    return fix && selectLocationStatus(state) === 'inaccurate' ? fix.accuracyM : 0;
}

/** Explains why there is no current fix. Returns null when there is one. */
export function useLocationNotice(): LocationNoticeContent | null {
    const context = useTextContext();
    const { t } = context;
    const { location, system } = useServices();
    const status = useAppSelector(selectLocationStatus);
    const age = formatFixAge(useAppSelector(selectFixAgeMin), t);
    const accuracy = formatAccuracy(useAppSelector(selectPoorAccuracyM), context);
    if (status === 'current') {
        return null;
    }
    const settingsLinks: Partial<Record<LocationProblem, () => void>> = {
        denied: () => void system.openAppSettings(),
        approximate: () => void system.openAppSettings(),
        servicesOff: () => void location.openServiceSettings(),
    };
    const onPress = settingsLinks[status];
    return {
        ...APPEARANCES[status],
        status,
        title: t(`location.status.${status}.title`, { age, accuracy }),
        message: t(`location.status.${status}.message`),
        action: onPress && { label: t('location.openSettings'), onPress },
    };
}
