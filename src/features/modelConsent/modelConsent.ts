import {isSubset} from 'es-toolkit';
import type {ModelDisclosure} from '@stublight/domain/assistant/assistantOptions';
import {capabilitiesApi} from '../../store/capabilitiesApi';
import type {RootState} from '../../store/storeTypes';

const selectCapabilities = capabilitiesApi.endpoints.getCapabilities.select();

/** Returns undefined if the server has no language model, or has not said so yet. */
export function selectModelDisclosure(
  state: RootState,
): ModelDisclosure | undefined {
  return selectCapabilities(state).data?.modelDisclosure;
}

/** A refusal stands until Settings changes it. Consent covers only the provider and the tasks that it named. */
export function selectModelConsent(
  state: RootState,
): 'granted' | 'refused' | 'unasked' {
  const disclosure = selectModelDisclosure(state);
  const choice = state.settings.modelConsent;
  if (choice === null) return 'unasked';
  if (!choice.isGranted) return 'refused';
  return choice.providerName === disclosure?.providerName &&
    isSubset(choice.tasks, disclosure.tasks)
    ? 'granted'
    : 'unasked';
}

export function selectHasModelConsent(state: RootState): boolean {
  return selectModelConsent(state) === 'granted';
}
