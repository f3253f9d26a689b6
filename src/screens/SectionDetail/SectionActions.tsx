import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { avoidSection } from '../../store/planning/optionEditing';
import { selectIsPlanning, selectPlanOptions } from '../../store/planning/planningSlice';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

export function SectionActions({ sectionId }: { sectionId: string }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const canAvoid = useAppSelector(
        (state) =>
            selectIsPlanning(state) &&
            !selectPlanOptions(state).avoidedSectionIds?.includes(sectionId),
    );
    return (
        <Card style={styles.actions}>
            {canAvoid && (
                <ListRow
                    icon="cancel"
                    label={t('routeDetail.section.avoid')}
                    trailingIcon={null}
                    onPress={() => {
                        navigation.goBack();
                        dispatch(avoidSection(sectionId));
                    }}
                />
            )}
            <ListRow
                icon="message-alert-outline"
                label={t('routeDetail.section.report')}
                onPress={() => navigation.navigate('Feedback', { sectionId })}
            />
        </Card>
    );
}
