import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import type { Itinerary } from '../../store/itinerary/selectItinerary';
import { useStyles } from '../../theme/theme';
import { ListingPage } from './Listing/ListingPage';
import { ProfilePage } from './ProfilePage';
import { createStyles } from './styles';

const Tabs = createMaterialTopTabNavigator<{ Listing: undefined; Profile: undefined }>();

function renderTabLabel({
    focused,
    children,
}: {
    focused: boolean;
    children: string;
}): ReactElement {
    return (
        <AppText variant="bodyStrong" color={focused ? 'action' : 'textMuted'}>
            {children}
        </AppText>
    );
}

export function RouteTabs({ itinerary }: { itinerary: Itinerary }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const { width } = useWindowDimensions();
    const isMotionReduced = useReducedMotion();
    return (
        <Tabs.Navigator
            // Device Back leaves the screen from either page, as the back button does.
            backBehavior="none"
            initialLayout={{ width }}
            screenOptions={{
                animationEnabled: !isMotionReduced,
                tabBarLabel: renderTabLabel,
                tabBarStyle: styles.tabBar,
                tabBarItemStyle: styles.tabItem,
                tabBarIndicatorStyle: styles.tabUnderline,
                tabBarIndicatorContainerStyle: styles.tabUnderlineTrack,
            }}
        >
            <Tabs.Screen name="Listing" options={{ title: t('routeDetail.tab.listing') }}>
                {() => <ListingPage itinerary={itinerary} />}
            </Tabs.Screen>
            <Tabs.Screen name="Profile" options={{ title: t('routeDetail.tab.profile') }}>
                {() => <ProfilePage steps={itinerary.steps} />}
            </Tabs.Screen>
        </Tabs.Navigator>
    );
}
