import {useFormContext, useWatch} from 'react-hook-form';
import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {useClockValue} from '../../components/useClockValue';
import {getFormStatus, type ConcertFormValues} from './concertFormValues';

/** Returns the status that the form's values would show, or that they would with `assumedStatus` chosen. */
export function useFormStatus(assumedStatus?: ConcertStatus): ConcertStatus {
  const {control} = useFormContext<ConcertFormValues>();
  // With `compute`, only a changed result re-renders, and the venue's name does not.
  const values = useWatch({
    control,
    name: ['date', 'startTime', 'venue', 'status'],
    compute: ([date, startTime, {timezone}, status]) => ({
      date,
      startTime,
      venue: {timezone},
      status,
    }),
  });
  return useClockValue(nowMs =>
    getFormStatus({...values, status: assumedStatus ?? values.status}, nowMs),
  );
}
