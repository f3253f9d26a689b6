import { impactAsync, notificationAsync } from 'expo-haptics';

import { deviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(),
    notificationAsync: jest.fn(),
}));

it('plays a light impact for a selection', () => {
    deviceHaptics.playSelection();

    expect(impactAsync).toHaveBeenCalledWith('light');
});

it('plays the warning notification for a warning', () => {
    deviceHaptics.playWarning();

    expect(notificationAsync).toHaveBeenCalledWith('warning');
});
