import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {Button} from '../../../components/primitives/Button';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {buildNextDayDraft} from '../buildNextDayDraft';

/** Adds a festival's next day, or opens it once it is in the diary. */
export function NextDayButton({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const {t} = useTranslation('concertDetail');
  const navigation = useAppNavigation();
  const nextDate = addLocalDays(concert.localDate, 1);
  const nextDateConcerts = useTimeDependentQuery(selectConcerts, {
    filter: {fromDate: nextDate, toDate: nextDate},
  });
  if (nextDateConcerts === undefined) return null;

  const nextDay = nextDateConcerts.find(
    ({festivalName}) => festivalName === concert.festivalName,
  );
  if (nextDay) {
    return (
      <Button
        variant="secondary"
        icon="calendar-arrow-right"
        label={t('openNextDay')}
        onPress={() =>
          navigation.push('ConcertDetail', {concertId: nextDay.id})
        }
      />
    );
  }
  return (
    <Button
      variant="tinted"
      icon="calendar-plus"
      label={t('addNextDay')}
      onPress={() =>
        navigation.navigate('AddConcert', {draft: buildNextDayDraft(concert)})
      }
    />
  );
}
