import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Controls/Touchable';
import { Icon } from '../../../components/Icon';
import { useAppNavigation } from '../../../navigation/types';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

/** Opens Feedback with the point attached. */
export function ReportButton({ pointId }: { pointId: string }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const navigation = useAppNavigation();
    const label = t('routeDetail.section.report');
    return (
        <Touchable
            aria-label={label}
            style={styles.reportButton}
            onPress={() => navigation.navigate('Feedback', { pointId })}
        >
            <Icon name="message-alert-outline" size={18} color="selectedText" />
            <AppText variant="labelStrong" color="selectedText" style={styles.reportLabel}>
                {label}
            </AppText>
        </Touchable>
    );
}
