import type {ReactElement} from 'react';
import {summarizeFestival} from '@stublight/domain/concerts/festivalEditions';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {FestivalPass} from '../../../../components/concerts/FestivalPass';
import {formatFestivalSize} from '../../../../components/concerts/formatFestival';
import type {DiaryEntry} from '../../queries/selectDiaryEntries';

export function PassStub({concerts: days}: DiaryEntry): ReactElement {
  const [firstDay] = days;
  return (
    <FestivalPass
      name={getConcertTitle(firstDay)}
      year={getLocalYear(firstDay.localDate)}
      footer={formatFestivalSize(summarizeFestival(days))}
    />
  );
}
