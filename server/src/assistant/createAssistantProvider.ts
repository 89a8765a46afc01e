import type {Queryable} from '../database/createPool';
import {
  isModelTask,
  type AssistantConfig,
  type AssistantTask,
} from './assistantConfig';
import type {AssistantProvider} from './AssistantProvider';
import {createBuiltInProvider} from './builtIn/createBuiltInProvider';
import {createModelProvider} from './languageModel/createModelProvider';

/** Sends the tasks in `LANGUAGE_MODEL_TASKS` to the model, and the others to the built-in provider. */
export function createAssistantProvider(
  config: AssistantConfig,
  database: Queryable,
): AssistantProvider {
  const modelProvider = createModelProvider(config);
  const builtInProvider = createBuiltInProvider(database);
  const getProvider = (task: AssistantTask): AssistantProvider =>
    isModelTask(config, task) ? modelProvider : builtInProvider;
  return {
    readDescription: getProvider('descriptions').readDescription,
    readImage: getProvider('scans').readImage,
    readBooking: getProvider('scans').readBooking,
    readQuestion: getProvider('questions').readQuestion,
  };
}
