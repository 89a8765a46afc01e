// PLACEHOLDER
import type {ShareSheet} from '../ShareSheet';

export function createNativeShareSheet(): ShareSheet {
  return {} as ShareSheet;
}
