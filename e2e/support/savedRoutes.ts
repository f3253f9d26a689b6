import type { AppDriver } from './test';

export function getDialog(app: AppDriver) {
    return app.page.getByRole('dialog');
}

export async function pressDialogButton(app: AppDriver, name: string) {
    await getDialog(app).getByRole('button', { name, exact: true }).click();
}

export function getNameField(app: AppDriver) {
    return app.page.getByRole('textbox', { name: app.t('savedRoutes.name.label') });
}

export function getRouteCard(app: AppDriver, name: string) {
    return app.page.getByRole('button').filter({ has: app.page.getByText(name, { exact: true }) });
}

export async function openSavedRoutes(app: AppDriver) {
    await app.openSidePanelLink(app.t('savedRoutes.title'));
}

export async function openBackup(app: AppDriver) {
    await app.openSidePanelLink(app.t('backup.title'));
}

export async function openRouteMenu(app: AppDriver, name: string) {
    await app.pressButton(app.t('savedRoutes.card.menu', { name }));
}

/** Presses "Import", picks a file with `content` and waits for the resulting dialog. */
export async function pickImportFile(
    app: AppDriver,
    content: string | Buffer,
    name = 'backup.json',
) {
    const fileChooserEvent = app.page.waitForEvent('filechooser');
    await app.pressButton(app.t('backup.import.action'));
    const fileChooser = await fileChooserEvent;
    await fileChooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
    });
    await getDialog(app).waitFor();
}

export async function failStorageWrites(app: AppDriver) {
    await app.page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new Error('storage quota is exceeded');
        };
    });
}
