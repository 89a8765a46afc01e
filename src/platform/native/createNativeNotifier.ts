// PLACEHOLDER
import type {Notifier} from '../Notifier';

export function createNativeNotifier(): Notifier {
  return {} as Notifier;
}
