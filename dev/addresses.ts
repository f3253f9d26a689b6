import { networkInterfaces } from 'node:os';

import getPort, { portNumbers } from 'get-port';

import { DEFAULT_API_PORT } from '../src/services/feedback/apiUrl';

const DEFAULT_METRO_PORT = 8081;
const DEFAULT_PREVIEW_PORT = 8082;
/** Not random, because the browser stores the preview's data per port. */
const FALLBACK_PORTS = [...portNumbers(8083, 8089)];

const LOOPBACK_HOST_BY_WILDCARD: Record<string, string> = {
    '0.0.0.0': '127.0.0.1',
    '[::]': '[::1]',
};

interface SocketAddress {
    host: string;
    port: number;
}

export interface Addresses {
    server: SocketAddress;
    metroPort: number;
    previewPort: number;
}

export function selectFreePort(preferredPort: number, exclude: number[] = []): Promise<number> {
    return getPort({ port: [preferredPort, ...FALLBACK_PORTS], exclude });
}

async function resolveServerAddress(bindAddress: string | undefined): Promise<SocketAddress> {
    if (!bindAddress) {
        // A phone connects over the local network.
        return { host: '0.0.0.0', port: await selectFreePort(DEFAULT_API_PORT) };
    }
    const match = /^(.+):(\d+)$/.exec(bindAddress);
    if (!match) {
        throw new Error(`BIND_ADDRESS must have the form IP:PORT, but is "${bindAddress}"`);
    }
    const port = Number(match[2]);
    // The app needs the port before the server starts, so port 0 is resolved here.
    return { host: match[1], port: port === 0 ? await getPort() : port };
}

/** A default port that is in use is replaced. The port of `bindAddress` is not. */
export async function resolveAddresses(bindAddress: string | undefined): Promise<Addresses> {
    const server = await resolveServerAddress(bindAddress);
    return {
        server,
        metroPort: await selectFreePort(DEFAULT_METRO_PORT, [server.port]),
        previewPort: await selectFreePort(DEFAULT_PREVIEW_PORT, [server.port]),
    };
}

/** Returns the URL at which this computer reaches a server that listens on the address. */
export function formatLocalUrl({ host, port }: SocketAddress): string {
    return `http://${LOOPBACK_HOST_BY_WILDCARD[host] ?? host}:${port}`;
}

/** Returns the URLs at which a phone on the same network may reach `port`. */
export function listNetworkUrls(port: number): string[] {
    const hosts = Object.values(networkInterfaces())
        .flatMap((addresses = []) => addresses)
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
    return (hosts.length > 0 ? hosts : ['localhost']).map((host) => `http://${host}:${port}`);
}
