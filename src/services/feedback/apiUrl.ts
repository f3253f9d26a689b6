/** The port on which `npm run dev` starts the server. */
export const DEVELOPMENT_API_PORT = 8080;

interface ApiUrlSources {
    /** `API_URL` at build time. */
    configuredUrl?: string;
    /** The `host:port` from which a development build loaded its bundle. */
    hostUri?: string;
    isDevelopment: boolean;
}

/** Returns null when the build has no usable address. Only development may use plain HTTP. */
export function resolveApiUrl({
    configuredUrl,
    hostUri,
    isDevelopment,
}: ApiUrlSources): string | null {
    if (configuredUrl) {
        return isDevelopment || configuredUrl.startsWith('https://') ? configuredUrl : null;
    }
    if (isDevelopment && hostUri) {
        const { hostname } = new URL(`http://${hostUri}`);
        return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
    }
    return null;
}
