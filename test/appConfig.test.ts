function loadAppConfig(environment) {
    jest.replaceProperty(process, 'env', environment);
    jest.resetModules();
    return jest.requireActual('../app.config').default;
}

function runAndroidManifestMod(config) {
    return config.mods.android.manifest({ ...config, modRequest: {}, modResults: {} });
}

afterEach(() => jest.restoreAllMocks());

it('stops the generation of an Android project that has no map key', async () => {
    const config = loadAppConfig({});

    await expect(runAndroidManifestMod(config)).rejects.toThrow('GOOGLE_MAPS_API_KEY is not set');
});

it('passes the map key to the react-native-maps plugin', () => {
    const { plugins } = loadAppConfig({ GOOGLE_MAPS_API_KEY: 'example-key' });

    expect(plugins).toContainEqual([
        'react-native-maps',
        { androidGoogleMapsApiKey: 'example-key' },
    ]);
});

it.each([undefined, 'http://api.example.org'])(
    'refuses API_URL %s in a release build',
    (apiUrl) => {
        expect(() => loadAppConfig({ BUILD_PROFILE: 'release', API_URL: apiUrl })).toThrow(
            'API_URL must be an https:// URL',
        );
    },
);

it('passes an HTTPS API_URL to the app', () => {
    const { extra } = loadAppConfig({
        BUILD_PROFILE: 'release',
        API_URL: 'https://api.example.org',
    });

    expect(extra.apiUrl).toBe('https://api.example.org');
});
