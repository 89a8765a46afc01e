import {noop} from 'es-toolkit';
import Fastify from 'fastify';
import {handleError} from './handleError';
import {limitConcurrentRequests} from './limitConcurrentRequests';

let url;
let rawRepliesByName;
let startedNames;
let finishHandlers;

beforeEach(async () => {
  rawRepliesByName = new Map();
  startedNames = [];
  const handlerResult = new Promise(resolve => {
    finishHandlers = () => resolve({});
  });
  const server = Fastify({forceCloseConnections: true});
  server.setErrorHandler(handleError);
  server.addHook('onRequest', async request => {
    request.session = {userId: request.params.userId};
  });
  server.addHook('preHandler', async (request, reply) => {
    rawRepliesByName.set(request.params.name, reply.raw);
  });
  limitConcurrentRequests(server);
  server.get(
    '/:userId/:name',
    {config: {concurrencyLimit: {maxRunningCount: 1, maxOpenCount: 2}}},
    request => {
      startedNames.push(request.params.name);
      return handlerResult;
    },
  );
  url = await server.listen({host: '127.0.0.1', port: 0});
  return () => server.close();
});

/** Resolves once the server has admitted the request. */
async function openRequest(name, userId = 'alice') {
  const controller = new AbortController();
  const response = fetch(`${url}/${userId}/${name}`, controller).catch(noop);
  const rawReply = await vi.waitUntil(() => rawRepliesByName.get(name), {
    timeout: 10_000,
  });
  return {
    response,
    async abortRequest() {
      controller.abort();
      await vi.waitUntil(() => rawReply.destroyed, {timeout: 10_000});
    },
  };
}

test("an account's second request waits for its first", async () => {
  await openRequest('first');
  await openRequest('second');

  expect(startedNames).toEqual(['first']);
});

test('a waiting request is answered in its turn', async () => {
  await openRequest('first');
  const {response} = await openRequest('second');

  finishHandlers();

  expect((await response).status).toBe(200);
});

test("another account's request does not wait", async () => {
  await openRequest('first');
  await openRequest('other', 'bob');

  expect(startedNames).toEqual(['first', 'other']);
});

test('a request above maxOpenCount gets 429 with Retry-After', async () => {
  await openRequest('first');
  await openRequest('second');

  const {status, headers} = await fetch(`${url}/alice/third`);

  expect([status, headers.get('retry-after')]).toEqual([429, '1']);
});

test('a request counts until its handler ends, even after a disconnect', async () => {
  const first = await openRequest('first');
  await openRequest('second');

  await first.abortRequest();

  expect((await fetch(`${url}/alice/third`)).status).toBe(429);
});

test('a request that is aborted while it waits never runs', async () => {
  const first = await openRequest('first');
  const second = await openRequest('second');
  await second.abortRequest();

  finishHandlers();
  await first.response;
  await fetch(`${url}/alice/third`);

  expect(startedNames).toEqual(['first', 'third']);
});
