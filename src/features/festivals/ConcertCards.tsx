import {sortBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {groupIntoEditions} from '@stublight/domain/concerts/festivalEditions';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {ConcertRow} from '../../components/concerts/ConcertRow';
import {FestivalCard} from '../../components/concerts/FestivalCard';
import {Touchable} from '../../components/primitives/Touchable';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {selectFestivalDetails} from './queries/selectFestivalDetails';

/** Loads the whole edition, because a short list can end in the middle of one. */
function EditionCard({day}: {day: ResolvedConcert}): ReactElement {
  const navigation = useAppNavigation();
  const [firstDay = day, ...laterDays] =
    useTimeDependentQuery(selectFestivalDetails, day.id)?.days ?? [];
  return (
    <Touchable onPress={() => navigation.push('Festival', {concertId: day.id})}>
      <FestivalCard days={[firstDay, ...laterDays]} />
    </Touchable>
  );
}

/** One card for each concert, and one for all the days of a festival edition. */
export function ConcertCards({
  concerts,
}: {
  concerts: ResolvedConcert[];
}): ReactElement[] {
  const days = concerts.flatMap(({festivalName, ...concert}) =>
    festivalName === null
      ? []
      : {...concert, festivalName, festivalKey: toNameKey(festivalName)},
  );
  const laterDayIds = groupIntoEditions(sortBy(days, ['localDate'])).flatMap(
    ({concertIds}) => concertIds.slice(1),
  );
  return concerts
    .filter(({id}) => !laterDayIds.includes(id))
    .map(concert =>
      concert.festivalName === null ? (
        <ConcertRow key={concert.id} concert={concert} />
      ) : (
        <EditionCard key={concert.id} day={concert} />
      ),
    );
}
