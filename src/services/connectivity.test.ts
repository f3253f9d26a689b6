import NetInfo from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './connectivity';

it.each([
    [true, true],
    [null, true],
    [false, false],
])('maps isConnected %s to isOnline %s', async (isConnected, expected) => {
    NetInfo.fetch.mockResolvedValue({ isConnected });

    expect(await createDeviceConnectivity().checkIsOnline()).toBe(expected);
});

it('notifies a subscriber of a lost connection', () => {
    const listener = jest.fn();
    createDeviceConnectivity().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });

    expect(listener).toHaveBeenCalledWith(false);
});

it('disables the reachability request to a third-party host', () => {
    createDeviceConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
