import {sortBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {ListSkeleton} from '../../../components/feedback/Skeleton';
import {Button} from '../../../components/primitives/Button';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';

const INITIAL_CARD_COUNT = 3;
const PAGE_SIZE = 20;

/** Leaves out the concerts that were deleted after the answer. */
export function CitedConcerts({
  concertIds,
}: {
  concertIds: string[];
}): ReactElement {
  const {t} = useTranslation('chat');
  const [cardCount, setCardCount] = useState(INITIAL_CARD_COUNT);
  const ids = concertIds.slice(0, cardCount);
  const concerts = useTimeDependentQuery(selectConcerts, {filter: {ids}});
  const nextPageSize = Math.min(PAGE_SIZE, concertIds.length - ids.length);

  if (concerts === undefined) return <ListSkeleton rowCount={ids.length} />;
  return (
    <>
      {sortBy(concerts, [({id}) => ids.indexOf(id)]).map(concert => (
        <ConcertRow key={concert.id} concert={concert} />
      ))}
      {nextPageSize > 0 && (
        <Button
          isCompact
          variant="secondary"
          label={t('showMore', {count: nextPageSize})}
          onPress={() => setCardCount(cardCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
