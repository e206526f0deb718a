import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { logger } from 'firebase-functions';
import { builtInGenerator } from '@functions/read/builtIn/builtInGenerator';
import { createHttpGenerator } from '@functions/read/createHttpGenerator';
import { readDependencies } from '@functions/read/productionDependencies';
import { openIsolatedProject } from '@test/support/isolatedProject';
import { createSeason } from '@test/support/readScenarios';
import { createReadAccount } from './readAccount';

const VALID_TEXT = 'True to form\nYou covered 100 m a minute.\nYour halves were even.\nPress higher.';

let sendReply: (response: ServerResponse) => void;
let lastRequest: { headers: any; body: string };
let endpointUrl: string;

const server = createServer(async (request, response) => {
  lastRequest = { headers: request.headers, body: await readText(request) };
  sendReply(response);
});

function createCompletionReply(content: string | null, finishReason = 'stop') {
  return (response: ServerResponse) =>
    response.end(JSON.stringify({ choices: [{ message: { content }, finish_reason: finishReason }] }));
}

function createGenerator(timeoutMs?: number) {
  return createHttpGenerator({ endpointUrl, model: 'test-model', apiKey: 'test-key', timeoutMs });
}

beforeAll(async () => {
  openIsolatedProject();
  jest.spyOn(logger, 'warn').mockImplementation();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  endpointUrl = `http://127.0.0.1:${(server.address() as any).port}/v1/chat/completions`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('a valid completion becomes the read', async () => {
  sendReply = createCompletionReply(VALID_TEXT);
  const account = await createReadAccount(createSeason(5));
  expect(await account.requestRead(createGenerator())).toMatchObject({ status: 'ready', text: VALID_TEXT });
  expect(lastRequest.headers.authorization).toBe('Bearer test-key');
  expect(JSON.parse(lastRequest.body)).toMatchObject({
    model: 'test-model',
    messages: [{ role: 'system' }, { role: 'user' }],
  });
});

test('the request holds no coordinate or identity', async () => {
  sendReply = createCompletionReply(VALID_TEXT);
  const games = createSeason(5, {
    stats: { centroid: { lat: 47.123456, lon: 8.654321 }, pitchId: 'pitch-id' },
  });
  const account = await createReadAccount(games, {
    displayName: 'Player Zed',
    birthYear: 1987,
    timeZone: 'Europe/Zurich',
  });
  await account.sessionReference.update({ title: 'Cup final', placeName: 'Mill Lane', venueId: 'venue-id' });
  await account.requestRead(createGenerator());

  const request = JSON.stringify(lastRequest);
  expect(request).toContain('distancePerMinute');
  expect(request).not.toContain(account.uid);
  expect(lastRequest.body).not.toMatch(
    /47\.1|8\.6|\d\.\d\d|Zed|1987|2020|Zurich|Cup final|Mill Lane|-id|game-\d/,
  );
});

test.each([
  ['an error status', (response) => response.writeHead(500).end()],
  ['a redirect', (response) => response.writeHead(307, { Location: '/elsewhere' }).end()],
  ['a body that is not JSON', (response) => response.end('<html>')],
  ['a closed connection', (response) => response.destroy()],
  ['null content', createCompletionReply(null)],
  ['truncated content', createCompletionReply(VALID_TEXT, 'length')],
  ['an invented number', createCompletionReply(VALID_TEXT.replace('100', '117'))],
])('%s gives failed', async (_, reply) => {
  sendReply = reply;
  const account = await createReadAccount(createSeason(5));
  expect(await account.requestRead(createGenerator())).toEqual({ status: 'failed' });
  expect(await account.getStoredRead()).toMatchObject({ status: 'failed', text: '' });
});

test.each([
  ['the headers', () => undefined],
  ['the body', (response) => response.write('{')],
])('a timeout while waiting for %s gives failed', async (_, reply) => {
  sendReply = reply;
  const account = await createReadAccount(createSeason(1));
  expect(await account.requestRead(createGenerator(200))).toEqual({ status: 'failed' });
});

test('a remote endpoint without TLS is refused before any request', () => {
  const settings = { endpointUrl: 'http://model.invalid/', model: 'test-model', apiKey: 'test-key' };
  expect(() => createHttpGenerator(settings)).toThrow('endpointUrl must use https:');
});

describe('the production configuration', () => {
  afterEach(() => {
    for (const name of ['GENERATOR', 'ENDPOINT_URL', 'MODEL', 'API_KEY']) delete process.env[`READ_${name}`];
  });

  test('selects the built-in generator', async () => {
    process.env.READ_GENERATOR = 'builtIn';
    expect(await readDependencies.getTextGenerator('uid')).toBe(builtInGenerator);
  });

  test('selects the HTTP generator', async () => {
    Object.assign(process.env, {
      READ_GENERATOR: 'http',
      READ_ENDPOINT_URL: endpointUrl,
      READ_MODEL: 'm',
      READ_API_KEY: 'k',
    });
    sendReply = createCompletionReply(VALID_TEXT);
    const generator = await readDependencies.getTextGenerator('uid');
    expect(await generator.generateText({ highlights: [], suggestionIndex: 0 })).toBe(VALID_TEXT);
  });

  test('names a missing parameter', async () => {
    process.env.READ_GENERATOR = 'http';
    await expect(readDependencies.getTextGenerator('uid')).rejects.toThrow('READ_ENDPOINT_URL is not set');
  });
});
