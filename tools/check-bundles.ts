/** Fails if an exported phone bundle contains development or test code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const APP_SOURCE = '/src/App.tsx';
const FORBIDDEN_SOURCE =
    /^\/(dev|test|e2e|tools|node_modules\/(leaflet|react-dom|react-native-web))\//;

function readBundleSources(platform: string): string[] {
    const directory = path.join(BUNDLE_DIRECTORY, platform);
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap(
            (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
        );
}

for (const platform of ['android', 'ios']) {
    const sources = readBundleSources(platform);
    if (!sources.includes(APP_SOURCE)) {
        throw new Error(`The ${platform} source map does not list ${APP_SOURCE}`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
