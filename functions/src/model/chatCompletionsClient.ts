import { z } from 'zod/v3';

import { type ModelClient, ModelError, type ModelRequest } from './modelClient';

export interface ChatCompletionsConfig {
  baseUrl: string;
  modelName: string;
  apiKey: string;
  /** Covers the whole exchange, the response body included. */
  timeoutMs: number;
}

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })).nonempty(),
});

async function postCompletionRequest(
  { baseUrl, modelName, apiKey, timeoutMs }: ChatCompletionsConfig,
  { instructions, input }: ModelRequest,
): Promise<{ status: number; body: string }> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({
        model: modelName,
        response_format: { type: 'json_object' },
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(input) },
        ],
      }),
      // A redirect would send user text to a host that the operator did not configure.
      redirect: 'manual',
      signal,
    });
    return { status: response.status, body: await response.text() };
  } catch {
    throw signal.aborted
      ? new ModelError('timeout', `model request exceeded the timeout of ${timeoutMs} ms`)
      : new ModelError('network_error', `model request to ${baseUrl} failed without a response`);
  }
}

function parseJson(text: string, sourceName: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is discarded, because its message quotes `text`.
    throw new ModelError('invalid_reply', `${sourceName} of length ${text.length} is not JSON`);
  }
}

/** Servers that ignore `response_format` often wrap the JSON in a Markdown code block. */
function stripCodeFence(content: string): string {
  return content.trim().replace(/^```(?:json)?|```$/g, '');
}

/** `getConfig` runs on each request, because parameters and secrets have no value at deploy time. */
export function createChatCompletionsClient(getConfig: () => ChatCompletionsConfig): ModelClient {
  return {
    async generateJson(request) {
      const { status, body } = await postCompletionRequest(getConfig(), request);
      if (status !== 200) {
        throw new ModelError('http_error', `model endpoint returned status ${status}`);
      }

      const completion = completionSchema.safeParse(parseJson(body, 'response body')).data;
      if (!completion) {
        throw new ModelError('invalid_reply', 'response body has no choices[0].message.content');
      }
      return parseJson(stripCodeFence(completion.choices[0].message.content), 'message content');
    },
  };
}
