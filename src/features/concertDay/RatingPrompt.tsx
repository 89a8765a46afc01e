import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {Button} from '../../components/primitives/Button';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {editConcertFields} from '../../database/mutations/updateConcert';
import {RatingTicket} from './components/RatingTicket';

/** A star saves the rating, and opens the rest of the morning-after sheet. */
export function RatingPrompt({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('concertDay', {keyPrefix: 'morningAfter'});
  const navigation = useAppNavigation();
  const runMutation = useDatabaseMutation();
  const openSheet = (): void =>
    navigation.navigate('MorningAfter', {concertId: concert.id});

  async function saveRating(rating: number): Promise<void> {
    const isSaved = await runMutation((database, nowMs) =>
      editConcertFields(database, concert.id, {rating}, nowMs),
    );
    if (isSaved) openSheet();
  }

  return (
    <RatingTicket
      concert={concert}
      rating={concert.rating}
      onChangeRating={saveRating}>
      <Button
        isCompact
        variant="text"
        label={t('addMore')}
        onPress={openSheet}
      />
    </RatingTicket>
  );
}
