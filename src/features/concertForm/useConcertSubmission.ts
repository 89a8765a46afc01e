import {useDatabase} from '@nozbe/watermelondb/react';
import {useState} from 'react';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {SheetState} from '../../components/sheets/Sheet';
import {useSheet} from '../../components/sheets/useSheet';
import {selectDuplicateConcerts} from '../../database/queries/concertQueries';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {usePlatform} from '../../platform/PlatformContext';
import {useAppDispatch} from '../../store/hooks';
import {requestReminderPermission} from '../reminders/requestReminderPermission';
import {useWishlistActions} from '../wishlist/useWishlistActions';
import {
  getFormStatus,
  toSubmittedInput,
  type ConcertFormValues,
} from './concertFormValues';

interface ConcertSubmission {
  hasSaveFailed: boolean;
  duplicate: ResolvedConcert | undefined;
  duplicateSheet: SheetState;
  saveValues: (values: ConcertFormValues) => Promise<void>;
  saveUnlessDuplicate: (values: ConcertFormValues) => Promise<void>;
}

export function useConcertSubmission(
  concertId: string | undefined,
  onSave: (values: ConcertFormValues, nowMs: number) => Promise<string>,
): ConcertSubmission {
  const database = useDatabase();
  const reportUnexpectedError = useErrorReporter();
  const dispatch = useAppDispatch();
  const {haptics} = usePlatform();
  const {removeBookedArtists} = useWishlistActions();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [duplicate, setDuplicate] = useState<ResolvedConcert>();
  const [duplicateSheet, openDuplicateSheet] = useSheet();

  async function saveValues(values: ConcertFormValues): Promise<void> {
    const nowMs = Date.now();
    try {
      removeBookedArtists(await onSave(values, nowMs));
    } catch (error) {
      reportUnexpectedError(error);
      return setHasSaveFailed(true);
    }
    haptics.playSuccess();
    if (getFormStatus(values, nowMs) === 'upcoming')
      await dispatch(requestReminderPermission());
  }

  async function saveUnlessDuplicate(values: ConcertFormValues): Promise<void> {
    const matches = await selectDuplicateConcerts(
      database,
      toSubmittedInput(values),
      Date.now(),
    );
    // If the edited concert itself matches, this edit creates no new duplicate.
    if (matches.length === 0 || matches.some(match => match.id === concertId))
      return saveValues(values);
    setDuplicate(matches[0]);
    openDuplicateSheet();
  }

  return {
    hasSaveFailed,
    duplicate,
    duplicateSheet,
    saveValues,
    saveUnlessDuplicate,
  };
}
