// PLACEHOLDER
import type {Billing} from '../../../src/platform/Billing';

export function createBrowserBilling(): Billing {
  return {} as Billing;
}
