import { memo, type ReactElement, useCallback } from 'react';

import { useScreenBackHandler } from '../../../providers/useBackHandler';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { closeTopSheet } from '../../../store/map/closeTopSheet';
import { selectionCleared, selectSelectedFeature } from '../../../store/map/mapSlice';
import { PointDetails } from './PointDetails';
import { SectionDetails } from './SectionDetails';
import { Sheet } from './Sheet';

interface FeatureSheetProps {
    /** Called with the resting height, and with 0 on closing. Its identity must be stable. */
    onHeightChange(height: number): void;
}

/** Shows the selected point or section. Memoised, because each reported height renders the parent. */
export const FeatureSheet = memo(function FeatureSheet({
    onHeightChange,
}: FeatureSheetProps): ReactElement | null {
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
