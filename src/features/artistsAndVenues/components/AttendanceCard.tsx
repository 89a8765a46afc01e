import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TicketValues} from '../../../components/concerts/TicketCard';
import {Card} from '../../../components/primitives/Card';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {useFormatters} from '../../../i18n/useFormatters';
import type {EntityHistory} from '../queries/selectEntityHistory';

interface AttendanceCardProps {
  table: MergeableTable;
  history: EntityHistory;
}

export function AttendanceCard({
  table,
  history: {attendedCount, firstDate, lastDate, averageRating},
}: AttendanceCardProps): ReactElement | null {
  const {t} = useTranslation([table, 'common']);
  const {formatConcertDate, formatNumber} = useFormatters();
  if (firstDate === null || lastDate === null) return null;
  return (
    <Card>
      <TicketValues
        values={compact([
          {label: t('firstDate'), value: formatConcertDate(firstDate)},
          attendedCount > 1 && {
            label: t('lastDate'),
            value: formatConcertDate(lastDate),
          },
          averageRating !== null && {
            label: t('common:rating'),
            value: t('averageRating', {rating: formatNumber(averageRating, 1)}),
          },
        ])}
      />
    </Card>
  );
}
