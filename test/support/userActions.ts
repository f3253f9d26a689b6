import { fireEvent, screen } from '@testing-library/react-native';

// An animated style reveals the side panel, so in Jest its props say hidden even while it is open.
const INCLUDING_SIDE_PANEL = { includeHiddenElements: true };

export async function pressButton(name: string | RegExp) {
    await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function chooseOption(name: string | RegExp) {
    await fireEvent.press(await screen.findByRole('radio', { name, ...INCLUDING_SIDE_PANEL }));
}

export async function openSidePanel() {
    await pressButton('Open side panel');
}

export async function openSidePanelLink(name: string) {
    await openSidePanel();
    await fireEvent.press(screen.getByRole('button', { name, ...INCLUDING_SIDE_PANEL }));
}
