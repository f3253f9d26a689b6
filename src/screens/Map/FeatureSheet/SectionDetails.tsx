import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/Controls/IconButton';
import { ElevationChart } from '../../../components/ElevationProfile/ElevationChart';
import { usePointName } from '../../../components/Point/usePointName';
import { DirectionChoice } from '../../../components/Section/DirectionChoice';
import { SectionActions } from '../../../components/Section/SectionActions';
import { SectionFacts } from '../../../components/Section/SectionFacts';
import { TimesNote } from '../../../components/Section/TimesNote';
import { formatTrailMarks } from '../../../components/Section/TrailMarks';
import { useSectionDirections } from '../../../components/Section/useSectionDirections';
import { useIsCompact } from '../../../components/useIsCompact';
import { getSection } from '../../../domain/network/lookup';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { closeTopSheet } from '../../../store/map/closeTopSheet';
import { selectionCleared } from '../../../store/map/mapSlice';
import { selectNetwork } from '../../../store/selectNetwork';
import { SheetHeader } from './SheetHeader';

const CHART_HEIGHT = 150;

interface SectionDetailsProps {
    sectionId: string;
    /** The end of the section from whose sheet it was opened. */
    fromPointId?: string;
}

export function SectionDetails({ sectionId, fromPointId }: SectionDetailsProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const getName = usePointName();
    const isCompact = useIsCompact();
    const section = getSection(useAppSelector(selectNetwork), sectionId);
    const directions = useSectionDirections(sectionId, fromPointId !== section.toPointId);

    return (
        <>
            <View>
                <SheetHeader
                    overline={formatTrailMarks(section, t)}
                    title={directions.title}
                    titleVariant={isCompact ? 'bodyStrong' : 'heading'}
                >
                    {fromPointId !== undefined && (
                        <IconButton
                            icon="arrow-left"
                            label={t('places.backToPoint', { name: getName(fromPointId) })}
                            background="surfaceMuted"
                            onPress={() => dispatch(closeTopSheet())}
                        />
                    )}
                </SheetHeader>
                <SectionFacts traversal={directions.selectedTraversal} />
            </View>
            <ElevationChart steps={directions.steps} height={CHART_HEIGHT} />
            <DirectionChoice directions={directions} />
            <SectionActions sectionId={sectionId} onClose={() => dispatch(selectionCleared())} />
            <TimesNote traversals={directions.traversals} />
        </>
    );
}
