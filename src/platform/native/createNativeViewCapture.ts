// PLACEHOLDER
import type {ViewCapture} from '../ViewCapture';

export function createNativeViewCapture(): ViewCapture {
  return {} as ViewCapture;
}
