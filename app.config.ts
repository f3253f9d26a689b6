import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

import packageJson from './package.json';

const APPLICATION_ID = 'app.limba.tatras';
const PETROL = '#264653';

const apiUrl = process.env.API_URL;
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
const buildProfile = process.env.BUILD_PROFILE;

if (buildProfile === 'release' && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https:// URL in a release build, but is "${apiUrl ?? ''}"`);
}

const LOCATION_PERMISSION_TEXTS = {
    en: 'Limba shows where you are on the trail map. Your position stays on this phone.',
    pl: 'Limba pokazuje na mapie szlaków, gdzie jesteś. Twoja pozycja zostaje w tym telefonie.',
    sk: 'Limba zobrazuje vašu polohu na mape chodníkov. Poloha zostáva v tomto telefóne.',
};

/** Expo's template and the libraries' manifests declare these. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
    name: 'Limba',
    slug: 'limba',
    description: packageJson.description,
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
        package: APPLICATION_ID,
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
        predictiveBackGestureEnabled: false,
        adaptiveIcon: {
            foregroundImage: './assets/icons/adaptive-icon.png',
            monochromeImage: './assets/icons/adaptive-icon.png',
            backgroundColor: PETROL,
        },
    },
    locales: Object.fromEntries(
        Object.entries(LOCATION_PERMISSION_TEXTS).map(([language, text]) => [
            language,
            { ios: { NSLocationWhenInUseUsageDescription: text } },
        ]),
    ),
    plugins: [
        ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
        [
            'expo-location',
            {
                locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                locationFullAccuracyPermission: false,
                motionUsagePermission: false,
            },
        ],
        ['expo-localization', { supportedLocales: Object.keys(LOCATION_PERMISSION_TEXTS) }],
        [
            'expo-splash-screen',
            { image: './assets/icons/splash.png', imageWidth: 200, backgroundColor: PETROL },
        ],
        '@react-native-community/datetimepicker',
        './tools/relief/withTileBackupExclusion.ts',
    ],
    extra: { apiUrl },
};

// A mod runs only while the native Android project is generated, so other commands need no key.
export default withAndroidManifest(config, (manifestConfig) => {
    if (!googleMapsApiKey) {
        throw new Error(
            'GOOGLE_MAPS_API_KEY is not set. The Android map crashes without it; see docs/phone-builds.md',
        );
    }
    return manifestConfig;
});
