import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DuplicateSuggestion} from '@stublight/domain/cleanup/findDuplicateSuggestions';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {DiaryRow} from '../../../components/concerts/DiaryRow';
import {SuggestionCard, type CardProps} from './SuggestionCard';

export function DuplicateCard(
  cardProps: CardProps<DuplicateSuggestion>,
): ReactElement {
  const {t} = useTranslation('cleanup');
  const {kept, duplicates} = cardProps.suggestion;
  return (
    <SuggestionCard
      {...cardProps}
      title={t('duplicate.title')}
      caption={t('duplicate.caption')}
      acceptLabel={t('merge.accept')}>
      <View>
        {[kept, ...duplicates].map(concert => (
          <DiaryRow
            key={concert.id}
            concert={concert}
            caption={`${getLocalYear(concert.localDate)} · ${concert.venue.name}`}
            detail={concert.notes}
          />
        ))}
      </View>
    </SuggestionCard>
  );
}
