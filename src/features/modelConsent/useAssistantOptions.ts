import {usePlatform} from '../../platform/PlatformContext';
import {useAppSelector} from '../../store/hooks';
import {selectHasModelConsent} from './modelConsent';

/** Returns the fields that a description, a booking and a question are sent with. */
export function useAssistantOptions(): {
  locale: string;
  hasModelConsent: boolean;
} {
  return {
    locale: usePlatform().deviceInfo.locale,
    hasModelConsent: useAppSelector(selectHasModelConsent),
  };
}
