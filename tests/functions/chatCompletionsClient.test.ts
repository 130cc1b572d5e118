import type { ModelRequest } from '@/functions/src/model/modelClient';
import {
  respondWithContent,
  respondWithReply,
  respondWithStatus,
  startModelServer,
} from '@/tests/support/functions/modelServer';

const REQUEST: ModelRequest = {
  metadata: { callableName: 'analyseDiary', uid: 'user-1' },
  instructions: 'Return JSON.',
  input: { transcript: 'A long day.' },
};

it('returns the JSON of a valid reply', async () => {
  const { modelClient } = await startModelServer(respondWithReply({ energy: 4 }));

  await expect(modelClient.generateJson(REQUEST)).resolves.toEqual({ energy: 4 });
});

it('reads a reply that is wrapped in a code fence', async () => {
  const { modelClient } = await startModelServer(
    respondWithContent('```json\n{"energy":4}\n```\n'),
  );

  await expect(modelClient.generateJson(REQUEST)).resolves.toEqual({ energy: 4 });
});

it('posts to the configured endpoint with the API key', async () => {
  const { modelClient, requests } = await startModelServer(respondWithReply({}));

  await modelClient.generateJson(REQUEST);

  expect(requests).toMatchObject([
    { url: '/v1/chat/completions', authorization: 'Bearer test-key' },
  ]);
});

it('sends the input as JSON apart from the instructions, and no metadata', async () => {
  const { modelClient, requests } = await startModelServer(respondWithReply({}));

  await modelClient.generateJson(REQUEST);

  expect(JSON.parse(requests[0]!.body)).toEqual({
    model: 'test-model',
    response_format: { type: 'json_object' },
    messages: [
      { role: 'system', content: 'Return JSON.' },
      { role: 'user', content: '{"transcript":"A long day."}' },
    ],
  });
});

it('times out when no response arrives', async () => {
  const { modelClient } = await startModelServer(() => {}, 50);

  await expect(modelClient.generateJson(REQUEST)).rejects.toMatchObject({ code: 'timeout' });
});

it('times out when the response body stalls', async () => {
  const { modelClient } = await startModelServer((response) => response.write('{"choices"'), 200);

  await expect(modelClient.generateJson(REQUEST)).rejects.toMatchObject({ code: 'timeout' });
});

it('reports a dropped connection as a network error', async () => {
  const { modelClient } = await startModelServer((response) => response.destroy());

  await expect(modelClient.generateJson(REQUEST)).rejects.toMatchObject({ code: 'network_error' });
});

it.each([401, 429, 500])('reports status %i as an HTTP error', async (status) => {
  const { modelClient } = await startModelServer(respondWithStatus(status));

  await expect(modelClient.generateJson(REQUEST)).rejects.toMatchObject({
    code: 'http_error',
    message: `model endpoint returned status ${status}`,
  });
});

it('does not follow a redirect', async () => {
  const { modelClient, requests } = await startModelServer((response) =>
    response.writeHead(307, { Location: '/other' }).end(),
  );

  await expect(modelClient.generateJson(REQUEST)).rejects.toMatchObject({ code: 'http_error' });
  expect(requests).toHaveLength(1);
});

it.each([
  ['a body that is not JSON', respondWithStatus(200, '<html>')],
  ['a body without choices', respondWithStatus(200, '{"choices":[]}')],
  ['content that is not JSON', respondWithContent('{"energy":')],
])('reports %s as an invalid reply', async (_description, respond) => {
  const { modelClient } = await startModelServer(respond);

  await expect(modelClient.generateJson(REQUEST)).rejects.toMatchObject({ code: 'invalid_reply' });
});
