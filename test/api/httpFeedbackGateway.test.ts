// Outside src/services, because it needs Node's fetch and the phone presets replace it.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createHttpFeedbackGateway } from '../../src/services/feedback/httpFeedbackGateway';
import { createFeedbackItem } from '../fixtures/feedback';

const ITEM = createFeedbackItem(1, { message: 'Ľadový štít 🏔 "2627 m"', pointId: 'rysy' });

let server;

beforeEach(async () => {
    server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
});

afterEach(() => {
    server.close();
    server.closeAllConnections();
});

async function startRequest({ item = ITEM, basePath = '', signal = undefined } = {}) {
    const gateway = createHttpFeedbackGateway(
        `http://127.0.0.1:${server.address().port}${basePath}`,
    );
    const result = gateway.send(item, signal);
    const [request, response] = await once(server, 'request');
    return { request, response, result };
}

it('posts JSON to /feedback under the base path', async () => {
    const { request } = await startRequest({ basePath: '/limba/' });

    expect([request.method, request.url]).toEqual(['POST', '/limba/feedback']);
    expect(request.headers['content-type']).toBe('application/json');
});

it('sends the fields of the API and no other', async () => {
    const { request } = await startRequest({ item: { ...ITEM, sectionId: 'a--b', lat: 49.2 } });

    expect(await json(request)).toEqual({
        id: ITEM.id,
        category: 'suggestion',
        message: 'Ľadový štít 🏔 "2627 m"',
        pointId: 'rysy',
        sectionId: 'a--b',
        appVersion: '1.0.0',
        dataVersion: 'test',
        createdAt: '2027-07-14T09:30:00.000Z',
    });
});

it.each([
    [200, 'OK', 'sent'],
    [201, '{"id":"1"}', 'sent'],
    [204, '', 'sent'],
    [422, '{"code":"invalid_field"}', 'refused'],
    [429, '{"code":"rate_limited"}', 'refused'],
    [502, '<h1>Bad Gateway</h1>', 'refused'],
])('maps status %i with body %j to "%s"', async (status, body, expected) => {
    const { response, result } = await startRequest();

    response.writeHead(status).end(body);

    expect(await result).toBe(expected);
});

it('does not follow a redirect to a page that replies 200', async () => {
    const { response, result } = await startRequest();
    server.on('request', (_request, loginResponse) => loginResponse.end('Log in'));

    response.writeHead(302, { location: '/login' }).end();

    expect(await result).toBe('unreachable');
});

it('maps a closed connection to "unreachable"', async () => {
    const { request, result } = await startRequest();

    request.socket.destroy();

    expect(await result).toBe('unreachable');
});

it('closes the connection when the signal is aborted', async () => {
    const controller = new AbortController();
    const { response, result } = await startRequest({ signal: controller.signal });

    controller.abort();

    await once(response, 'close');
    expect(await result).toBe('unreachable');
});
