import Fastify, {type FastifyReply} from 'fastify';
import type {FakeService} from '../FakeService';

const API_KEY = 'development-model-key';

interface CompletionRequest {
  messages: {role: string; content: unknown}[];
  response_format: {json_schema: {name: string}};
}

type CompletionHandler = (
  request: CompletionRequest,
  reply: FastifyReply,
) => unknown;

export function buildCompletion(
  message: {content: string | null; refusal?: string},
  finishReason = 'stop',
): object {
  return {
    id: 'chatcmpl-fake',
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: {role: 'assistant', refusal: null, ...message},
      },
    ],
  };
}

/** Knows every artist whose name lacks "unknown", and refuses every task but bios. */
function replyWithSampleBio(request: CompletionRequest): object {
  if (request.response_format.json_schema.name !== 'artist_bio')
    return buildCompletion({
      content: null,
      refusal: 'The fake writes only bios.',
    });
  const artistName = String(request.messages.at(-1)?.content);
  const bio = /unknown/i.test(artistName)
    ? null
    : `This is a sample bio from the development server. With a language model connected, a few lines here say where ${artistName} started, how they sound and which records to hear first.`;
  return buildCompletion({content: JSON.stringify({bio})});
}

/** Starts a server of the OpenAI-compatible chat completions protocol. */
export async function startFakeLanguageModel(
  port: number,
  handleCompletion: CompletionHandler = replyWithSampleBio,
): Promise<FakeService> {
  const server = Fastify({forceCloseConnections: true});
  server.post<{Body: CompletionRequest}>(
    '/v1/chat/completions',
    async (request, reply) => {
      if (request.headers.authorization === `Bearer ${API_KEY}`)
        return handleCompletion(request.body, reply);
      return reply.status(401).send({
        error: {
          message: 'Incorrect API key provided',
          type: 'invalid_request_error',
          code: 'invalid_api_key',
        },
      });
    },
  );
  const url = await server.listen({host: '127.0.0.1', port});

  return {
    url,
    environment: {
      LANGUAGE_MODEL_URL: `${url}/v1`,
      LANGUAGE_MODEL_NAME: 'sample',
      LANGUAGE_MODEL_PROVIDER: 'Sample AI',
      LANGUAGE_MODEL_API_KEY: API_KEY,
      LANGUAGE_MODEL_TASKS: 'bios',
    },
    close: () => server.close(),
  };
}
