import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {RatingInput} from '../../../components/concerts/RatingStars';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {editConcertFields} from '../../../database/mutations/updateConcert';

export function RatingPrompt({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();

  async function saveRating(rating: number): Promise<void> {
    const isSaved = await runMutation((database, nowMs) =>
      editConcertFields(database, concert.id, {rating}, nowMs),
    );
    if (!isSaved) return;
    showToast({
      message: t('rated', {count: rating}),
      action: {
        label: t('addNotes'),
        onPress: () =>
          navigation.navigate('EditConcert', {
            concertId: concert.id,
            section: 'notes',
          }),
      },
    });
  }

  return (
    <Card tone="accent" style={styles.card}>
      <AppText variant="overline" color="accentText" numberOfLines={1}>
        {concert.venue.name}
      </AppText>
      <AppText variant="header">
        {t('howWasIt', {title: getConcertTitle(concert)})}
      </AppText>
      <RatingInput rating={concert.rating} onChange={saveRating} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingBottom: 8},
});
