import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {getFestivalLineup} from '@stublight/domain/concerts/festivalEditions';
import {
  getArtworkSeed,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {ConcertImage} from '../../../components/concerts/ConcertImage';
import {DateBlock} from '../../../components/concerts/DateBlock';
import {RatingStars} from '../../../components/concerts/RatingStars';
import {Section} from '../../../components/layout/Section';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {ListCard} from '../../../components/primitives/ListCard';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useFormatters} from '../../../i18n/useFormatters';

function FestivalDayRow({day}: {day: ResolvedConcert}): ReactElement {
  const {t} = useTranslation(['festivals', 'common']);
  const navigation = useAppNavigation();
  const {formatConcertDate} = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const names = getFestivalLineup(day)
    .filter(entry => entry.wasSeen)
    .map(entry => entry.artist.name);
  const dateText = formatConcertDate(day, 'full');
  const caption = compact([
    names.length > 0 ? t('artistCount', {count: names.length}) : t('noArtists'),
    day.status !== 'attended' && t(`common:status.${day.status}`),
  ]).join(' · ');

  return (
    <Touchable
      aria-label={compact([dateText, names[0], caption]).join(', ')}
      onPress={() => navigation.push('ConcertDetail', {concertId: day.id})}
      style={styles.row}>
      <DateBlock
        date={day}
        palette={getArtworkPalette(getArtworkSeed(day))}
        caption="shortWeekday"
        surface="card"
      />
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {names[0] ?? dateText}
        </AppText>
        {names.length > 1 && (
          <AppText variant="caption" color="textSubtle" numberOfLines={1}>
            {names.slice(1).join(', ')}
          </AppText>
        )}
        <View style={styles.outcome}>
          {day.rating > 0 && <RatingStars rating={day.rating} size={13} />}
          <AppText variant="caption" color="textSubtle">
            {caption}
          </AppText>
        </View>
      </View>
      {day.cover && !isNarrow ? (
        <ConcertImage concert={day} size={64} />
      ) : (
        <Icon name="chevron-right" color="textSubtle" />
      )}
    </Touchable>
  );
}

interface FestivalDaysSectionProps {
  days: ResolvedConcert[];
  onRename: () => void;
}

export function FestivalDaysSection({
  days,
  onRename,
}: FestivalDaysSectionProps): ReactElement {
  const {t} = useTranslation('festivals');
  return (
    <Section
      icon="calendar-blank-outline"
      title={t('days')}
      action={{
        label: t('rename.action'),
        accessibilityLabel: t('rename.title'),
        onPress: onRename,
      }}>
      <ListCard>
        {days.map(day => (
          <FestivalDayRow key={day.id} day={day} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  text: {flex: 1, gap: 3},
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
