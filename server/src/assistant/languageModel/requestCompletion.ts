import {attempt, compact} from 'es-toolkit';
import OpenAI from 'openai';
import {zodResponseFormat} from 'openai/helpers/zod';
import {z} from 'zod';
import {HttpError} from '../../http/HttpError';
import type {AssistantConfig} from '../assistantConfig';

const MAX_COMPLETION_TOKEN_COUNT = 4_000;

/** The model gave no usable reply. */
export class ModelError extends HttpError {}

interface CompletionRequest<Reply> {
  schemaName: string;
  replySchema: z.ZodType<Reply>;
  systemPrompt: string;
  userContent: OpenAI.ChatCompletionUserMessageParam['content'];
  signal?: AbortSignal;
}

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({
        content: z.string().nullish(),
        refusal: z.string().nullish(),
      }),
    }),
  ),
});

/** llama.cpp refuses a schema whose `pattern` has `\d`, so the reply is checked against patterns only here. */
function buildResponseFormat(
  replySchema: z.ZodType,
  schemaName: string,
): OpenAI.ResponseFormatJSONSchema {
  return JSON.parse(
    JSON.stringify(zodResponseFormat(replySchema, schemaName), (key, value) =>
      key === 'pattern' ? undefined : value,
    ),
  );
}

async function sendRequest(
  config: AssistantConfig,
  request: CompletionRequest<unknown>,
): Promise<unknown> {
  const {schemaName, replySchema, systemPrompt, userContent, signal} = request;
  const client = new OpenAI({
    baseURL: config.LANGUAGE_MODEL_URL,
    // The client requires a key, which a self-hosted server may ignore.
    apiKey: config.LANGUAGE_MODEL_API_KEY ?? 'unused',
    // A retry would wait for Retry-After, however far past the timeout that is.
    maxRetries: 0,
  });
  const timeoutSignal = AbortSignal.timeout(config.LANGUAGE_MODEL_TIMEOUT_MS);
  try {
    return await client.chat.completions.create(
      {
        model: config.LANGUAGE_MODEL_NAME,
        max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT,
        response_format: buildResponseFormat(replySchema, schemaName),
        messages: [
          {role: 'system', content: systemPrompt},
          {role: 'user', content: userContent},
        ],
      },
      {signal: AbortSignal.any(compact([timeoutSignal, signal]))},
    );
  } catch (error) {
    signal?.throwIfAborted();
    if (timeoutSignal.aborted) {
      throw new ModelError(
        504,
        'model_timeout',
        `The request exceeded LANGUAGE_MODEL_TIMEOUT_MS ${config.LANGUAGE_MODEL_TIMEOUT_MS}`,
      );
    }
    // The provider's own message can quote the key or the user's text.
    const status = error instanceof OpenAI.APIError ? error.status : undefined;
    throw new ModelError(
      502,
      'model_unavailable',
      `The language model request failed with status ${status ?? 'none'}`,
    );
  }
}

/** Sends one chat completion, and returns its reply validated by `replySchema`. */
export async function requestCompletion<Reply>(
  config: AssistantConfig,
  request: CompletionRequest<Reply>,
): Promise<Reply> {
  const completion = await sendRequest(config, request);
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter')
    throw new ModelError(
      422,
      'model_refused',
      'The language model refused the request',
    );

  const [, json] = attempt(() => JSON.parse(choice?.message.content ?? ''));
  const reply = request.replySchema.safeParse(json);
  if (reply.success) return reply.data;
  throw new ModelError(
    502,
    'model_invalid_reply',
    `The language model's reply is not JSON of schema ${request.schemaName}`,
  );
}
