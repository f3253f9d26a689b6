import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';

import withTileBackupExclusion from './withTileBackupExclusion';

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application android:name=".MainApplication" />
</manifest>`;

let projectRoot: string;

function getAndroidPath(relativePath = '') {
    return path.join(projectRoot, 'android/app/src/main', relativePath);
}

beforeAll(async () => {
    projectRoot = await mkdtemp(path.join(tmpdir(), 'limba-plugin-'));
    await mkdir(getAndroidPath(), { recursive: true });
    await writeFile(getAndroidPath('AndroidManifest.xml'), MANIFEST);
    const config = withTileBackupExclusion({ name: 'Limba', slug: 'limba' });
    await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => rm(projectRoot, { recursive: true }));

it.each(['fullBackupContent', 'dataExtractionRules'])(
    'points android:%s at a resource that excludes the tile directory',
    async (attributeName) => {
        const manifest = await readFile(getAndroidPath('AndroidManifest.xml'), 'utf8');
        const resourcePath = new RegExp(`android:${attributeName}="@(.+?)"`).exec(manifest)?.[1];

        expect(await readFile(getAndroidPath(`res/${resourcePath}.xml`), 'utf8')).toContain(
            '<exclude domain="file" path="relief-tiles" />',
        );
    },
);
