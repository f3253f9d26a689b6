import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { WINTER_MORNING } from '../../../../test/fakes/FakeClock';
import { getMapLines, pressMapPoint } from '../../../../test/fakes/FakeMapView';
import { editTripOptions, getSummaryFigures, planRoute } from '../../../../test/support/planning';
import { renderApp } from '../../../../test/support/renderApp';
import { parseDurationMin } from '../../../../test/support/summaryLabel';
import { chooseOption, pressButton } from '../../../../test/support/userActions';

const CLOSURE_WARNING = 'Seasonally closed section';

describe('on 8 January', () => {
    beforeEach(() => renderApp(createFakeServices({ now: WINTER_MORNING })));

    it('warns of winter, but of no closure, for Rysy from Palenica Białczańska', async () => {
        await planRoute('palenica-bialczanska', 'rysy');

        expect(screen.getByText('Winter conditions')).toBeOnTheScreen();
        expect(screen.queryByText(CLOSURE_WARNING)).toBeNull();
    });

    it('warns of the closure for Rysy from Štrbské Pleso until the offered date is applied', async () => {
        await planRoute('strbske-pleso', 'rysy');
        expect(screen.getByText(CLOSURE_WARNING)).toBeOnTheScreen();

        await pressButton(/^Before you go/);
        await pressButton('Plan for 1 June');

        expect(screen.getByText('1 June')).toBeOnTheScreen();
        expect(screen.queryByText(CLOSURE_WARNING)).toBeNull();
    });
});

describe('a pick above the difficulty limit', () => {
    beforeEach(async () => {
        await renderApp();
        await planRoute('kuznice');
        await editTripOptions(() => chooseOption('3 · Demanding'));
        await pressMapPoint('giewont');
    });

    it('names the limit as the cause', () => {
        expect(screen.getByText(/needs difficulty 4, and your limit is\s3/)).toBeOnTheScreen();
        expect(screen.queryByText('No trail connects these points')).toBeNull();
    });

    it('draws no route', () => {
        expect(getMapLines('route')).toEqual([]);
    });

    it('keeps the limit among the active options', () => {
        expect(screen.getByLabelText('Active options: Max. difficulty 3')).toBeOnTheScreen();
    });

    it('has a route once the limit is raised', async () => {
        await pressButton('Allow difficulty 4');

        expect(getSummaryFigures().difficulty).toBe(4);
    });
});

it('shows no limit once difficulty 5 is allowed', async () => {
    await renderApp();
    await planRoute('zawrat', 'kozia-przelecz');
    await editTripOptions(() => chooseOption('3 · Demanding'));

    await pressButton('Allow difficulty 5');

    expect(screen.queryByLabelText(/^Active options/)).toBeNull();
});

it("switches to the other goal's route with the time that it showed", async () => {
    await renderApp();
    await planRoute('strbske-pleso', 'rysy');
    const label = screen.getByRole('button', { name: /^Switch route/ }).props.accessibilityLabel;

    await pressButton(label);

    expect(getSummaryFigures().timeMin).toBe(parseDurationMin(label));
});
