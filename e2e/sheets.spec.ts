import { tapMapPoint } from './support/map';
import { getSheet, openPointBySearch, toggleSheet } from './support/search';
import { expect, test } from './support/test';

async function dragSheet(app, offsetY) {
    const handle = app.getButton('Expand or collapse details');
    await handle.hover();
    const { x, y, width } = await handle.boundingBox();
    await app.page.mouse.down();
    await app.page.mouse.move(x + width / 2, y + offsetY, { steps: 10 });
    await app.page.mouse.up();
}

test('keeps the map controls above the sheet, and closes on a drag down', async ({ app, page }) => {
    await app.open();
    await tapMapPoint(page, 'zawrat');
    await expect(app.getButton('Start route here')).toBeInViewport({ ratio: 1 });
    // A trial click fails when another element covers the control.
    await app.getButton('Open side panel').click({ trial: true });

    await dragSheet(app, 380);

    await expect(getSheet(app)).toHaveCount(0);
});

test('expands on a drag up', async ({ app, page }) => {
    await app.open();
    await openPointBySearch(app, 'zawrat');
    await expect(page.getByTestId('trail-row').first()).toBeInViewport();
    await expect(page.getByTestId('trail-row').last()).not.toBeInViewport();

    await dragSheet(app, -250);

    await expect(page.getByTestId('trail-row').last()).toBeInViewport();
});

test('opens the profile of a trail row and returns to the point', async ({ app, page }) => {
    await app.open();
    await openPointBySearch(app, 'rysy');

    await page.getByTestId('trail-row').first().click();
    await expect(page.getByTestId('profile-chart')).toBeInViewport({ ratio: 1 });

    await app.pressButton('Back to Rysy');
    await expect(app.getButton('Start route here')).toBeInViewport({ ratio: 1 });
});

test('shows "Report wrong info" at its resting height', async ({ app }) => {
    await app.open();

    await openPointBySearch(app, 'zawrat');

    await expect(app.getButton('Report wrong info')).toBeInViewport({ ratio: 1 });
});

test('expands on a tap at the bottom of the 48 pt handle', async ({ app, page }) => {
    await app.open();
    await openPointBySearch(app, 'zawrat');

    await app.getButton('Expand or collapse details').click({ position: { x: 60, y: 46 } });

    await expect(page.getByTestId('trail-row').last()).toBeInViewport();
});

test('hides what an expanded sheet covers from screen readers', async ({ app }) => {
    await app.open();
    await openPointBySearch(app, 'kuznice');
    await app.pressButton('Start route here');
    await openPointBySearch(app, 'zawrat');
    await expect(app.getButton('Add to route')).toBeInViewport({ ratio: 1 });
    const coveredButtons = app.getButton(/^(Open side panel|Undo last stop)$/);

    await toggleSheet(app);
    await expect(coveredButtons).toHaveCount(0);

    await toggleSheet(app);
    await expect(coveredButtons).toHaveCount(2);
});
