import type {FastifyRequest} from 'fastify';
import type {AssistantTask} from '@stublight/domain/assistant/assistantOptions';
import {isModelTask} from './assistantConfig';
import type {AssistantProvider} from './AssistantProvider';
import {createBuiltInProvider} from './builtIn/createBuiltInProvider';
import {createModelProvider} from './languageModel/createModelProvider';
import {ModelError} from './languageModel/requestCompletion';

/**
 * With consent, sends the tasks in `LANGUAGE_MODEL_TASKS` to the model. The
 * built-in provider takes every other task, and each that the model fails.
 */
export function createAssistantProvider(
  {server, log}: FastifyRequest,
  hasModelConsent = false,
): AssistantProvider {
  const {config, pool} = server;

  async function runTask<Result>(
    task: AssistantTask,
    run: (provider: AssistantProvider) => Promise<Result>,
  ): Promise<Result> {
    if (hasModelConsent && isModelTask(config, task)) {
      try {
        return await run(createModelProvider(config));
      } catch (error) {
        if (!(error instanceof ModelError)) throw error;
        log.warn({task, code: error.code}, error.message);
      }
    }
    return run(createBuiltInProvider(pool));
  }

  return {
    readDescription: (text, context) =>
      runTask('descriptions', provider =>
        provider.readDescription(text, context),
      ),
    readImage: (jpeg, context) =>
      runTask('scans', provider => provider.readImage(jpeg, context)),
    readBooking: (boxes, context) =>
      runTask('scans', provider => provider.readBooking(boxes, context)),
    readQuestion: request =>
      runTask('questions', provider => provider.readQuestion(request)),
  };
}
