import { WINTER_MORNING } from '../test/fakes/FakeClock';
import { createStoredPlan } from '../test/fixtures/storedPlan';
import { tapMapPoint } from './support/map';
import {
    confirmPickerValue,
    getNoticeChips,
    getSummaryFigures,
    openTripOptions,
    planRoute,
} from './support/planning';
import { expect, test } from './support/test';

// Dates and clock times must be those of the Tatras wherever the phone is.
test.use({ timezoneId: 'America/Los_Angeles' });

test('plans in January for July, without chains, to finish before sunset', async ({
    app,
    page,
}) => {
    await app.open({ now: WINTER_MORNING });

    await test.step('the default route is in winter and has chains', async () => {
        await planRoute(
            app,
            'kuznice',
            'schronisko-w-dolinie-pieciu-stawow',
            'palenica-bialczanska',
        );
        await expect(getNoticeChips(app)).toContainText('Winter conditions');
        await expect(getNoticeChips(app)).toContainText('Too long for daylight');
        expect((await getSummaryFigures(app)).difficulty).toBeGreaterThanOrEqual(4);
    });

    await test.step("set the date, the limit and a child's pace", async () => {
        await openTripOptions(app);
        await app.chooseOption('Other date');
        await confirmPickerValue(app, '2027-07-15');
        await app.chooseOption('3 · Demanding');
        await app.pressButton('Slower');
        await expect(page.getByText(/^Sunset 20:4\d$/)).toBeVisible();
    });

    await test.step('a start at 10:00 ends after sunset', async () => {
        await app.chooseOption('Set a time');
        await confirmPickerValue(app, '10:00');
        await app.pressButton('Back');
        await expect(getNoticeChips(app)).toContainText('Ends after sunset');
    });

    await test.step('the offered start time leaves only the detour', async () => {
        await getNoticeChips(app).click();
        await app.pressButton(/^Start at 0\d:\d\d$/);
        await expect(getNoticeChips(app)).toHaveAccessibleName(
            /^Before you go: Easier detour \+\d:\d\d\sh$/,
        );
        expect((await getSummaryFigures(app)).difficulty).toBeLessThanOrEqual(3);
    });

    await test.step('the options are still shown after a restart', async () => {
        await app.restart();
        await expect(
            page.getByLabel(
                /^Active options: 15 July, 0\d:\d\d–19:\d\d, Max\. difficulty 3, Time 110%$/,
            ),
        ).toBeVisible();
    });
});

test('edits the waypoints', async ({ app, page }) => {
    const stopRows = app.getButton(/^Stop \d/);
    await app.open({ stored: { plan: createStoredPlan(['kuznice', 'giewont']) } });
    await openTripOptions(app);

    await app.pressButton(/^Stop 2/);
    await app.pressButton('Insert a stop before');
    await app.pressButton('Pick on the map');
    await tapMapPoint(page, 'kasprowy-wierch');
    await openTripOptions(app);
    await app.pressButton('Back to start');
    await app.pressButton('Reverse');
    await expect(stopRows).toContainText(['Kuźnice', 'Giewont', 'Kasprowy Wierch', 'Kuźnice']);

    await app.pressButton('Undo');
    await expect(stopRows).toContainText(['Kuźnice', 'Kasprowy Wierch', 'Giewont', 'Kuźnice']);
});
