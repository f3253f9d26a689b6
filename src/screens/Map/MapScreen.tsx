import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Snackbar } from '../../components/Screen/Snackbar';
import { selectIsHiking } from '../../store/hike/hikeSlice';
import { useAppSelector } from '../../store/hooks';
import { selectMapMode } from '../../store/settings/settingsSlice';
import { MAP_MARGIN, spacing, SQUARE_BUTTON_SIZE } from '../../theme/tokens';
import { FeatureSheet } from './FeatureSheet/FeatureSheet';
import { HikeBar } from './Hike/HikeBar';
import { HikeCard } from './Hike/HikeCard';
import { ObsoleteHikeDialog } from './Hike/ObsoleteHikeDialog';
import { LocationControls } from './Location/LocationControls';
import { MapControls } from './MapControls';
import { PlanningBanner } from './Planning/PlanningBanner';
import { RouteSummary } from './Planning/RouteSummary';
import { SearchPanel } from './Search/SearchPanel';
import { SEARCH_FIELD_HEIGHT } from './Search/styles';
import { styles } from './styles';
import { TrailMap } from './TrailMap/TrailMap';

const CONTROL_INSET = MAP_MARGIN + SQUARE_BUTTON_SIZE;
/** The height of the two rows of corner buttons, with their margins. */
const CONTROLS_HEIGHT = 2 * CONTROL_INSET;

export function MapScreen(): ReactElement {
    const safeArea = useSafeAreaInsets();
    const windowHeight = useSafeAreaFrame().height;
    const isHiking = useAppSelector(selectIsHiking);
    const [topPanelHeight, setTopPanelHeight] = useState(0);
    const [bottomBarHeight, setBottomBarHeight] = useState(0);
    const [sheetHeight, setSheetHeight] = useState(0);
    const [sheetExpansionHeight, setSheetExpansionHeight] = useState(0);
    const [isSearchOpen, setIsSearchOpen] = useState(false);

    const searchPanelTop = safeArea.top + spacing.sm;
    const topPanelTop = isHiking
        ? searchPanelTop
        : searchPanelTop + SEARCH_FIELD_HEIGHT + spacing.sm;
    const top = topPanelTop + topPanelHeight;
    const bottom = Math.max(safeArea.bottom, bottomBarHeight, sheetHeight);
    const mapInsets = useMemo(() => ({ top, bottom }), [top, bottom]);
    const areControlsCovered = sheetExpansionHeight >= CONTROLS_HEIGHT;
    const isTopPanelCovered = sheetHeight + sheetExpansionHeight >= windowHeight - topPanelTop;

    return (
        <View style={styles.screen}>
            <MapStatusBar />
            {/* Without `collapsable`, a change of `aria-hidden` would re-attach the native map. */}
            <View style={styles.fill} aria-hidden={isSearchOpen} collapsable={false}>
                <TrailMap insets={mapInsets} />
                {/* The Android map takes every touch, so the drawer's edge swipe needs a view above it. */}
                <View style={styles.edgeSwipeStrip} collapsable={false} />
                <View
                    aria-hidden={isTopPanelCovered}
                    collapsable={false}
                    style={[styles.topPanels, { top: topPanelTop }]}
                    onLayout={(event) => setTopPanelHeight(event.nativeEvent.layout.height)}
                >
                    {isHiking ? <HikeCard /> : <PlanningBanner />}
                </View>
                {/* Above the top panels, so that a tall hike card cannot cover the SOS button. */}
                <View
                    aria-hidden={areControlsCovered}
                    collapsable={false}
                    style={styles.controlLayer}
                >
                    <MapControls bottomInset={bottom}>
                        <LocationControls />
                    </MapControls>
                </View>
                <View
                    aria-hidden={sheetHeight > 0}
                    collapsable={false}
                    style={styles.bottomPanels}
                    onLayout={(event) => setBottomBarHeight(event.nativeEvent.layout.height)}
                >
                    {isHiking ? <HikeBar /> : <RouteSummary />}
                </View>
                <FeatureSheet
                    onHeightChange={setSheetHeight}
                    onExpansionChange={setSheetExpansionHeight}
                />
                <ObsoleteHikeDialog />
                <Snackbar bottomInset={bottom + CONTROL_INSET} rightInset={CONTROL_INSET} />
            </View>
            {!isHiking && <SearchPanel top={searchPanelTop} onOpenChange={setIsSearchOpen} />}
        </View>
    );
}

/** The map is light in both themes, and dark only in satellite mode. */
function MapStatusBar(): ReactElement {
    const mapMode = useAppSelector(selectMapMode);
    const isFocused = useIsFocused();
    const isSidePanelOpen = useDrawerStatus() === 'open';
    const isMapCovered = !isFocused || isSidePanelOpen;
    // The StatusBar that mounted last applies, so the second also overrides that of an open search.
    return (
        <>
            <StatusBar style={mapMode === 'satellite' ? 'light' : 'dark'} />
            {isMapCovered && <StatusBar style="auto" />}
        </>
    );
}
