import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Controls/Touchable';
import { LocationButton } from '../../../components/Location/LocationButton';
import { LocationNotice } from '../../../components/Location/LocationNotice';
import { useAppNavigation } from '../../../navigation/types';
import { selectIsHiking } from '../../../store/hike/hikeSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
    locationNoticeDismissed,
    selectIsLocationNoticeEnabled,
} from '../../../store/location/locationSlice';
import { FromPositionButton } from '../Hike/FromPosition/FromPositionButton';
import { styles } from './styles';

function EmergencyButton(): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <Touchable
            aria-label={t('emergency.button')}
            style={styles.emergencyButton}
            onPress={() => navigation.navigate('Emergency')}
        >
            <AppText variant="bodyStrong" allowFontScaling={false} style={styles.emergencyLabel}>
                SOS
            </AppText>
        </Touchable>
    );
}

/** The buttons in the bottom corners of the map. In a hike, its card shows the notice. */
export function LocationControls(): ReactElement {
    const dispatch = useAppDispatch();
    const isHiking = useAppSelector(selectIsHiking);
    const isNoticeEnabled = useAppSelector(selectIsLocationNoticeEnabled);
    return (
        <View style={styles.controls}>
            <View style={styles.leftColumn}>
                <FromPositionButton style={styles.button} />
                {isNoticeEnabled && !isHiking && (
                    <LocationNotice
                        style={styles.notice}
                        onDismiss={() => dispatch(locationNoticeDismissed())}
                    />
                )}
            </View>
            <View style={styles.rightColumn}>
                <EmergencyButton />
                <LocationButton style={styles.button} />
            </View>
        </View>
    );
}
