import {useFormContext, useWatch} from 'react-hook-form';
import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {useCurrentMinute} from '../../components/useCurrentMinute';
import {getFormStatus, type ConcertFormValues} from './concertFormValues';

/** Returns the status that the form's values would show, or that they would with `assumedStatus` chosen. */
export function useFormStatus(assumedStatus?: ConcertStatus): ConcertStatus {
  const {control} = useFormContext<ConcertFormValues>();
  const [date, startTime, venue, status] = useWatch({
    control,
    name: ['date', 'startTime', 'venue', 'status'],
  });
  return getFormStatus(
    {date, startTime, venue, status: assumedStatus ?? status},
    useCurrentMinute(),
  );
}
