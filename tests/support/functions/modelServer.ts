import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createChatCompletionsClient } from '@/functions/src/model/chatCompletionsClient';
import { registerCleanup } from '@/tests/support/cleanup';

type Responder = (response: ServerResponse) => void;

export function respondWithStatus(status: number, body = ''): Responder {
  return (response) => response.writeHead(status).end(body);
}

export function respondWithContent(content: string): Responder {
  return respondWithStatus(200, JSON.stringify({ choices: [{ message: { content } }] }));
}

export function respondWithReply(reply: object): Responder {
  return respondWithContent(JSON.stringify(reply));
}

/** Starts a chat-completions server on loopback, and returns the real model client for it. */
export async function startModelServer(respond: Responder, timeoutMs = 60_000) {
  const requests: { url?: string; authorization?: string; body: string }[] = [];
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    requests.push({ url: request.url, authorization: request.headers.authorization, body });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());

  const { port } = server.address() as AddressInfo;
  const modelClient = createChatCompletionsClient(() => ({
    baseUrl: `http://127.0.0.1:${port}/v1/`,
    modelName: 'test-model',
    apiKey: 'test-key',
    timeoutMs,
  }));
  return { modelClient, requests };
}
