import { useDrawerStatus } from '@react-navigation/drawer';
import { DrawerActions } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { SquareButton } from '../../components/Controls/IconButton';
import { useAppNavigation } from '../../navigation/types';
import { useScreenBackHandler } from '../../providers/useBackHandler';
import { styles } from './styles';

interface MapControlsProps extends PropsWithChildren {
    /** The height that panels cover at the bottom of the map. */
    bottomInset: number;
}

/** The side panel's handle in the bottom left corner, and `children` in the bottom right. */
export function MapControls({ bottomInset, children }: MapControlsProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isMotionReduced = useReducedMotion();
    const isSidePanelOpen = useDrawerStatus() === 'open';
    useScreenBackHandler('sidePanel', isSidePanelOpen, () =>
        navigation.dispatch(DrawerActions.closeDrawer()),
    );
    const offsetStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: withTiming(-bottomInset, { duration: 200 }) }],
    }));

    function openSidePanel(): void {
        if (isMotionReduced) {
            navigation.navigate('SidePanel');
        } else {
            navigation.dispatch(DrawerActions.openDrawer());
        }
    }

    return (
        <Animated.View pointerEvents="box-none" style={[styles.controls, offsetStyle]}>
            <SquareButton
                icon="menu"
                label={t('common.sidePanel.open')}
                style={styles.control}
                onPress={openSidePanel}
            />
            {children}
        </Animated.View>
    );
}
