// PLACEHOLDER
import type {Billing} from '../Billing';

export function createNativeBilling(): Billing {
  return {} as Billing;
}
