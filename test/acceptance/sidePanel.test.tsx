import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../support/renderApp';
import { chooseOption, openSidePanel } from '../support/userActions';

it('keeps the map mode, search mode and goal across a restart', async () => {
    const optionNames = ['Satellite', 'Junctions', 'Shortest'];
    const services = await renderApp();
    await openSidePanel();
    for (const name of optionNames) {
        await chooseOption(name);
    }

    await restartApp(services);

    await openSidePanel();
    for (const name of optionNames) {
        expect(screen.getByRole('radio', { name, includeHiddenElements: true })).toBeChecked();
    }
});

it('switches the language at once, and back to that of the phone', async () => {
    await renderApp();
    await openSidePanel();

    await chooseOption('Slovenčina');
    expect(screen.getByRole('button', { name: 'Naplánovať trasu' })).toBeOnTheScreen();

    await chooseOption('Jazyk telefónu');
    expect(screen.getByRole('button', { name: 'Plan a route' })).toBeOnTheScreen();
});
