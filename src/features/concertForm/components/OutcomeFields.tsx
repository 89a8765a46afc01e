import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {RatingInput} from '../../../components/concerts/RatingStars';
import {Field} from '../../../components/forms/Field';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {useFormField} from '../useFormField';
import {useFormStatus} from '../useFormStatus';

const FUTURE_STATUSES: ConcertStatus[] = ['upcoming', 'cancelled'];
const PAST_STATUSES: ConcertStatus[] = ['attended', 'missed', 'cancelled'];

/** Status, rating and favourite. They appear once the date decides which statuses apply. */
export function OutcomeFields(): ReactElement | null {
  const {t} = useTranslation(['common', 'concertForm']);
  const status = useFormField('status');
  const rating = useFormField('rating');
  const favourite = useFormField('favourite');
  const hasDate = useFormField('date').value !== '';
  const currentStatus = useFormStatus();
  const isFuture = useFormStatus('attended') === 'upcoming';
  const hasHiddenRating = rating.value > 0 && currentStatus !== 'attended';
  if (!hasDate) return null;

  const favouriteChip = (
    <Chip
      role="checkbox"
      icon={favourite.value ? 'heart' : 'heart-outline'}
      label={t('favourite')}
      isSelected={favourite.value}
      onPress={() => favourite.setValue(!favourite.value)}
    />
  );
  return (
    <>
      <Field
        label={t('concertForm:status')}
        hint={
          hasHiddenRating
            ? t('concertForm:hiddenRating', {rating: rating.value})
            : undefined
        }>
        <ChipGroup>
          {(isFuture ? FUTURE_STATUSES : PAST_STATUSES).map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`status.${option}`)}
              isSelected={option === currentStatus}
              onPress={() => status.setValue(option)}
            />
          ))}
          {currentStatus !== 'attended' && favouriteChip}
        </ChipGroup>
      </Field>
      {currentStatus === 'attended' && (
        <Field label={t('rating')}>
          <View style={styles.ratingRow}>
            <RatingInput rating={rating.value} onChange={rating.setValue} />
            {favouriteChip}
          </View>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ratingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
  },
});
