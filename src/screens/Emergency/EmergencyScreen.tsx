import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { useActiveLocation } from '../../components/Location/useActiveLocation';
import { ScrollScreen } from '../../components/Screen/Screen';
import { GENERAL_EMERGENCY_NUMBER } from '../../domain/emergency/rescueNumbers';
import type { Country } from '../../domain/network/types';
import {
    selectPositionReport,
    selectRescueCountry,
} from '../../store/emergency/emergencySelectors';
import { useAppSelector } from '../../store/hooks';
import { selectLocationFix } from '../../store/location/locationSlice';
import { CallButton } from './CallButton';
import { LinksCard } from './LinksCard';
import { NoPositionCard } from './NoPositionCard';
import { PositionCard } from './PositionCard';
import { RescueCard } from './RescueCard';

const COUNTRY_ORDERS: Record<Country, readonly Country[]> = { PL: ['PL', 'SK'], SK: ['SK', 'PL'] };

function Position(): ReactElement {
    const fix = useAppSelector(selectLocationFix);
    const report = useAppSelector(selectPositionReport);
    return fix && report ? <PositionCard fix={fix} report={report} /> : <NoPositionCard />;
}

export function EmergencyScreen(): ReactElement {
    const { t } = useTranslation();
    const countries = COUNTRY_ORDERS[useAppSelector(selectRescueCountry)];
    useActiveLocation();
    return (
        <ScrollScreen
            overline={t('emergency.overline')}
            title={t('emergency.title')}
            barContent={<CallButton phoneNumber={GENERAL_EMERGENCY_NUMBER} variant="danger" />}
        >
            <Position />
            {countries.map((country, index) => (
                <RescueCard key={country} country={country} isPrimary={index === 0} />
            ))}
            <LinksCard countries={countries} />
            <Footnote icon="shield-lock-outline" text={t('emergency.privacy')} />
        </ScrollScreen>
    );
}
