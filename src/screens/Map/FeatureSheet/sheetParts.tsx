import { type BottomSheetBackgroundProps, useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../../components/Controls/Touchable';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

/** The library's own background is an accessibility element with a fixed English label. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
    const styles = useStyles(createStyles);
    return <View style={[style, styles.background]} />;
}

/** Also a button, because the content scrolls only when expanded and not everyone can drag. */
export function SheetHandle(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const { animatedIndex, expand, collapse } = useBottomSheet();
    return (
        <Touchable
            aria-label={t('places.toggleSheet')}
            style={styles.handle}
            onPress={() => (Math.round(animatedIndex.get()) > 0 ? collapse() : expand())}
        >
            <View style={styles.handleIndicator} />
        </Touchable>
    );
}
