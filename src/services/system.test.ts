import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Linking, Share } from 'react-native';

import { deviceSystem } from './system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('skips a locale that has no language code', () => {
    getLocales.mockReturnValue([{ languageCode: null }, { languageCode: 'sk' }]);

    expect(deviceSystem.getLanguageCodes()).toEqual(['sk']);
});

it('rejects a URL that no installed app handles', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(deviceSystem.openUrl('tel:112')).rejects.toThrow('No Activity found');
});

it('passes a queued announcement to the screen reader', () => {
    deviceSystem.announceText('Route saved', true);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        'Route saved',
        { queue: true },
    );
});

it('shares text as the message of the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await deviceSystem.shareText('Rysy');

    expect(share).toHaveBeenCalledWith({ message: 'Rysy' });
});

it.each([
    { hasScreenReader: false, settingMs: 0, expectedMs: 8000 },
    { hasScreenReader: true, settingMs: 0, expectedMs: 60_000 },
    { hasScreenReader: false, settingMs: 30_000, expectedMs: 30_000 },
])('adjusts a timeout of 8 s for %j', async ({ hasScreenReader, settingMs, expectedMs }) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(hasScreenReader);
    AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementationOnce(async (timeoutMs) =>
        Math.max(timeoutMs, settingMs),
    );

    expect(await deviceSystem.getAccessibleTimeoutMs(8000)).toBe(expectedMs);
});
