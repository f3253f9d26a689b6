import { memo, type ReactElement, useCallback } from 'react';

import { useScreenBackHandler } from '../../../providers/useBackHandler';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { closeTopSheet } from '../../../store/map/closeTopSheet';
import { selectionCleared, selectSelectedFeature } from '../../../store/map/mapSlice';
import { PointDetails } from './PointDetails';
import { SectionDetails } from './SectionDetails';
import { Sheet, type SheetLayoutCallbacks } from './Sheet';

/** Shows the selected point or section. Memoised, because each reported height renders the parent. */
export const FeatureSheet = memo(function FeatureSheet({
    onHeightChange,
    onExpansionChange,
}: SheetLayoutCallbacks): ReactElement | null {
    const dispatch = useAppDispatch();
    const feature = useAppSelector(selectSelectedFeature);
    const clearSelection = useCallback(() => dispatch(selectionCleared()), [dispatch]);
    useScreenBackHandler('sheet', feature !== null, () => dispatch(closeTopSheet()));

    if (!feature) {
        return null;
    }
    return (
        <Sheet
            contentKey={feature.type === 'point' ? feature.pointId : feature.sectionId}
            onHeightChange={onHeightChange}
            onExpansionChange={onExpansionChange}
            onClose={clearSelection}
        >
            {feature.type === 'point' ? (
                <PointDetails pointId={feature.pointId} />
            ) : (
                <SectionDetails sectionId={feature.sectionId} fromPointId={feature.fromPointId} />
            )}
        </Sheet>
    );
});
