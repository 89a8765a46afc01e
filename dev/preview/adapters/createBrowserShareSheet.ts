// PLACEHOLDER
import type {ShareSheet} from '../../../src/platform/ShareSheet';

export function createBrowserShareSheet(): ShareSheet {
  return {} as ShareSheet;
}
