import {parseEnv} from 'node:util';
import {difference} from 'es-toolkit';

const APP_VARIABLE_NAMES = [
  'API_URL',
  'GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_WEB_CLIENT_ID',
];

/** react-native-config compiles every variable of `envText` into the app. No message holds a value. */
export function findVariableProblems(envText: string): string[] {
  const variables: NodeJS.Dict<string> = {...parseEnv(envText)};
  const problems = difference(Object.keys(variables), APP_VARIABLE_NAMES).map(
    name =>
      `${name} would ship in the app, which reads only ${APP_VARIABLE_NAMES.join(', ')}. Remove it`,
  );
  if (!variables.API_URL?.startsWith('https://'))
    problems.push('API_URL must be set to an https:// address');
  return problems;
}
