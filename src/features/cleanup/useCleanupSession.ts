import type {Database} from '@nozbe/watermelondb';
import {without} from 'es-toolkit';
import {useState, useTransition} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {usePlatform} from '../../platform/PlatformContext';
import {formatOutcome} from './formatOutcome';
import {
  acceptSuggestions,
  undoWrites,
  type AppliedWrites,
} from './mutations/acceptSuggestions';
import {
  restoreSkippedSuggestions,
  skipSuggestion,
} from './mutations/skipSuggestions';
import {selectSuggestions} from './queries/selectSuggestions';
import type {Suggestion} from './suggestionKinds';

/** What one tap did. */
export interface CleanupStep {
  isSkip: boolean;
  suggestions: Suggestion[];
  writes: AppliedWrites;
}

export interface CleanupSession {
  /** Undefined until they have been computed. */
  suggestions: Suggestion[] | undefined;
  /** The latest first. */
  steps: CleanupStep[];
  isSaving: boolean;
  accept: (suggestions: Suggestion[]) => void;
  skip: (suggestion: Suggestion) => void;
  undo: (step: CleanupStep) => void;
  restoreSkipped: () => void;
}

export function useCleanupSession(): CleanupSession {
  const {t} = useTranslation(['cleanup', 'common']);
  const {haptics} = usePlatform();
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const computedSuggestions = useDatabaseQuery(selectSuggestions);
  const [steps, setSteps] = useState<CleanupStep[]>([]);
  const [isSaving, startSaving] = useTransition();
  // A handled suggestion leaves at once, before the others are computed again.
  const handledKeys = new Set(
    steps.flatMap(step => step.suggestions.flatMap(({keys}) => keys)),
  );

  function save(
    write: (database: Database, nowMs: number) => Promise<void>,
  ): void {
    startSaving(async () => void (await runMutation(write)));
  }

  function undo(step: CleanupStep): void {
    save(async (database, nowMs) => {
      await undoWrites(database, step.writes, nowMs);
      setSteps(current => without(current, step));
    });
  }

  function addStep(step: CleanupStep, message: string): void {
    setSteps(current => [step, ...current]);
    showToast({
      message,
      action: {label: t('common:undo'), onPress: () => undo(step)},
    });
  }

  function accept(suggestions: Suggestion[]): void {
    save(async (database, nowMs) => {
      const writes = await acceptSuggestions(database, suggestions, nowMs);
      haptics.playSuccess();
      addStep(
        {isSkip: false, suggestions, writes},
        suggestions.length > 1
          ? t('applied', {count: suggestions.length})
          : suggestions.map(formatOutcome).join(),
      );
    });
  }

  function skip(suggestion: Suggestion): void {
    save(async (database, nowMs) => {
      const writes = [await skipSuggestion(database, suggestion, nowMs)];
      addStep({isSkip: true, suggestions: [suggestion], writes}, t('skipped'));
    });
  }

  function restoreSkipped(): void {
    save(async (database, nowMs) => {
      await restoreSkippedSuggestions(database, nowMs);
      setSteps(current => current.filter(step => !step.isSkip));
    });
  }

  const suggestions = computedSuggestions?.filter(
    ({keys}) => !keys.every(key => handledKeys.has(key)),
  );
  return {suggestions, steps, isSaving, accept, skip, undo, restoreSkipped};
}
