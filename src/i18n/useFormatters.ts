import {memoize} from 'es-toolkit';
import {usePlatform} from '../platform/PlatformContext';
import {createFormatters, type Formatters} from './createFormatters';

const getFormatters = memoize(createFormatters);

export function useFormatters(): Formatters {
  return getFormatters(usePlatform().deviceInfo);
}
