// PLACEHOLDER
import type {ViewCapture} from '../../../src/platform/ViewCapture';

export function createBrowserViewCapture(): ViewCapture {
  return {} as ViewCapture;
}
