import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/Controls/IconButton';
import { formatTrailMarks, TrailMarks } from '../../components/Section/TrailMarks';
import { formatRangeName, useTextContext } from '../../components/textContext';
import { findSection } from '../../domain/network/lookup';
import { getSectionColors } from '../../domain/network/traversal';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { allowSection } from '../../store/planning/optionEditing';
import { selectPlanOptions } from '../../store/planning/planningSlice';
import { useStyles } from '../../theme/theme';
import { FailureNotice } from './FailureNotice';
import { createStyles } from './styles';

export function AvoidedSectionsCard(): ReactElement {
    const { t } = useTranslation();
    const { avoidedSectionIds = [] } = useAppSelector(selectPlanOptions);
    return (
        <Card title={t('tripOptions.avoided.title')}>
            {avoidedSectionIds.map((sectionId) => (
                <AvoidedSectionRow key={sectionId} sectionId={sectionId} />
            ))}
            <AppText variant="caption" color="textMuted">
                {t('tripOptions.avoided.hint')}
            </AppText>
            <FailureNotice cause="avoidedSections" />
        </Card>
    );
}

function AvoidedSectionRow({ sectionId }: { sectionId: string }): ReactElement {
    const context = useTextContext();
    const { t, network } = context;
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const section = findSection(network, sectionId);
    const name = section ? formatRangeName(section, context) : t('tripOptions.avoided.unknown');
    return (
        <View style={styles.row}>
            {section && <TrailMarks markColors={getSectionColors(section)} direction="column" />}
            <View style={styles.fill}>
                <AppText variant="label">{name}</AppText>
                {section && (
                    <AppText variant="caption" color="textMuted">
                        {formatTrailMarks(section, t)}
                    </AppText>
                )}
            </View>
            <IconButton
                icon="close"
                label={t('tripOptions.avoided.allow', { name })}
                background="surfaceMuted"
                onPress={() => dispatch(allowSection(sectionId))}
            />
        </View>
    );
}
