import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

/** The path is the root directory of `DeviceReliefTileStore`. */
const EXCLUSION = '<exclude domain="file" path="relief-tiles" />';

/** Android 11 and lower read the first resource; later versions read the second. */
const XML_BY_RESOURCE_NAME = {
    backup_rules: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
    data_extraction_rules: `<data-extraction-rules><cloud-backup>${EXCLUSION}</cloud-backup></data-extraction-rules>`,
};

/**
 * An Expo config plugin that excludes the installed tiles from Android Auto Backup. An app with
 * more than 25 MB of data is not backed up at all, which would lose the user's saved routes.
 */
export default function withTileBackupExclusion(config: ExpoConfig): ExpoConfig {
    const configWithResources = withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;
            const directory = path.join(platformProjectRoot, 'app/src/main/res/xml');
            await mkdir(directory, { recursive: true });
            for (const [name, xml] of Object.entries(XML_BY_RESOURCE_NAME)) {
                await writeFile(path.join(directory, `${name}.xml`), `${xml}\n`);
            }
            return modConfig;
        },
    ]);
    return withAndroidManifest(configWithResources, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:fullBackupContent'] = '@xml/backup_rules';
        application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
        return modConfig;
    });
}
