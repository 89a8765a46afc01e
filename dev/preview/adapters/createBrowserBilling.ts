import type {Billing} from '../../../src/platform/Billing';
import {createDevBilling} from '../../fakes/store/createDevBilling';
import {browserSecureStorage} from './browserSecureStorage';

export function createBrowserBilling(): Billing {
  return {
    ...createDevBilling('/fakes/store', browserSecureStorage),
    // Emulating an Android device in the browser shows that platform's paywall.
    isAvailable: !navigator.userAgent.includes('Android'),
  };
}
