import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type RootStackParams, useAppNavigation } from '../navigation/types';
import { ListRow } from './ListRow';

/** Opens Feedback with a point or a section attached. */
export function ReportLink({
    attachment,
}: {
    attachment: RootStackParams['Feedback'];
}): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <ListRow
            icon="message-alert-outline"
            label={t('routeDetail.section.report')}
            onPress={() => navigation.navigate('Feedback', attachment)}
        />
    );
}
