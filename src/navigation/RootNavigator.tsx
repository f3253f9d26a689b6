import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '../screens/About/AboutScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { EmergencyScreen } from '../screens/Emergency/EmergencyScreen';
import { FeedbackScreen } from '../screens/Feedback/FeedbackScreen';
import { HikeIdeasScreen } from '../screens/HikeIdeas/HikeIdeasScreen';
import { RouteDetailScreen } from '../screens/RouteDetail/RouteDetailScreen';
import { SavedRoutesScreen } from '../screens/SavedRoutes/SavedRoutesScreen';
import { SectionDetailScreen } from '../screens/SectionDetail/SectionDetailScreen';
import { SidePanelScreen } from '../screens/SidePanel/SidePanelScreen';
import { TripOptionsScreen } from '../screens/TripOptions/TripOptionsScreen';
import { HomeDrawer } from './HomeDrawer';
import type { RootStackParams } from './types';

// On Android a card detaches the screen below it, and react-native-maps then creates a new map on
// each return without destroying the old one. A transparent modal keeps the map attached.
const PAGE_PRESENTATION = Platform.OS === 'android' ? 'transparentModal' : 'card';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
    const isMotionReduced = useReducedMotion();
    return (
        <Stack.Navigator
            screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
            <Stack.Screen name="Home" component={HomeDrawer} />
            <Stack.Group screenOptions={{ presentation: PAGE_PRESENTATION }}>
                <Stack.Screen name="About" component={AboutScreen} />
                <Stack.Screen name="Backup" component={BackupScreen} />
                <Stack.Screen name="Emergency" component={EmergencyScreen} />
                <Stack.Screen name="Feedback" component={FeedbackScreen} />
                <Stack.Screen name="HikeIdeas" component={HikeIdeasScreen} />
                <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
                <Stack.Screen name="SavedRoutes" component={SavedRoutesScreen} />
                <Stack.Screen name="SectionDetail" component={SectionDetailScreen} />
                <Stack.Screen name="SidePanel" component={SidePanelScreen} />
                <Stack.Screen name="TripOptions" component={TripOptionsScreen} />
            </Stack.Group>
        </Stack.Navigator>
    );
}
