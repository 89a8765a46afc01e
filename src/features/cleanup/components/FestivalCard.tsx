import {uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import type {FestivalSuggestion} from '@stublight/domain/cleanup/cleanupTypes';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {DateBlock} from '../../../components/concerts/DateBlock';
import {AppText} from '../../../components/primitives/AppText';
import {SuggestionCard, type CardProps} from './SuggestionCard';
import {Transformation} from './Transformation';

const MAX_SHOWN_DAY_COUNT = 4;

export function FestivalCard(
  cardProps: CardProps<FestivalSuggestion>,
): ReactElement {
  const {t} = useTranslation('cleanup');
  const {subject, festivalName, days} = cardProps.suggestion;
  const palette = getArtworkPalette({name: festivalName});
  const years = days.map(day => getLocalYear(day.localDate));
  const hiddenDayCount = days.length - MAX_SHOWN_DAY_COUNT;
  return (
    <SuggestionCard
      {...cardProps}
      title={t('festival.title', {count: days.length})}
      caption={t(`festival.caption.${subject}`, {
        years: uniq([years[0], years.at(-1)]).join('–'),
      })}
      acceptLabel={t('festival.accept')}>
      <Transformation
        before={
          <View style={styles.days}>
            {days.slice(0, MAX_SHOWN_DAY_COUNT).map(day => (
              <DateBlock
                key={day.id}
                date={day}
                palette={palette}
                surface="card"
              />
            ))}
            {hiddenDayCount > 0 && (
              <AppText aria-hidden variant="monoSmall" color="textSubtle">
                {t('festival.moreDays', {count: hiddenDayCount})}
              </AppText>
            )}
          </View>
        }>
        <PaletteSurface palette={palette} fill="light" style={styles.name}>
          <AppText variant="cardTitle">{festivalName}</AppText>
        </PaletteSurface>
      </Transformation>
    </SuggestionCard>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 3,
  },
  name: {flexShrink: 1, padding: 12, borderRadius: 9},
});
