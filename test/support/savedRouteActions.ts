import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './userActions';

export function getNameField() {
    return screen.getByLabelText('Route name');
}

export async function typeRouteName(name: string) {
    await fireEvent.changeText(getNameField(), name);
}

export async function chooseRouteAction(routeName: string, actionName: string) {
    await pressButton(`Actions for ${routeName}`);
    await pressButton(actionName);
}

/** The names on the mounted cards of Saved routes, in alphabetical order. */
export function listRouteNames() {
    return screen
        .queryAllByLabelText(/^Actions for /)
        .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''))
        .sort();
}
