import {
    createBackupText,
    createSavedRoute,
    createSavedRoutes,
} from '../../test/fixtures/savedRoutes';
import { failStorageWrites, openBackup, pickImportFile } from '../support/savedRoutes';
import { expect, test } from '../support/test';

const UNUSABLE_ROUTE = createSavedRoute(99, { pointIds: ['kuznice', 'removed-point'] });

test('rejected files', async ({ app, page }) => {
    await app.open();
    await openBackup(app);
    await app.captureScreenshot('backup-no-routes');

    await pickImportFile(app, createBackupText([UNUSABLE_ROUTE]));
    await app.captureScreenshot('backup-nothing-usable');
    await app.pressDeviceBack();

    await pickImportFile(app, 'Buy bread', 'notes.txt');
    await app.captureScreenshot('backup-invalid');
    await app.pressDeviceBack();

    await pickImportFile(app, Buffer.from(createBackupText([]), 'utf16le'));

    await expect(page.getByText(app.t('backup.invalid.notUtf8'))).toBeVisible();
    await app.captureScreenshot('backup-not-utf8');
});

test('import', async ({ app, page }) => {
    await app.open({ stored: { routes: createSavedRoutes(3) } });
    await openBackup(app);
    await app.captureScreenshot('backup');

    await pickImportFile(app, createBackupText(createSavedRoutes(499)));
    await app.captureScreenshot('backup-limit');
    await app.pressDeviceBack();

    await pickImportFile(app, createBackupText([...createSavedRoutes(12), UNUSABLE_ROUTE]));
    await app.captureScreenshot('backup-preview');
    await app.pressButton(app.t('common.action.replace'));
    await app.captureScreenshot('backup-replace');
    await app.pressButton(app.t('common.action.cancel'));
    await app.pressButton(app.t('backup.merge.action'));
    await app.captureScreenshot('backup-imported');

    await failStorageWrites(app);
    await pickImportFile(app, createBackupText(createSavedRoutes(2)));
    await app.pressButton(app.t('backup.merge.action'));

    await expect(page.getByText(app.t('savedRoutes.writeError.writeFailed'))).toBeVisible();
    await app.captureScreenshot('backup-failed');
});
