import type {Billing} from '../../../src/platform/Billing';
import {createDevBilling} from '../../fakes/store/createDevBilling';

export function createBrowserBilling(): Billing {
  const appleAccountId = localStorage.getItem('appleAccountId') ?? 'browser';
  return {
    ...createDevBilling('/fakes/store', appleAccountId),
    // Emulating an Android device in the browser shows that platform's paywall.
    isAvailable: !navigator.userAgent.includes('Android'),
  };
}
