import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../navigation/types';
import { selectIsHiking } from '../../store/hike/hikeSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { allowSection, avoidSection } from '../../store/planning/optionEditing';
import { selectIsPlanning, selectPlanOptions } from '../../store/planning/planningSlice';
import { ListRow } from '../Controls/ListRow';

interface SectionActionsProps {
    sectionId: string;
    /** Called before the plan changes, so that the caller can uncover the new route. */
    onClose(): void;
}

export function SectionActions({ sectionId, onClose }: SectionActionsProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const isPlanning = useAppSelector(selectIsPlanning);
    const isHiking = useAppSelector(selectIsHiking);
    const isAvoided = useAppSelector(selectPlanOptions).avoidedSectionIds?.includes(sectionId);

    function toggleAvoidance(): void {
        onClose();
        dispatch(isAvoided ? allowSection(sectionId) : avoidSection(sectionId));
    }

    return (
        <View>
            {isPlanning && !isHiking && (
                <ListRow
                    icon={isAvoided ? 'check-circle-outline' : 'cancel'}
                    label={t(isAvoided ? 'places.allowSection' : 'routeDetail.section.avoid')}
                    trailingIcon={null}
                    onPress={toggleAvoidance}
                />
            )}
            <ListRow
                icon="message-alert-outline"
                label={t('routeDetail.section.report')}
                onPress={() => navigation.navigate('Feedback', { sectionId })}
            />
        </View>
    );
}
