import {getErrorCode} from '../errors/getErrorCode';
import {i18n} from './i18n';
import type {englishResources} from './resources';

/** Words an error by its code: `errors.<code>` in `namespace` first, then the shared `errors` namespace. */
export function getErrorMessage(
  error: unknown,
  namespace: keyof typeof englishResources = 'common',
): string {
  const code = getErrorCode(error);
  return i18n.t([`${namespace}:errors.${code}`, `errors:${code}`], {
    defaultValue: i18n.t('unknown', {ns: 'errors'}),
  });
}
