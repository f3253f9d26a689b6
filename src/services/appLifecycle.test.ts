import { AppState } from 'react-native';

import { deviceAppLifecycle } from './appLifecycle';

it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
])('maps the app state %s to isForeground %s', (state, expected) => {
    const listener = jest.fn();
    deviceAppLifecycle.subscribe(listener);

    AppState.addEventListener.mock.lastCall[1](state);

    expect(listener).toHaveBeenCalledWith(expected);
});
