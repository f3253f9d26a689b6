import { once } from 'node:events';
import { createServer } from 'node:net';

import { prepareDatabase, replaceDatabaseName } from './database';

async function findClosedPort() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
}

it('says what to do when the database is down, without the password', async () => {
    const port = await findClosedPort();

    const advice = await prepareDatabase(`postgres://limba:secret@127.0.0.1:${port}/limba`);

    expect(advice).toContain(`ECONNREFUSED 127.0.0.1:${port}\nStart PostgreSQL`);
    expect(advice).not.toContain('secret');
});

it.each([
    'password=secret',
    'postgres://limba:secret@127.0.0.1',
    'postgres://limba:12/secret@127.0.0.1/limba',
    'postgres://limba:12#secret@127.0.0.1/limba',
])('names the expected format for DATABASE_URL %s, without the password', async (databaseUrl) => {
    const advice = await prepareDatabase(databaseUrl);

    expect(advice).toContain('expected postgres://USER:PASSWORD@HOST:PORT/NAME');
    expect(advice).not.toContain('secret');
});

it('keeps credentials and options when it replaces the database name', () => {
    expect(replaceDatabaseName('postgres://a:b%2F@db.example.org/x?sslmode=require', 'y')).toBe(
        'postgres://a:b%2F@db.example.org/y?sslmode=require',
    );
});
