import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GENERAL_EMERGENCY_NUMBER, RESCUE_NUMBERS } from '../../domain/emergency/rescueNumbers';
import { useStyles } from '../../theme/theme';
import { CallButton } from '../Emergency/CallButton';
import { createStyles } from './styles';

const COUNTRIES = ['PL', 'SK'] as const;

/** Reads nothing from the store, whose state can be the cause of the crash. */
export function RescueNumbersCard(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    return (
        <Card title={t('emergency.title')}>
            <CallButton phoneNumber={GENERAL_EMERGENCY_NUMBER} variant="tonal" />
            {COUNTRIES.map((country) => (
                <View key={country} style={styles.service}>
                    <AppText variant="label" color="textMuted">
                        {t(`emergency.service.${country}.name`)}
                    </AppText>
                    <CallButton phoneNumber={RESCUE_NUMBERS[country][0]} variant="tonal" />
                </View>
            ))}
        </Card>
    );
}
