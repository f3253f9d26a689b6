import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getHostViews, getMapProps, renderNativeMap } from '../../../test/support/nativeMap';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const IS_ANDROID = Platform.OS === 'android';

describe('background', () => {
    it("is a flat, light map without the provider's places and controls", async () => {
        await renderNativeMap();

        expect(getMapProps()).toMatchObject({
            pitchEnabled: false,
            rotateEnabled: false,
            showsPointsOfInterests: false,
            toolbarEnabled: false,
            moveOnMarkerPress: false,
            userInterfaceStyle: 'light',
            customMapStyleString: expect.stringContaining('"poi"'),
        });
    });

    it("replaces the provider's map with relief tiles read from the device", async () => {
        const { reliefTiles } = await renderNativeMap();

        expect(getMapProps().mapType).toBe(IS_ANDROID ? 'none' : 'standard');
        expect(getHostViews('UrlTile')[0].props).toMatchObject({
            urlTemplate: expect.stringMatching(/^file:/),
            tileCachePath: reliefTiles.directoryPath,
            offlineMode: true,
            tileSize: 256,
            doubleTileSize: IS_ANDROID,
            maximumNativeZ: 15,
            zIndex: -1,
            shouldReplaceMapContent: true,
        });
    });

    it.each(['standard', 'satellite'] as const)(
        'uses the %s map type alone',
        async (background) => {
            await renderNativeMap({ background });

            expect(getMapProps().mapType).toBe(background);
            expect(getHostViews('UrlTile')).toHaveLength(0);
        },
    );

    it("lifts the provider's logo without moving the centre", async () => {
        jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 60, right: 0, bottom: 30, left: 0 });

        await renderNativeMap({ logoInset: 250 });

        expect(getMapProps().mapPadding).toMatchObject(
            IS_ANDROID ? { top: 250, bottom: 250 } : { top: 190, bottom: 220 },
        );
    });

    it('is one labelled image to a screen reader', async () => {
        await renderNativeMap();

        expect(screen.getByRole('img', { name: 'Map' })).toBeVisible();
        expect(getMapProps().importantForAccessibility).toBe('no-hide-descendants');
    });
});
