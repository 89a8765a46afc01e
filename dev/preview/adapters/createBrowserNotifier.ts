// PLACEHOLDER
import type {Notifier} from '../../../src/platform/Notifier';

export function createBrowserNotifier(): Notifier {
  return {} as Notifier;
}
