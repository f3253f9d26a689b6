import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { LegacyPanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapScreen } from '../screens/Map/MapScreen';
import { EDGE_SWIPE_WIDTH } from '../screens/Map/styles';
import { SidePanel } from '../screens/SidePanel/SidePanel';
import { useColors } from '../theme/theme';
import { radius } from '../theme/tokens';

const MAX_DRAWER_WIDTH = 340;
const MAX_DRAWER_WIDTH_RATIO = 0.88;

const Drawer = createDrawerNavigator<{ Map: undefined }>();

function addSwipeTestId(gesture: LegacyPanGesture): LegacyPanGesture {
    return gesture.withTestId('side-panel-swipe');
}

export function HomeDrawer(): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const safeArea = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    return (
        <Drawer.Navigator
            drawerContent={({ navigation }) => (
                <SidePanel onClose={() => navigation.closeDrawer()} />
            )}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                swipeEdgeWidth: EDGE_SWIPE_WIDTH,
                configureGestureHandler: addSwipeTestId,
                overlayColor: colors.backdrop,
                overlayAccessibilityLabel: t('common.sidePanel.close'),
                drawerStyle: {
                    width: Math.min(MAX_DRAWER_WIDTH, width * MAX_DRAWER_WIDTH_RATIO),
                    paddingTop: safeArea.top,
                    backgroundColor: colors.background,
                    borderTopRightRadius: radius.sheet,
                    borderBottomRightRadius: radius.sheet,
                    overflow: 'hidden',
                },
            }}
        >
            <Drawer.Screen name="Map" component={MapScreen} />
        </Drawer.Navigator>
    );
}
