export const DEFAULT_API_PORT = 8080;

interface ApiUrlSources {
    /** `API_URL` at build time. */
    configuredUrl?: string;
    /** The `host:port` from which a development build loaded its bundle. */
    hostUri?: string;
    /** The port of the server on that host, set by `npm run dev`. */
    developmentPort?: string;
    isDevelopment: boolean;
}

/** Returns null when the build has no usable address. Only development may use plain HTTP. */
export function resolveApiUrl({
    configuredUrl,
    hostUri,
    developmentPort,
    isDevelopment,
}: ApiUrlSources): string | null {
    if (configuredUrl) {
        return isDevelopment || configuredUrl.startsWith('https://') ? configuredUrl : null;
    }
    if (isDevelopment && hostUri) {
        const { hostname } = new URL(`http://${hostUri}`);
        return `http://${hostname}:${developmentPort ?? DEFAULT_API_PORT}`;
    }
    return null;
}
