import { once } from 'node:events';
import { createServer } from 'node:net';

import { formatLocalUrl, resolveAddresses, selectFreePort } from './addresses';

it('replaces a preferred port that is in use', async () => {
    const listener = createServer().listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const usedPort = listener.address().port;

    const selectedPort = await selectFreePort(usedPort).finally(() => listener.close());

    expect(selectedPort).not.toBe(usedPort);
});

describe('BIND_ADDRESS', () => {
    it.each([
        ['127.0.0.1:9000', { host: '127.0.0.1', port: 9000 }],
        ['[::1]:80', { host: '[::1]', port: 80 }],
    ])('%s is the address of the server', async (bindAddress, expected) => {
        const { server } = await resolveAddresses(bindAddress);

        expect(server).toEqual(expected);
    });

    it('with port 0 resolves to a free port', async () => {
        const { server } = await resolveAddresses('127.0.0.1:0');

        expect(server.port).toBeGreaterThan(0);
    });

    it('without a host is rejected by name', async () => {
        await expect(resolveAddresses('8080')).rejects.toThrow('BIND_ADDRESS must have the form');
    });
});

it.each([
    ['0.0.0.0', 'http://127.0.0.1:9000'],
    ['[::]', 'http://[::1]:9000'],
    ['192.0.2.7', 'http://192.0.2.7:9000'],
])('formats the local URL of a server on %s as %s', (host, expected) => {
    expect(formatLocalUrl({ host, port: 9000 })).toBe(expected);
});
