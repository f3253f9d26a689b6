import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { RESCUE_NUMBERS } from '../../domain/emergency/rescueNumbers';
import type { Country } from '../../domain/network/types';
import { selectPositionReport } from '../../store/emergency/emergencySelectors';
import { useAppSelector } from '../../store/hooks';
import { CallButton } from './CallButton';
import { styles } from './styles';

interface RescueCardProps {
    country: Country;
    isPrimary: boolean;
}

export function RescueCard({ country, isPrimary }: RescueCardProps): ReactElement {
    const { t } = useTranslation();
    const isCurrentSide = useAppSelector(
        (state) => selectPositionReport(state)?.country === country,
    );
    return (
        <Card>
            <View style={styles.heading}>
                <AppText variant="heading" role="heading">
                    {t(`emergency.service.${country}.name`)}
                </AppText>
                {isCurrentSide && (
                    <Tag icon="map-marker" tone="success" label={t('emergency.likelySide')} />
                )}
            </View>
            <View style={styles.buttons}>
                {RESCUE_NUMBERS[country].map((phoneNumber, index) => (
                    <CallButton
                        key={phoneNumber}
                        phoneNumber={phoneNumber}
                        variant={isPrimary && index === 0 ? 'danger' : 'tonal'}
                        style={styles.callButton}
                    />
                ))}
            </View>
            <AppText variant="bodySmall" color="textMuted">
                {t(`emergency.service.${country}.note`)}
            </AppText>
        </Card>
    );
}
