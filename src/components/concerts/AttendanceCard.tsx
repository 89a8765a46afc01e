import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Attendance} from '../../database/queries/selectAttendance';
import {useFormatters} from '../../i18n/useFormatters';
import {Card} from '../primitives/Card';
import {TicketValues} from './TicketCard';

interface AttendanceCardProps {
  /** The i18n namespace that words the dates, such as "First heard". */
  namespace: 'artists' | 'venues' | 'songs';
  attendance: Attendance;
}

/** Omitted for a single concert, whose own row has the date and the rating. */
export function AttendanceCard({
  namespace,
  attendance: {attendedCount, firstDate, lastDate, averageRating},
}: AttendanceCardProps): ReactElement | null {
  const {t} = useTranslation([namespace, 'common']);
  const {formatConcertDate, formatNumber} = useFormatters();
  if (attendedCount < 2 || firstDate === null || lastDate === null) return null;
  return (
    <Card>
      <TicketValues
        values={compact([
          {label: t('firstDate'), value: formatConcertDate(firstDate)},
          {label: t('lastDate'), value: formatConcertDate(lastDate)},
          averageRating !== null && {
            label: t('common:rating'),
            value: t('averageRating', {rating: formatNumber(averageRating, 1)}),
          },
        ])}
      />
    </Card>
  );
}
